import { mayBeWildArrival } from './arrival';
import {
  isAboutToLeave,
  isAnsweringAlert,
  isClosingIn,
  isDriving,
  trailWith,
} from './departure';
import { isJump, isRecent, metresMoved, servesAsOrigin } from './fixes';
import type { Fix } from './model';
import { noticeDeparture } from './onTheWay';
import { proximityAt, withVisit } from './proximity';
import { secondsMoving, staysWith } from './stays';
import { DEPARTURE_M } from './thresholds';
import { type Running, withTracking } from './tracking';
import { metresToGo } from './trip';

function withDepartureChecked(running: Running, fix: Fix, now: number) {
  const { trip, tracking } = running;
  if (isClosingIn(trip, tracking.trail)) return noticeDeparture(running, now);
  if (!isDriving(tracking.trail)) return running;
  if (isAnsweringAlert(running)) return noticeDeparture(running, now);
  // Only Maps can say whether a road that leads away is the way there.
  return metresMoved(tracking.askedFrom, fix) >= DEPARTURE_M
    ? withTracking(running, { isTriggered: true })
    : running;
}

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

  const proximity = proximityAt(trip, fix);
  if (proximity !== 'away' && mayBeWildArrival(running, fix, now))
    return withTracking(running, { fix });

  // Having been away lets the trip end early, so a fix counts for that only once the next bears it out.
  if (previous && !isJump(previous, fix)) trip = withVisit(trip, previous);
  if (proximity !== trip.proximity) trip = { ...trip, proximity };

  const stays = staysWith(tracking.stays, previous, fix, proximity);
  const [from, to] = [tracking.stays.standing, stays.standing];
  const spotM = to ? metresToGo(trip, to.firstFix) : tracking.nearestM;
  const isNearer = spotM < tracking.nearestM;
  const trail = trailWith(tracking.trail, fix);
  const moved = {
    trip,
    tracking: {
      ...tracking,
      fix,
      trail,
      stays,
      nearestM:
        isNearer || trip.state !== 'onMyWay' ? spotM : tracking.nearestM,
      progressAt: isNearer ? fix.at : tracking.progressAt,
      movingSec: tracking.movingSec + secondsMoving(from, to),
      isTriggered:
        tracking.isTriggered || (isOrigin && tracking.failure === 'noPosition'),
    },
  };
  return trail !== tracking.trail && isAboutToLeave(trip, now)
    ? withDepartureChecked(moved, fix, now)
    : moved;
}
