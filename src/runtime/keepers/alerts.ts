import { SECOND } from '../../core/time/units';
import type { Hub } from '../hub';
import { createLane, type Guard, type Lane } from '../lane';
import { waitAtMost } from '../timeLimit';
import { AlertBook } from './alertBook';

/** A new trip is stored before its alerts are set, but slow storage must not hold them up. */
const STORAGE_HEAD_START = SECOND;

export function keepAlerts(hub: Hub, storeRecords: () => Promise<void>): Lane {
  const { alerts: scheduler, clock } = hub.phone;
  const book = new AlertBook(hub);
  const leftovers = new Set<string>();
  let tripId = hub.trip?.id;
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
      ...hub.state.alerts.map(alert => alert.tripId),
    ]) {
      const isOver =
        hasStartedTrip || hub.state.history.some(ended => ended.id === id);
      if (isOver && id !== hub.trip?.id) leftovers.add(id);
    }
    await clearLeftovers(guard);
    shouldSweep = false;
  }

  /** False if the phone refused an alert. */
  async function serveTrip(guard: Guard): Promise<boolean> {
    const { trip } = hub;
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
    if (hub.trip?.id !== tripId) {
      if (tripId) leftovers.add(tripId);
      tripId = hub.trip?.id;
      hasStartedTrip ||= tripId !== undefined;
      forget();
      await waitAtMost(clock, STORAGE_HEAD_START, storeRecords());
    }
    const isAccepted = await serveTrip(guard);
    hub.report('isAlertRefused', !isAccepted);
    if (shouldSweep) await sweep(guard);
    if (!isAccepted) throw new Error('An alert was refused');
  }

  const lane = createLane(clock, { reconcile, forget });
  hub.follow(() => hub.trip, lane.serve);
  hub.follow(() => hub.conditions.regional, lane.serve);
  // A clock that is set back puts rung alerts ahead again, even if the trip is unchanged.
  hub.phone.regional.onChange(lane.serve);
  // iOS may drop what it was given while notifications were off. Learning that they are on is no change.
  hub.follow(() => hub.state.grants?.notifications ?? 'granted', lane.recheck);
  void lane.serve();
  return lane;
}
