import { minutesLateOnTheWay, shownEta } from './leaveTime';
import type { ActivityState, RunningTrip } from './model';
import { ACTIVITY_LIFETIME } from './thresholds';

function nextPhaseOf({
  state,
  readyAt,
  leaveAt,
}: RunningTrip): ActivityState['next'] {
  if (state === 'relax')
    return { at: readyAt, phase: 'getReady', targetAt: leaveAt };
  return state === 'getReady'
    ? { at: leaveAt, phase: 'leave', targetAt: leaveAt }
    : null;
}

export function activityStateOf(trip: RunningTrip): ActivityState {
  const { leaveAt } = trip;
  const etaAt = trip.etaAt === null ? null : shownEta(trip.etaAt);
  const next = nextPhaseOf(trip);
  return {
    phase: trip.state,
    destinationName: trip.destinationName,
    targetAt: next?.at ?? etaAt ?? leaveAt,
    leaveAt,
    etaAt,
    lateMin: trip.etaAt === null ? null : minutesLateOnTheWay(trip, trip.etaAt),
    next,
  };
}

export const hasActivityRunOut = (
  { activityStartedAt }: RunningTrip,
  now: number,
) => activityStartedAt !== null && now - activityStartedAt >= ACTIVITY_LIFETIME;

/** For a trip whose activity is not on the phone: did the user take it away? */
export const wasActivityDismissed = (trip: RunningTrip, now: number) =>
  trip.isActivityDismissed ||
  (trip.activityStartedAt !== null && !hasActivityRunOut(trip, now));
