import type { DraftErrors } from '../../core/validation';
import type { LastSave, SaveOutcome } from './hooks/useSaveTrip';
import type { TripDraftState } from './hooks/useTripDraft';
import type { TripFormFields } from './screens/TripFormScreen.view';
import { driveFailureText, type TripPreview } from './tripPreview';

export function saveErrorText(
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
function currentErrors(
  { request }: TripDraftState,
  last: LastSave,
): DraftErrors {
  if (last?.outcome.kind !== 'invalid') return {};
  const errors = { ...last.outcome.errors };
  for (const field of Object.keys(errors) as (keyof DraftErrors)[]) {
    if (!Object.is(request[field], last.request[field])) delete errors[field];
  }
  return errors;
}

export function formFieldsFor(
  draft: TripDraftState,
  last: LastSave,
  preview: TripPreview,
  isLocationDenied: boolean,
): TripFormFields {
  const { request, texts, origin, destination, change } = draft;
  const errors = currentErrors(draft, last);
  const lacksOrigin = last?.outcome.kind === 'noOrigin';
  const showsOrigin =
    isLocationDenied ||
    lacksOrigin ||
    (preview.kind === 'waiting' && preview.for === 'origin');
  const showsManualDrive =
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
      showsOrigin || origin.text
        ? {
            ...origin,
            error: lacksOrigin
              ? "Your location isn't available, so choose where you start"
              : undefined,
          }
        : undefined,
    deadline: {
      value: request.deadline,
      error: errors.deadline,
      onChange: deadline => change({ deadline }),
    },
    buffer: {
      text: texts.buffer,
      isInvalid: !!errors.bufferMin,
      onChange: buffer => change({ buffer }),
    },
    warning: {
      text: texts.warning,
      isInvalid: !!errors.warningMin,
      onChange: warning => change({ warning }),
    },
    manualDrive: showsManualDrive
      ? {
          text: texts.manualDrive ?? '',
          isInvalid: !!errors.manualDriveMin,
          onChange: draft.changeManualDrive,
        }
      : undefined,
  };
}
