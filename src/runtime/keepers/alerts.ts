import { alertOwedAt, alertWording } from '../../core/alerts';
import type { AlertKind, ScheduledAlert } from '../../core/model';
import { SECOND } from '../../core/time/units';
import type { Hub } from '../hub';
import { createLane, type Guard, type Lane } from '../lane';
import { waitAtMost } from '../timeLimit';

/** A new trip is stored before its alerts are set, but slow storage must not hold them up. */
const STORAGE_HEAD_START = SECOND;

export function keepAlerts(hub: Hub, storeRecords: () => Promise<void>): Lane {
  const { alerts: scheduler, clock } = hub.phone;
  let tripId = hub.trip?.id;
  let hasStartedTrip = false;
  let shouldSweep = true;
  const leftovers = new Set<string>();
  /** The text of each alert that is known to be pending. */
  let pendingText: Partial<Record<AlertKind, string>> = {};
  let isClearedForTheWay = false;

  function forget() {
    shouldSweep = true;
    pendingText = {};
    isClearedForTheWay = false;
  }

  function record(
    isOutdated: (alert: ScheduledAlert) => boolean,
    ...added: ScheduledAlert[]
  ) {
    const kept = hub.state.alerts.filter(alert => !isOutdated(alert));
    if (added.length > 0 || kept.length < hub.state.alerts.length) {
      hub.dispatch({ type: 'alertsAccepted', alerts: [...kept, ...added] });
    }
  }

  async function clear(id: string, guard: Guard) {
    await guard(scheduler.cancelAll(id));
    record(alert => alert.tripId === id);
  }

  async function setAlert(kind: AlertKind, guard: Guard) {
    const { trip } = hub;
    if (!trip || trip.id !== tripId) return;
    const id = `${trip.id}.${kind}`;
    const accepted = hub.state.alerts.find(alert => alert.id === id);
    const fireAt = alertOwedAt(trip, kind);
    const now = hub.now();

    if (fireAt === null) {
      // One that is already due is left to ring.
      if (!accepted || accepted.fireAt <= now) return;
      await guard(scheduler.cancel(accepted.systemRequestId));
      return record(alert => alert.id === id);
    }

    const isAccepted = accepted?.fireAt === fireAt;
    if (isAccepted && fireAt <= now) {
      // It has rung. Should the clock be set back, it must be set again.
      pendingText[kind] = undefined;
      return;
    }
    const wording = alertWording(trip, kind, hub.conditions.regional);
    if (isAccepted && pendingText[kind] === wording.body) return;

    isClearedForTheWay = false;
    const systemRequestId = await guard(
      scheduler.schedule(trip.id, kind, fireAt, wording),
    );
    pendingText[kind] = wording.body;
    if (!isAccepted) {
      record(alert => alert.id === id, {
        id,
        tripId: trip.id,
        kind,
        fireAt,
        systemRequestId,
      });
    }
  }

  /** The alerts of a trip that storage has lost are kept, until the user starts another. */
  async function sweep(guard: Guard) {
    const clearLeftovers = async () => {
      for (const id of leftovers) {
        await clear(id, guard);
        leftovers.delete(id);
      }
    };
    await clearLeftovers();
    const onPhone = await guard(scheduler.listTripIds());
    for (const id of [
      ...onPhone,
      ...hub.state.alerts.map(alert => alert.tripId),
    ]) {
      const isOver =
        hasStartedTrip || hub.state.history.some(ended => ended.id === id);
      if (isOver && id !== hub.trip?.id) leftovers.add(id);
    }
    await clearLeftovers();
    shouldSweep = false;
  }

  async function reconcile(guard: Guard) {
    if (hub.trip?.id !== tripId) {
      if (tripId) leftovers.add(tripId);
      tripId = hub.trip?.id;
      hasStartedTrip ||= tripId !== undefined;
      forget();
      await waitAtMost(clock, STORAGE_HEAD_START, storeRecords());
    }

    const { trip } = hub;
    let isRefused = false;
    if (trip?.state !== 'onMyWay') {
      const outcomes = await Promise.allSettled([
        setAlert('leave', guard),
        setAlert('ready', guard),
      ]);
      isRefused = outcomes.some(({ status }) => status === 'rejected');
    }
    hub.report('isAlertRefused', isRefused);
    if (trip?.state === 'onMyWay' && !isClearedForTheWay) {
      await clear(trip.id, guard);
      isClearedForTheWay = true;
    }
    if (shouldSweep) await sweep(guard);
    if (isRefused) throw new Error('An alert was refused');
  }

  const lane = createLane(clock, { reconcile, forget });
  hub.follow(() => hub.trip, lane.serve);
  hub.follow(() => hub.conditions.regional, lane.serve);
  // iOS may drop what it was given while notifications were off.
  hub.follow(() => hub.state.grants?.notifications, lane.recheck);
  return lane;
}
