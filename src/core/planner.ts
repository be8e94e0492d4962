import { arrivedAt } from './arrival';
import type { PlannerEvent } from './events';
import type { Ending } from './model';
import { phaseAt } from './phases';
import { applyTripEvent, withFix, withTracking, withTrip } from './running';
import { type PlannerState, withRecords } from './state';
import { HISTORY_LENGTH } from './thresholds';
import { trackingFor } from './tracking';
import { endedTrip, expiryOf, plannedTrip } from './trip';

function end(state: PlannerState, ending: Ending, at: number): PlannerState {
  if (!state.running) return state;
  const history = [endedTrip(state.running.trip, ending, at), ...state.history];
  return { ...state, running: null, history: history.slice(0, HISTORY_LENGTH) };
}

function catchUp(state: PlannerState, now: number): PlannerState {
  let { running } = state;
  if (!running) return state;
  const { trip, tracking } = running;

  if (now >= expiryOf(trip)) return end(state, 'expired', expiryOf(trip));
  const arrival = arrivedAt(trip, tracking, now);
  if (arrival !== null) return end(state, 'arrived', arrival);

  const phase =
    trip.state === 'onMyWay' ? trip.state : phaseAt(trip, now, trip.state);
  if (phase !== trip.state) running = withTrip(running, { state: phase });

  const wasClockSetBack = (tracking.lastAttemptAt ?? now) > now;
  if (wasClockSetBack) {
    running = withTracking(running, {
      lastAttemptAt: null,
      isAsking: false,
      insideSince: null,
    });
  }
  return running === state.running ? state : { ...state, running };
}

function apply(
  state: PlannerState,
  event: PlannerEvent,
  now: number,
): PlannerState {
  const { running } = state;
  switch (event.type) {
    case 'timePassed':
      return state;
    case 'restored':
      return withRecords(state, event.records);
    case 'saved': {
      const edited = running?.trip.id === event.saved.id ? running.trip : null;
      const trip = plannedTrip(event.saved, edited, now);
      const tracking = {
        ...trackingFor(trip, event.askedAt),
        failure: event.failure,
      };
      return {
        ...(edited ? state : end(state, 'cancelled', now)),
        running: event.fix
          ? withFix({ trip, tracking }, event.fix, now)
          : { trip, tracking },
      };
    }
    case 'ended':
      return end(state, event.as, now);
    case 'foregroundChanged': {
      const { isForeground } = event;
      const opened =
        running && isForeground
          ? withTracking(running, { isTriggered: true })
          : running;
      return { ...state, isForeground, running: opened };
    }
    case 'permissionsRead':
      return { ...state, permissionStatus: event.permissionStatus };
    case 'alertsAccepted':
      return { ...state, alerts: event.alerts };
    case 'historyEntryDeleted':
      return {
        ...state,
        history: state.history.filter(({ id }) => id !== event.id),
      };
    case 'historyCleared':
      return { ...state, history: [] };
    case 'settingsChanged':
      return { ...state, settings: { ...state.settings, ...event.changes } };
    default:
      return running
        ? { ...state, running: applyTripEvent(running, event, now) }
        : state;
  }
}

/** Timers stop while iOS suspends the app, so every event first catches up to now. */
export const advance = (
  state: PlannerState,
  event: PlannerEvent,
  now: number,
) => catchUp(apply(catchUp(state, now), event, now), now);
