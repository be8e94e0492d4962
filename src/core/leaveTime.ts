import {
  DRIVE_PER_BUFFER,
  MINUTE_LIMITS,
  SMALLEST_SUGGESTED_BUFFER_MIN,
} from './thresholds';
import { MINUTE, SECOND } from './time/units';

export interface Goal {
  deadline: number;
  bufferMin: number;
}

export interface LeaveTimes {
  readyAt: number;
  leaveAt: number;
}

/** When the car must be there, so that the buffer still fits. */
export const parkBy = ({ deadline, bufferMin }: Goal) =>
  deadline - bufferMin * MINUTE;

export const leaveAtFor = (goal: Goal, driveSec: number) =>
  parkBy(goal) - driveSec * SECOND;

export function leaveTimes(
  goal: Goal & { warningMin: number },
  driveSec: number,
): LeaveTimes {
  const leaveAt = leaveAtFor(goal, driveSec);
  return { leaveAt, readyAt: leaveAt - goal.warningMin * MINUTE };
}

/** Rounded up, so that it adds up with a leave time that is rounded down. */
export const driveMinutes = (driveSec: number) => Math.ceil(driveSec / 60);

export const minutesPast = (instant: number, now: number) =>
  Math.max(0, Math.floor((now - instant) / MINUTE));

/** Null when the buffer is big enough already. */
export function suggestedBuffer(
  driveSec: number,
  bufferMin: number,
): number | null {
  const tenth = driveMinutes(driveSec / DRIVE_PER_BUFFER);
  const suggestion = Math.min(
    Math.max(tenth, SMALLEST_SUGGESTED_BUFFER_MIN),
    MINUTE_LIMITS.bufferMin.max,
  );
  return bufferMin < suggestion ? suggestion : null;
}
