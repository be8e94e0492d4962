import type { RunningTrip } from './model';
import { DRIVE_PER_BUFFER, MINUTE_LIMITS, SMALLEST_SHIFT } from './thresholds';
import { MINUTE, SECOND } from './time/units';

export interface Goal {
  deadline: number;
  bufferMin: number;
}

/** When the car must be there, so that the buffer still fits. */
export const parkBy = ({ deadline, bufferMin }: Goal) =>
  deadline - bufferMin * MINUTE;

export const leaveAtFor = (goal: Goal, driveSec: number) =>
  parkBy(goal) - driveSec * SECOND;

export function leaveTimes(
  goal: Goal & { warningMin: number },
  driveSec: number,
) {
  const leaveAt = leaveAtFor(goal, driveSec);
  return { leaveAt, readyAt: leaveAt - goal.warningMin * MINUTE };
}

/** Rounded up, so that it adds up with a leave time that is rounded down. */
export const driveMinutes = (driveSec: number) => Math.ceil(driveSec / 60);

/** Rounded up, as lateness is, so that the two add up on screen. */
export const shownEta = (etaAt: number) => Math.ceil(etaAt / MINUTE) * MINUTE;

export const minutesPast = (instant: number, now: number) =>
  Math.max(0, Math.floor((now - instant) / MINUTE));

/** Whole minutes between the ETA plus buffer and the deadline; negative when late. */
export const minutesToSpare = (goal: Goal, etaAt: number) =>
  Math.floor((parkBy(goal) - etaAt) / MINUTE);

export const minutesLateOnTheWay = (goal: Goal, etaAt: number) =>
  Math.max(0, -minutesToSpare(goal, etaAt));

export function minutesLate(trip: RunningTrip, now: number): number | null {
  if (trip.etaAt !== null) return minutesLateOnTheWay(trip, trip.etaAt);
  return trip.state === 'leave' ? minutesPast(trip.leaveAt, now) : null;
}

/** Null when the buffer is big enough already. */
export function suggestedBuffer(
  driveSec: number,
  bufferMin: number,
): number | null {
  const suggestion = Math.min(
    Math.ceil(driveSec / (60 * DRIVE_PER_BUFFER)),
    MINUTE_LIMITS.bufferMin.max,
  );
  return bufferMin < suggestion ? suggestion : null;
}

/** How far the shown leave time has moved since the save; negative is earlier. */
export function leaveShiftMinutes({
  leaveAt,
  savedLeaveAt,
}: RunningTrip): number {
  if (Math.abs(leaveAt - savedLeaveAt) < SMALLEST_SHIFT) return 0;
  return Math.floor(leaveAt / MINUTE) - Math.floor(savedLeaveAt / MINUTE);
}
