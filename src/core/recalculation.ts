import {
  alertsFollowing,
  isWaitingThere,
  trailingLeaveAlertAt,
} from './alerts/times';
import {
  departureStatus,
  isAboutToLeave,
  isDriving,
  isFurtherAlong,
} from './departure';
import { driveOf, driveOrigin } from './drive';
import { estimateDrive } from './estimate';
import { etaLeavingAt } from './eta';
import { servesAsOrigin } from './fixes';
import { metresBetween } from './geo';
import { leaveTimes } from './leaveTime';
import type { Drive, RunningTrip } from './model';
import { noticeDeparture } from './onTheWay';
import { leaveShiftMinutes } from './shownTimes';
import { wasWildFix, weighResult } from './surprise';
import { MOVE_M } from './thresholds';
import { bestOrigin, type Running, withTracking } from './tracking';
import {
  type TrafficQuestion,
  type TrafficReport,
  trafficResult,
} from './traffic';
import { destinationOf } from './trip';

export const trafficQuestionOf = (
  { trip, tracking }: Running,
  isPrecise: boolean,
  now: number,
): TrafficQuestion => ({
  deadline: trip.deadline,
  bufferMin: trip.bufferMin,
  origin: bestOrigin(tracking),
  isOriginGuessed:
    !tracking.fix || !servesAsOrigin(tracking.fix, isPrecise, now),
  destination: destinationOf(trip),
  ...departureStatus(trip, now),
  known: driveOf(trip),
});

/** Moves the leave time, and the alerts or the ETA with it. */
function retimed(
  { trip: before, tracking }: Running,
  drive: Drive,
  isInDoubt: boolean,
  now: number,
): RunningTrip {
  const trip = { ...before, ...drive, ...leaveTimes(before, drive.driveSec) };
  if (trip.state === 'onMyWay') {
    return {
      ...trip,
      etaAt: etaLeavingAt(drive, now),
      leaveAlertAt: trailingLeaveAlertAt(trip, isInDoubt, now),
    };
  }
  const isTrafficAlone =
    metresBetween(tracking.phaseOrigin, driveOrigin(drive)) < MOVE_M;
  const after = {
    ...trip,
    ...alertsFollowing(before, trip, { isInDoubt, isTrafficAlone }, now),
  };
  return {
    ...after,
    leaveShiftMin: leaveShiftMinutes(before, after) || before.leaveShiftMin,
  };
}

/** Takes in what Maps said, or failing that an estimate. */
export function withTrafficReport(
  running: Running,
  asked: TrafficQuestion,
  report: TrafficReport,
  now: number,
): Running {
  const { trip, tracking } = running;
  // The driver may have set off while Maps was answering.
  const question = { ...asked, ...departureStatus(trip, now) };
  const { drive: answer, failure } = trafficResult(question, report, now);
  const ended = withTracking(running, {
    askedFrom: question.origin,
    isRecalculating: false,
    failure,
  });
  const result =
    answer ??
    estimateDrive(question, {
      movingSec: tracking.movingSec,
      isThere: isWaitingThere(trip),
    });
  if (!result) return ended;

  const current = driveOf(trip);
  const { drive, surprise } = weighResult(
    current,
    result,
    tracking.surprise,
    now,
  );
  const hasAdvanced = isFurtherAlong(
    tracking.surprise?.before ?? current,
    drive,
  );
  const recalculated = {
    trip:
      drive === current
        ? trip
        : retimed(running, drive, surprise !== null, now),
    tracking: {
      ...ended.tracking,
      surprise,
      movingSec: 0,
      isTriggered: tracking.isTriggered || surprise !== null,
      progressAt: hasAdvanced ? now : tracking.progressAt,
    },
  };
  const hasSetOff =
    hasAdvanced &&
    isAboutToLeave(recalculated.trip, now) &&
    isDriving(tracking.trail);
  return hasSetOff ? noticeDeparture(recalculated, now) : recalculated;
}

/** Takes a surprise back as soon as a fix disproves it, in case the app is killed before it can ask again. */
export function withoutWildFix(running: Running, now: number): Running {
  const { surprise, fix } = running.tracking;
  if (!surprise || !fix || !wasWildFix(surprise, fix)) return running;
  return {
    trip: { ...retimed(running, surprise.before, true, now), leaveShiftMin: 0 },
    tracking: { ...running.tracking, surprise: null },
  };
}
