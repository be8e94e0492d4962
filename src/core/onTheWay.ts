import {
  alertsAfterSave,
  alertsFollowing,
  rangAt,
  trailingLeaveAlertAt,
} from './alerts/times';
import { etaLeavingAt } from './eta';
import type { AlertTimes, RunningTrip, TripOnTheWay } from './model';
import { phaseAt } from './phases';
import { atPhaseStart, type Running } from './tracking';

/** Setting off a second time changes neither the start nor the ETA. */
const setOff = (
  trip: RunningTrip,
  isNoticed: boolean,
  now: number,
): TripOnTheWay =>
  trip.state === 'onMyWay'
    ? { ...trip, isNoticed }
    : {
        ...trip,
        state: 'onMyWay',
        isNoticed,
        departedAt: now,
        etaAt: etaLeavingAt(trip, now),
      };

/** The driver's word cancels the alerts. */
export const markOnMyWay = (
  { trip, tracking }: Running,
  now: number,
): Running => ({
  trip: {
    ...setOff(trip, false, now),
    readyAlertAt: rangAt(trip.readyAlertAt, now),
    leaveAlertAt: rangAt(trip.leaveAlertAt, now),
  },
  tracking: { ...tracking, isTriggered: true },
});

/** The app's guess only puts the leave alert back. */
export const noticeDeparture = (
  { trip, tracking }: Running,
  now: number,
): Running => ({
  trip: {
    ...setOff(trip, true, now),
    leaveAlertAt: trailingLeaveAlertAt(trip, true, now),
  },
  tracking: { ...tracking, isTriggered: true },
});

function backToPhases(
  { trip, tracking }: Running,
  alerts: AlertTimes,
  now: number,
): Running {
  if (trip.state !== 'onMyWay') return { trip, tracking };
  const { departedAt, isNoticed, etaAt, ...rest } = trip;
  return {
    trip: { ...rest, ...alerts, state: phaseAt(alerts, now), leaveShiftMin: 0 },
    tracking: {
      ...atPhaseStart(tracking, now),
      trail: [],
      // One asked on the way leaves out expected traffic.
      isRecalculating: false,
      isTriggered: true,
    },
  };
}

export const markNotLeft = (running: Running, now: number) =>
  backToPhases(
    running,
    alertsAfterSave(running.trip, running.trip, true, now),
    now,
  );

/** The car may only have been out of sight, so a recalculation gets its chance before anything rings. */
export function withdrawDeparture(running: Running, now: number) {
  const { trip } = running;
  const alerts = alertsFollowing(
    trip,
    trip,
    { isInDoubt: true, isTrafficAlone: false },
    now,
  );
  return backToPhases(running, alerts, now);
}
