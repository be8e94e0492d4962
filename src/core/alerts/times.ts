import type { LeaveTimes } from '../leaveTime';
import type {
  AlertTimes,
  PhaseAlertKind,
  RunningTrip,
  TripInPhase,
  TripOnTheWay,
} from '../model';
import {
  DEPARTURE_GRACE,
  DEPARTURE_HORIZON,
  REPEAT_GAP,
  SMALLEST_SHIFT,
  SURPRISE_HOLD,
} from '../thresholds';

export const NO_ALERTS: AlertTimes = {
  readyAlertAt: null,
  leaveAlertAt: null,
  repeatedAlerts: [],
};

export const isAhead = (alertAt: number | null, now: number) =>
  alertAt !== null && alertAt > now;

/** When it rang; null if it has not. */
export const rangAt = (alertAt: number | null, now: number) =>
  isAhead(alertAt, now) ? null : alertAt;

/** Came to the destination early, as opposed to never having left it. */
export const isWaitingThere = (trip: RunningTrip) =>
  trip.proximity === 'there' && trip.hasBeenAway;

/** "Get ready" is no use at the destination, or once it is time to go. */
export const isReadyAlertSkipped = (trip: TripInPhase) =>
  isWaitingThere(trip) ||
  trip.state === 'leave' ||
  trip.readyAlertAt === trip.leaveAlertAt;

/** Times already past ring nothing if the user is there to be told. */
export function alertsAfterSave(
  before: AlertTimes,
  times: LeaveTimes,
  isAttended: boolean,
  now: number,
): AlertTimes {
  const afresh = (dueAt: number, alertAt: number | null, mayRing: boolean) =>
    dueAt > now ? dueAt : (rangAt(alertAt, now) ?? (mayRing ? now : null));
  return {
    readyAlertAt: afresh(
      times.readyAt,
      before.readyAlertAt,
      !isAttended && times.leaveAt > now,
    ),
    leaveAlertAt: afresh(times.leaveAt, before.leaveAlertAt, !isAttended),
    repeatedAlerts: [],
  };
}

/** One that is overtaken rings at once, or in doubt after a second result has had its chance. */
const movedTo = (
  dueAt: number,
  alertAt: number,
  isInDoubt: boolean,
  now: number,
) => Math.max(dueAt, isInDoubt ? Math.min(alertAt, now + SURPRISE_HOLD) : now);

export interface Shift {
  isInDoubt: boolean;
  /** The phone is where it was when the phase began. */
  isTrafficAlone: boolean;
}

/** After a recalculation: no alert is lost, and none nags. */
export function alertsFollowing(
  before: AlertTimes,
  times: LeaveTimes,
  { isInDoubt, isTrafficAlone }: Shift,
  now: number,
): AlertTimes {
  const repeatedAlerts = [...before.repeatedAlerts];

  function follow(kind: PhaseAlertKind, dueAt: number, alertAt: number | null) {
    if (alertAt === null) return dueAt > now ? dueAt : null;
    if (alertAt > now) {
      const isSmallShift =
        dueAt > now && Math.abs(dueAt - alertAt) < SMALLEST_SHIFT;
      return isSmallShift ? alertAt : movedTo(dueAt, alertAt, isInDoubt, now);
    }
    if (dueAt <= now || dueAt - alertAt < REPEAT_GAP) return alertAt;
    if (isTrafficAlone) {
      if (repeatedAlerts.includes(kind)) return alertAt;
      repeatedAlerts.push(kind);
    }
    return dueAt;
  }

  const leaveAlertAt = follow('leave', times.leaveAt, before.leaveAlertAt);
  const readyAlertAt = isAhead(leaveAlertAt, now)
    ? follow('ready', times.readyAt, before.readyAlertAt)
    : rangAt(before.readyAlertAt, now);
  return { readyAlertAt, leaveAlertAt, repeatedAlerts };
}

export const isLeaveAlertOwed = (trip: RunningTrip, now: number) =>
  trip.state === 'onMyWay' && trip.isNoticed && isAhead(trip.leaveAlertAt, now);

/** Where setting off was only a guess, the leave alert trails the leave time. */
export function trailingLeaveAlertAt(
  { leaveAt, leaveAlertAt, isNoticed }: TripOnTheWay,
  isInDoubt: boolean,
  now: number,
): number | null {
  if (!isNoticed) return leaveAlertAt;
  const dueAt = leaveAt + DEPARTURE_GRACE;
  if (leaveAlertAt === null) return leaveAt > now ? dueAt : null;
  // Any car gains a few minutes, so one that has rung waits until the driver could well turn back.
  if (leaveAlertAt <= now)
    return leaveAt - now > DEPARTURE_HORIZON ? dueAt : leaveAlertAt;
  const isSlightlyLater =
    dueAt > leaveAlertAt && dueAt - leaveAlertAt < SMALLEST_SHIFT;
  return isSlightlyLater
    ? leaveAlertAt
    : movedTo(dueAt, leaveAlertAt, isInDoubt, now);
}
