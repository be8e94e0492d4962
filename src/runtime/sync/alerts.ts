import { alertChanges } from '../../core/alerts/changes';
import { wantedAlerts } from '../../core/alerts/wanted';
import type { WantedAlert } from '../../core/model';
import { createReconciler, type Guard, type Reconciler } from '../reconciler';
import type { RuntimeStore } from '../runtimeStore';

const CHANNELS = {
  timeSensitive: { port: 'alerts', refusal: 'isAlertRefused' },
  alarm: { port: 'alarms', refusal: 'isAlarmRefused' },
} as const;

/** Tries every item, whatever becomes of the others. */
async function allSucceed<T>(items: T[], work: (item: T) => Promise<void>) {
  const outcomes = await Promise.allSettled(items.map(work));
  return outcomes.every(({ status }) => status === 'fulfilled');
}

/** Carries out the core's changes for one urgency, so a failing alarm never costs a notification. */
export function syncAlerts(
  store: RuntimeStore,
  urgency: WantedAlert['urgency'],
  waitForTurn: () => Promise<unknown>,
): Reconciler {
  const { port, refusal } = CHANNELS[urgency];
  const scheduler = store.phone[port];
  const wantedNow = () =>
    wantedAlerts(store.state, store.status.regional).filter(
      alert => alert.urgency === urgency,
    );
  const keyOf = (wanted: WantedAlert[]) =>
    JSON.stringify([store.trip?.id, wanted]);
  let syncedKey: string | null = null;

  async function reconcile(guard: Guard) {
    if (keyOf(wantedNow()) === syncedKey) return;
    syncedKey = null;
    await waitForTurn();
    const listed = await guard(scheduler.list()).catch(() => null);
    const wanted = wantedNow();
    const key = keyOf(wanted);
    const changes = alertChanges(
      store.state,
      wanted,
      listed ?? [],
      store.now(),
    );

    const areScheduled = await allSucceed(changes.schedule, async alert => {
      await guard(scheduler.schedule(alert));
      store.dispatch({ type: 'alertScheduled', alert });
    });
    store.setStatus(refusal, !areScheduled);
    // An alarm at the old time is better than none.
    const unwanted = areScheduled
      ? [...changes.replaced, ...changes.cancel]
      : changes.cancel;
    const areCancelled = await allSucceed(unwanted, async id => {
      await guard(scheduler.cancel(id));
      store.dispatch({ type: 'alertCancelled', id });
    });
    const areCleared = await allSucceed(changes.cancelAll, tripId =>
      guard(scheduler.cancelAll(tripId)),
    );
    if (!(listed && areScheduled && areCancelled && areCleared))
      throw new Error('The alerts are not in order yet');
    syncedKey = key;
  }

  const reconciler = createReconciler(store, {
    reconcile,
    forget() {
      syncedKey = null;
    },
  });
  store.watch(() => store.trip, reconciler.run);
  store.watch(() => store.state.failedSave, reconciler.run);
  // iOS may have dropped what it was given without permission.
  store.watch(() => store.state.permissionStatus, reconciler.recheck);
  store.watch(() => store.status.regional, reconciler.run);
  // A clock that is set back puts rung alerts ahead again, even if the trip is unchanged.
  store.phone.regional.onChange(reconciler.recheck);
  void reconciler.run();
  return reconciler;
}
