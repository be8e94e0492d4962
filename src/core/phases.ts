import type { Phase, RunningState, RunningTrip } from './model';
import { STEP_BACK_MARGIN } from './thresholds';

export type Boundaries = Pick<RunningTrip, 'readyAt' | 'leaveAt'>;

export const isWellAhead = (instant: number, now: number) =>
  instant - now >= STEP_BACK_MARGIN;

/** A phase begins on time, and is only given up once its start is well ahead again. */
export function phaseAt(
  times: Boundaries,
  now: number,
  before: RunningState = 'relax',
): Phase {
  const hasBegun = (start: number, wasIn: boolean) =>
    wasIn ? !isWellAhead(start, now) : now >= start;

  if (hasBegun(times.leaveAt, before === 'leave')) return 'leave';
  return hasBegun(times.readyAt, before !== 'relax') ? 'getReady' : 'relax';
}

/** The stretch of time that the countdown and its ring run through. */
export function phaseSpan(trip: RunningTrip): { from: number; to: number } {
  switch (trip.state) {
    case 'relax':
      return { from: trip.savedAt, to: trip.readyAt };
    case 'getReady':
      return { from: trip.readyAt, to: trip.leaveAt };
    case 'leave':
      return { from: trip.leaveAt, to: trip.deadline };
    case 'onMyWay':
      return {
        from: trip.departedAt ?? trip.savedAt,
        to: trip.etaAt ?? trip.deadline,
      };
  }
}
