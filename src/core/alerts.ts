import type { AlertKind, Regional, RunningTrip } from './model';
import { type Boundaries, isWellAhead } from './phases';
import { SMALLEST_SHIFT } from './thresholds';
import { clockText } from './time/wording';

type AlertTimes = Pick<RunningTrip, 'readyAlertAt' | 'leaveAlertAt'>;

export const NO_ALERTS: AlertTimes = { readyAlertAt: null, leaveAlertAt: null };

/** After a save or edit. The screen speaks for the times already past. */
export const alertsAfresh = (times: Boundaries, now: number): AlertTimes => ({
  readyAlertAt: times.readyAt > now ? times.readyAt : null,
  leaveAlertAt: times.leaveAt > now ? times.leaveAt : null,
});

const isPending = (alertAt: number | null, now: number): alertAt is number =>
  alertAt !== null && alertAt > now;

function follow(alertAt: number | null, dueAt: number, now: number) {
  if (!isPending(alertAt, now))
    return isWellAhead(dueAt, now) ? dueAt : alertAt;
  if (dueAt <= now) return now;
  return Math.abs(dueAt - alertAt) < SMALLEST_SHIFT ? alertAt : dueAt;
}

/** After a recalculation: an alert that was overtaken rings now, and none rings twice. */
export function alertsFollowing(
  before: AlertTimes,
  times: Boundaries,
  now: number,
): AlertTimes {
  const areBothDue =
    times.leaveAt <= now && isPending(before.readyAlertAt, now);
  return {
    readyAlertAt: areBothDue
      ? null
      : follow(before.readyAlertAt, times.readyAt, now),
    leaveAlertAt: follow(before.leaveAlertAt, times.leaveAt, now),
  };
}

/** When the phone should ring, or have rung. "Get ready" is no use once it is time to go. */
export function alertOwedAt(trip: RunningTrip, kind: AlertKind): number | null {
  if (kind === 'leave') return trip.leaveAlertAt;
  return trip.state === 'leave' ? null : trip.readyAlertAt;
}

export function alertWording(
  trip: RunningTrip,
  kind: AlertKind,
  regional: Regional,
) {
  if (kind === 'leave') {
    const deadline = clockText(trip.deadline, regional);
    return {
      title: 'Leave now',
      body: `${trip.destinationName} by ${deadline}.`,
    };
  }
  // The alert's time and not the trip's, so that a small shift rewrites nothing.
  const leaveAt = clockText(trip.leaveAlertAt ?? trip.leaveAt, regional);
  return {
    title: 'Get ready',
    body: `Leave at ${leaveAt} for ${trip.destinationName}.`,
  };
}
