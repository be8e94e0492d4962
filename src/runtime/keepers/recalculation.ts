import { bestOrigin, isFresh } from '../../core/tracking';
import { destinationOf, trafficQuestionOf } from '../../core/trip';
import { accuracyFor, recalculationDueAt } from '../../core/wants';
import { askPosition, askTraffic } from '../askPhone';
import type { Hub } from '../hub';

export function keepRecalculating(hub: Hub) {
  let attempts = 0;

  async function recalculate() {
    const attempt = ++attempts;
    hub.dispatch({ type: 'attemptStarted' });
    /** Null once the trip was edited, replaced or ended, or the attempt abandoned. */
    const stillRunning = () => {
      const { running } = hub.state;
      return attempt === attempts && running?.tracking.isAsking
        ? running
        : null;
    };

    let running = stillRunning();
    if (running && !isFresh(running.tracking.fix, hub.now())) {
      const fix = await askPosition(
        hub.phone,
        accuracyFor(running.trip, hub.now()),
      );
      if (fix) hub.dispatch({ type: 'fixReceived', fix });
      running = stillRunning();
    }
    if (!running) return;

    const { trip, tracking } = running;
    const origin = bestOrigin(tracking);
    const isPlaced = isFresh(tracking.fix, hub.now());
    // Before leaving, the last known place is a fair guess. On the way it is surely wrong.
    const { answers, failure } =
      isPlaced || trip.state !== 'onMyWay'
        ? await askTraffic(
            hub.phone,
            { origin, dest: destinationOf(trip) },
            trafficQuestionOf(trip),
          )
        : { answers: {}, failure: null };
    if (stillRunning()) {
      hub.dispatch({
        type: 'attemptEnded',
        origin,
        answers,
        failure,
        isPlaced,
      });
    }
  }

  function recalculateIfDue() {
    if (recalculationDueAt(hub.state) <= hub.now()) void recalculate();
  }

  hub.subscribe(recalculateIfDue);
  recalculateIfDue();
}
