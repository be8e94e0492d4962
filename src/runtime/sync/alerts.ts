import { SECOND } from '../../core/time/units';
import type { RuntimeStore } from '../runtimeStore';
import { createReconciler, type Guard, type Reconciler } from '../reconciler';
import { waitAtMost } from '../timeout';
import { AlertBook } from './alertBook';

/** A new trip is stored before its alerts are set, but slow storage must not hold them up. */
const STORAGE_HEAD_START = SECOND;

export function syncAlerts(
  store: RuntimeStore,
  storeRecords: () => Promise<void>,
): Reconciler {
  const { alerts: scheduler, clock } = store.phone;
  const book = new AlertBook(store);
  const leftovers = new Set<string>();
  let tripId = store.trip?.id;
  let hasStartedTrip = false;
  let shouldSweep = true;
  let isClearedForTheWay = false;

  function forget() {
    book.forget();
    shouldSweep = true;
    isClearedForTheWay = false;
  }

  async function clearLeftovers(guard: Guard) {
    for (const id of leftovers) {
      await book.clear(id, guard);
      leftovers.delete(id);
    }
  }

  /** The alerts of a trip that storage has lost are kept, until the user starts another. */
  async function sweep(guard: Guard) {
    await clearLeftovers(guard);
    const onPhone = await guard(scheduler.listTripIds());
    for (const id of [
      ...onPhone,
      ...store.state.alerts.map(alert => alert.tripId),
    ]) {
      const isOver =
        hasStartedTrip || store.state.history.some(ended => ended.id === id);
      if (isOver && id !== store.trip?.id) leftovers.add(id);
    }
    await clearLeftovers(guard);
    shouldSweep = false;
  }

  /** False if the phone refused an alert. */
  async function serveTrip(guard: Guard): Promise<boolean> {
    const { trip } = store;
    if (!trip || trip.id !== tripId) return true;
    if (trip.state === 'onMyWay') {
      if (!isClearedForTheWay) await book.clear(trip.id, guard);
      book.forget();
      isClearedForTheWay = true;
      return true;
    }
    isClearedForTheWay = false;
    const outcomes = await Promise.allSettled([
      book.set(trip, 'leave', guard),
      book.set(trip, 'ready', guard),
    ]);
    return outcomes.every(({ status }) => status === 'fulfilled');
  }

  async function reconcile(guard: Guard) {
    if (store.trip?.id !== tripId) {
      if (tripId) leftovers.add(tripId);
      tripId = store.trip?.id;
      hasStartedTrip ||= tripId !== undefined;
      forget();
      await waitAtMost(clock, STORAGE_HEAD_START, storeRecords());
    }
    const isAccepted = await serveTrip(guard);
    store.report('isAlertRefused', !isAccepted);
    if (shouldSweep) await sweep(guard);
    if (!isAccepted) throw new Error('An alert was refused');
  }

  const reconciler = createReconciler(clock, { reconcile, forget });
  store.follow(() => store.trip, reconciler.run);
  store.follow(() => store.status.regional, reconciler.run);
  // A clock that is set back puts rung alerts ahead again, even if the trip is unchanged.
  store.phone.regional.onChange(reconciler.run);
  // iOS may drop what it was given while notifications were off. Learning that they are on is no change.
  store.follow(
    () => store.state.permissionStatus?.notifications ?? 'granted',
    reconciler.recheck,
  );
  void reconciler.run();
  return reconciler;
}
