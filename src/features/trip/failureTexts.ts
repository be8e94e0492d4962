import type { MapsFailure } from '../../core/model';
import type { RecalculationFailure } from '../../core/traffic';
import type { SaveOutcome } from './hooks/useSaveTrip';

const THROTTLED = 'Apple Maps is busy; wait a moment';

export const searchFailureText = (failure: MapsFailure) =>
  failure === 'throttled'
    ? THROTTLED
    : "Can't search; a new place needs a signal";

export function driveFailureText(failure: RecalculationFailure | null) {
  if (failure === 'throttled') return THROTTLED;
  return failure === 'noRoute'
    ? 'No driving route to this place'
    : "Can't get a drive time; check connection";
}

/** The failures that belong to no field. */
export const SAVE_FAILURE_TEXTS: Partial<Record<SaveOutcome['kind'], string>> =
  {
    noTrip: 'That trip has ended. Save again to start a new one.',
    overtaken:
      'Another trip was being saved just now. Save again to use this one.',
    storageUnavailable:
      "Can't read your trips, so nothing was saved. Try again.",
  };
