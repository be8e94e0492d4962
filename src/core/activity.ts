import { etaExpiresAt, minutesLateFor, shownEta } from './eta';
import type { ActivityState, RunningTrip } from './model';
import { shownTimes } from './shownTimes';
import type { PlannerState } from './state';
import { ACTIVITY_LIFETIME, SPOKEN_START_WINDOW } from './thresholds';
import { MINUTE } from './time/units';
import type { Running } from './tracking';

/** iOS allows one change to be booked ahead, for when the app is not running: to red, or to no verdict. */
export function activityStateOf(trip: RunningTrip): ActivityState {
  const always = {
    phase: trip.state,
    destinationName: trip.destinationName,
    deadline: trip.deadline,
    bufferMin: trip.bufferMin,
    isEstimate: trip.driveSource === 'estimate',
  };
  if (trip.state === 'onMyWay') {
    const etaAt = shownEta(trip.etaAt);
    return {
      ...always,
      readyAt: trip.readyAt,
      leaveAt: trip.leaveAt,
      targetAt: etaAt,
      etaAt,
      lateMin: minutesLateFor(trip, trip.etaAt),
      next: {
        at: Math.min(etaExpiresAt(trip), etaAt + MINUTE),
        phase: 'onMyWay',
      },
    };
  }
  const times = shownTimes(trip);
  return {
    ...always,
    ...times,
    targetAt: times.leaveAt,
    etaAt: null,
    lateMin: null,
    next: trip.state === 'leave' ? null : { at: times.leaveAt, phase: 'leave' },
  };
}

export const activityEndsAt = ({ activityStartedAt }: RunningTrip) =>
  activityStartedAt === null ? null : activityStartedAt + ACTIVITY_LIFETIME;

/** `adopt` and `dismiss` only note what the phone shows. */
export type ActivityStep = 'start' | 'update' | 'end' | 'adopt' | 'dismiss';

/** What to do next, given the trip whose activity the phone shows. */
export function activityStep(
  { running, isForeground, openedAt }: PlannerState,
  shownTripId: string | null,
  now: number,
): ActivityStep {
  if (!running) return 'end';
  const { trip, tracking } = running;
  const startedAt = trip.activityStartedAt;
  const isShown = shownTripId === trip.id;
  const mayStart =
    isForeground ||
    (tracking.isSpoken && now - trip.savedAt < SPOKEN_START_WINDOW);
  // One that ran out lingers with its last leave time, which may now be wrong.
  const restart = mayStart ? 'start' : 'end';

  if (!isShown && trip.isActivityDismissed) return 'end';
  if (startedAt === null) return isShown ? 'adopt' : restart;
  const endsAt = startedAt + ACTIVITY_LIFETIME;
  if (now >= endsAt) return restart;
  // A swipe cannot be told from iOS removing it, so only the user's next action brings it back.
  if (!isShown) return tracking.isActivityRequested ? restart : 'dismiss';
  return isForeground && startedAt < openedAt && endsAt < trip.deadline
    ? 'start'
    : 'update';
}

export const withActivityRequested = ({
  trip,
  tracking,
}: Running): Running => ({
  trip: { ...trip, isActivityDismissed: false },
  tracking: { ...tracking, isActivityRequested: true },
});
