import { isAboutToLeave, isClosingIn, trailWith } from './departure';
import { isJump, isRecent, servesAsOrigin } from './fixes';
import type { Fix } from './model';
import { noticeDeparture } from './onTheWay';
import { proximityAt, withVisit } from './proximity';
import { staysWith } from './stays';
import type { Running } from './tracking';
import { metresToGo } from './trip';

/** What one fix tells about a running trip. The trip stays the same object unless there is news. */
export function withFix(
  running: Running,
  fix: Fix,
  isPrecise: boolean,
  now: number,
): Running {
  const isOrigin = servesAsOrigin(fix, isPrecise, now);
  if (!isOrigin && !isRecent(fix, now)) return running;
  let { trip } = running;
  const { tracking } = running;
  const previous = tracking.fix;

  // Having been away lets the trip end early, so a fix counts for that only once the next bears it out.
  if (previous && !isJump(previous, fix)) trip = withVisit(trip, previous);
  const proximity = proximityAt(trip, fix);
  if (proximity !== trip.proximity) trip = { ...trip, proximity };

  const stays = staysWith(tracking.stays, previous, fix, proximity);
  const [from, to] = [tracking.stays.standing, stays.standing];
  const isNearer =
    from &&
    to &&
    metresToGo(trip, to.firstFix) < metresToGo(trip, from.firstFix);
  const trail = trailWith(tracking.trail, fix);
  const moved = {
    trip,
    tracking: {
      ...tracking,
      fix,
      trail,
      stays,
      progressAt: isNearer ? fix.at : tracking.progressAt,
      isTriggered:
        tracking.isTriggered || (isOrigin && tracking.failure === 'noPosition'),
    },
  };
  const hasSetOff =
    trail !== tracking.trail &&
    isAboutToLeave(trip, now) &&
    isClosingIn(trip, trail);
  return hasSetOff ? noticeDeparture(moved, now) : moved;
}
