import {
  alertsAfterSave,
  alertsFollowing,
  rangAt,
  trailingLeaveAlertAt,
} from './alerts/times';
import { driveOf, driveOrigin } from './drive';
import { etaLeavingAt } from './eta';
import { metresBetween } from './geo';
import { leaveTimes } from './leaveTime';
import type { AlertTimes, RunningTrip, TripOnTheWay } from './model';
import { phaseAt } from './phases';
import { MOVE_M } from './thresholds';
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
  tracking: {
    ...tracking,
    isTriggered: true,
    driveAtDeparture: tracking.driveAtDeparture ?? driveOf(trip),
  },
});

/** The app's guess only puts the leave alert back. */
export function noticeDeparture(running: Running, now: number): Running {
  const trip = setOff(running.trip, true, now);
  return {
    trip: { ...trip, leaveAlertAt: trailingLeaveAlertAt(trip, true, now) },
    tracking: { ...running.tracking, isTriggered: true },
  };
}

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
      driveAtDeparture: null,
      // One asked on the way leaves out expected traffic.
      isRecalculating: false,
      isTriggered: true,
    },
  };
}

/** After a mistaken tap, tonight's traffic must not set tomorrow's alerts. */
function withDriveRestored({ trip, tracking }: Running): RunningTrip {
  const drive = tracking.driveAtDeparture;
  const stillHolds =
    drive !== null &&
    drive.driveSec > trip.driveSec &&
    metresBetween(driveOrigin(drive), driveOrigin(trip)) < MOVE_M;
  return stillHolds
    ? { ...trip, ...drive, ...leaveTimes(trip, drive.driveSec) }
    : trip;
}

export function markNotLeft(running: Running, now: number) {
  const trip = withDriveRestored(running);
  const alerts = alertsAfterSave(trip, trip, true, now);
  return backToPhases({ ...running, trip }, alerts, now);
}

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
