import { withCancelled, withScheduled } from './alerts/changes';
import { arrivedAt, hasArrived } from './arrival';
import type { PlannerEvent } from './events';
import type { Ending } from './model';
import { settingsAfterAsking } from './permissions';
import { applyTripEvent, catchUpTrip } from './running';
import { savedTrip } from './save';
import { type PlannerState, restored } from './state';
import { HISTORY_LENGTH } from './thresholds';
import { withTracking } from './tracking';
import { endedTrip, expiryOf } from './trip';

function end(state: PlannerState, ending: Ending, at: number): PlannerState {
  const { running } = state;
  if (!running) return state;
  const ended = endedTrip(
    running.trip,
    ending,
    at,
    ending === 'arrived' ? arrivedAt(running, at) : null,
  );
  const history = [ended, ...state.history].slice(0, HISTORY_LENGTH);
  return { ...state, running: null, history, alerts: [] };
}

function catchUp(state: PlannerState, now: number): PlannerState {
  if (!state.running) return state;
  const expiry = expiryOf(state.running.trip);
  if (now >= expiry) return end(state, 'expired', expiry);
  if (hasArrived(state.running, now)) return end(state, 'arrived', now);
  const running = catchUpTrip(state.running, now);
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
      return { ...state, ...restored(event.records) };
    case 'saved': {
      const isEdit = running?.trip.id === event.save.id;
      return {
        ...(isEdit ? state : end(state, 'cancelled', now)),
        running: savedTrip(state, event.save, now),
        hasSavedTrip: true,
        failedSave: null,
      };
    }
    case 'saveFailed': {
      const { destinationName, isEdit, isSpoken } = event;
      return isSpoken || state.isForeground
        ? state
        : { ...state, failedSave: { destinationName, isEdit, at: now } };
    }
    case 'markedArrived':
      return end(state, 'arrived', now);
    case 'cancelled':
      return end(state, 'cancelled', now);
    case 'foregroundChanged':
      if (!event.isForeground) return { ...state, isForeground: false };
      return {
        ...state,
        isForeground: true,
        openedAt: state.isForeground ? state.openedAt : now,
        failedSave: null,
        running: running && withTracking(running, { isTriggered: true }),
      };
    case 'permissionsRead':
      return { ...state, permissionStatus: event.permissionStatus };
    case 'permissionRequested':
      return {
        ...state,
        settings: settingsAfterAsking(state.settings, event.step),
      };
    case 'alertScheduled':
      return { ...state, alerts: withScheduled(state.alerts, event.alert) };
    case 'alertCancelled':
      return { ...state, alerts: withCancelled(state.alerts, event.id, now) };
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
        ? { ...state, running: applyTripEvent(running, event, state, now) }
        : state;
  }
}

/** Timers stop while iOS suspends the app, so every event first catches up to now. */
export const advance = (
  state: PlannerState,
  event: PlannerEvent,
  now: number,
) => catchUp(apply(catchUp(state, now), event, now), now);
