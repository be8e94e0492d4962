import type { EndedTrip } from '../model';
import { MINUTE, startOfMinute } from './units';
import { instantsShowing, wallTimeAt } from './zone';

/** By the zone's own minutes, since some zones are 45 minutes off UTC. */
export const nextHalfHour = (now: number, timeZone: string) =>
  startOfMinute(now) + (30 - (wallTimeAt(now, timeZone).minute % 30)) * MINUTE;

/** The next time that the clocks show this hour and minute. */
export function nextTimeOfDay(
  { hour, minute }: { hour: number; minute: number },
  now: number,
  timeZone: string,
): number {
  const today = wallTimeAt(now, timeZone);
  // Three days, because tomorrow may skip that time when the clocks go forward.
  const upcoming = [0, 1, 2]
    .flatMap(days =>
      instantsShowing(
        { ...today, day: today.day + days, hour, minute },
        timeZone,
      ),
    )
    .filter(instant => instant > now);
  return Math.min(...upcoming);
}

/** A trip called off before its leave time can still be made. Any other has had its turn, even if it ended early. */
export function repeatDeadline(
  { state, deadline, leaveAt, endedAt }: EndedTrip,
  now: number,
  timeZone: string,
): number {
  if (state === 'cancelled' && endedAt < leaveAt && now < deadline)
    return deadline;
  return nextTimeOfDay(
    wallTimeAt(deadline, timeZone),
    Math.max(now, deadline),
    timeZone,
  );
}
