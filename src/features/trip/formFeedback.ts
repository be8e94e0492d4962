import type { DraftErrors } from '../../core/validation';
import type { LastSave, SaveOutcome } from './hooks/useSaving';
import type { DraftInHand } from './hooks/useTripDraft';
import type { TripEntries } from './screens/TripForm.view';
import { driveFailureText, type TripOutlook } from './tripOutlook';

export function problemText(
  outcome: SaveOutcome | undefined,
): string | undefined {
  switch (outcome?.kind) {
    case 'noDriveTime':
      return driveFailureText(outcome.failure);
    case 'noTrip':
      return 'That trip has ended. Save again to start a new one.';
    case 'overtaken':
      return 'Another trip was being saved just now. Save again to use this one.';
    case 'storageUnavailable':
      return "Can't read your trips, so nothing was saved. Try again.";
    default:
      return undefined;
  }
}

/** An error stays until its field is edited. */
function standingFaults({ request }: DraftInHand, last: LastSave): DraftErrors {
  if (last?.outcome.kind !== 'invalid') return {};
  const errors = { ...last.outcome.errors };
  for (const field of Object.keys(errors) as (keyof DraftErrors)[]) {
    if (!Object.is(request[field], last.request[field])) delete errors[field];
  }
  return errors;
}

export function entriesFor(
  draft: DraftInHand,
  last: LastSave,
  outlook: TripOutlook,
  isLocationDenied: boolean,
): TripEntries {
  const { request, texts, origin, destination, change } = draft;
  const errors = standingFaults(draft, last);
  const lacksOrigin = last?.outcome.kind === 'noOrigin';
  const asksOrigin =
    isLocationDenied ||
    lacksOrigin ||
    (outlook.kind === 'waiting' && outlook.for === 'origin');
  const asksManual =
    last?.outcome.kind === 'noDriveTime' || texts.manualDrive !== null;

  return {
    destination: {
      ...destination,
      error:
        errors.destination &&
        (destination.text
          ? 'Choose a place from the list'
          : 'Choose a destination'),
    },
    origin:
      asksOrigin || origin.text
        ? {
            ...origin,
            error: lacksOrigin
              ? "Your location isn't available, so choose where you start"
              : undefined,
          }
        : undefined,
    deadline: {
      value: request.deadline,
      fault: errors.deadline,
      onChange: deadline => change({ deadline }),
    },
    buffer: {
      text: texts.buffer,
      isFaulty: !!errors.bufferMin,
      onChange: buffer => change({ buffer }),
    },
    warning: {
      text: texts.warning,
      isFaulty: !!errors.warningMin,
      onChange: warning => change({ warning }),
    },
    manualDrive: asksManual
      ? {
          text: texts.manualDrive ?? '',
          isFaulty: !!errors.manualDriveMin,
          onChange: draft.changeManualDrive,
        }
      : undefined,
  };
}
