import { insideSinceAfter, showsAway } from './arrival';
import type { TripEvent } from './events';
import { isPossibleFix } from './geo';
import type { Fix, RunningTrip } from './model';
import type { Running } from './state';
import { USABLE_FIX_AGE } from './thresholds';
import { ageOf, failureAfter, type Tracking } from './tracking';
import { chooseDrive } from './traffic';
import { departedTrip, recalculatedTrip, trafficQuestionOf } from './trip';

export const withTracking = (
  { trip, tracking }: Running,
  changes: Partial<Tracking>,
): Running => ({
  trip,
  tracking: { ...tracking, ...changes },
});

export const withTrip = (
  { trip, tracking }: Running,
  changes: Partial<RunningTrip>,
): Running => ({
  trip: { ...trip, ...changes },
  tracking,
});

export function withFix(running: Running, fix: Fix, now: number): Running {
  if (!isPossibleFix(fix) || ageOf(fix, now) >= USABLE_FIX_AGE) return running;
  const { trip, tracking } = running;
  const insideSince = insideSinceAfter(trip, tracking, fix, now);
  const placed = withTracking(running, { fix, insideSince });
  const isFirstTimeAway = !trip.hasBeenAway && showsAway(trip, fix);
  return isFirstTimeAway ? withTrip(placed, { hasBeenAway: true }) : placed;
}

export function applyTripEvent(
  running: Running,
  event: TripEvent,
  now: number,
): Running {
  const { trip, tracking } = running;
  switch (event.type) {
    case 'fixReceived':
      return withFix(running, event.fix, now);
    case 'attemptStarted':
      return withTracking(running, {
        lastAttemptAt: now,
        isAsking: true,
        isTriggered: false,
      });
    case 'attemptAbandoned':
      return tracking.isAsking
        ? withTracking(running, { isAsking: false, isTriggered: true })
        : running;
    case 'attemptEnded': {
      const { origin, answers, failure, isPlaced } = event;
      const drive = chooseDrive(trafficQuestionOf(trip), answers, now);
      return {
        trip: drive ? recalculatedTrip(trip, drive, origin, now) : trip,
        tracking: {
          ...tracking,
          askedFrom: origin,
          isAsking: false,
          failure: failureAfter(drive, failure, isPlaced),
        },
      };
    }
    case 'departed':
      return {
        trip: departedTrip(trip, now),
        tracking: { ...tracking, isAsking: false, isTriggered: true },
      };
    case 'activityStarted':
      return withTrip(running, { activityStartedAt: now });
    case 'activityDismissed':
      return withTrip(running, { isActivityDismissed: true });
  }
}
