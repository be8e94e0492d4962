import { isLocationPrecise } from '../../core/permissions';
import { trafficQuestionOf } from '../../core/recalculation';
import { recalculationDueAt } from '../../core/schedule';
import type { Locator } from '../locator';
import type { RuntimeStore } from '../runtimeStore';
import { fetchTraffic } from '../traffic';

export function syncRecalculation(store: RuntimeStore, locator: Locator) {
  let attempts = 0;

  async function recalculate() {
    const attempt = ++attempts;
    /** Null once the trip was edited, replaced or ended, or the attempt abandoned. */
    const stillRunning = () => {
      const { running } = store.state;
      return attempt === attempts && running?.tracking.isRecalculating
        ? running
        : null;
    };

    store.dispatch({ type: 'recalculationStarted' });
    await locator.anyFix();
    const running = stillRunning();
    if (!running) return;
    // The gap between requests counts from here, however long the fix took.
    store.dispatch({ type: 'recalculationStarted' });
    const question = trafficQuestionOf(
      running,
      isLocationPrecise(store.state.permissionStatus),
      store.now(),
    );
    const report = await fetchTraffic(store.phone, question);
    if (stillRunning())
      store.dispatch({ type: 'recalculationEnded', question, report });
  }

  function recalculateIfDue() {
    if (recalculationDueAt(store.state, store.caughtUpAt) <= store.now())
      void recalculate();
  }

  store.subscribe(recalculateIfDue);
  recalculateIfDue();
}
