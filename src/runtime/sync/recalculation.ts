import { bestOrigin, isFresh } from '../../core/tracking';
import { destinationOf, trafficQuestionOf } from '../../core/trip';
import { accuracyFor, recalculationDueAt } from '../../core/schedule';
import { askPosition, askTraffic } from '../requests';
import type { RuntimeStore } from '../runtimeStore';

export function syncRecalculation(store: RuntimeStore) {
  let attempts = 0;

  async function recalculate() {
    const attempt = ++attempts;
    store.dispatch({ type: 'attemptStarted' });
    /** Null once the trip was edited, replaced or ended, or the attempt abandoned. */
    const stillRunning = () => {
      const { running } = store.state;
      return attempt === attempts && running?.tracking.isAsking
        ? running
        : null;
    };

    let running = stillRunning();
    if (running && !isFresh(running.tracking.fix, store.now())) {
      const fix = await askPosition(
        store.phone,
        accuracyFor(running.trip, store.now()),
      );
      if (fix) store.dispatch({ type: 'fixReceived', fix });
      running = stillRunning();
    }
    if (!running) return;

    const { trip, tracking } = running;
    const origin = bestOrigin(tracking);
    const isPlaced = isFresh(tracking.fix, store.now());
    // Before leaving, the last known place is a fair guess. On the way it is surely wrong.
    const { answers, failure } =
      isPlaced || trip.state !== 'onMyWay'
        ? await askTraffic(
            store.phone,
            { origin, dest: destinationOf(trip) },
            trafficQuestionOf(trip),
          )
        : { answers: {}, failure: null };
    if (stillRunning()) {
      store.dispatch({
        type: 'attemptEnded',
        origin,
        answers,
        failure,
        isPlaced,
      });
    }
  }

  function recalculateIfDue() {
    if (recalculationDueAt(store.state) <= store.now()) void recalculate();
  }

  store.subscribe(recalculateIfDue);
  recalculateIfDue();
}
