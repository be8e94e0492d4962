import type { DraftErrors } from '../../core/validation';
import type { PlaceInputState } from './components/PlaceField';
import type { TripFormFields } from './screens/TripFormScreen.view';
import { driveFailureText } from './failureTexts';
import type { LastSave } from './hooks/useSaveTrip';
import type { TripDraftState } from './hooks/useTripDraft';

const placeError = ({ text, choices }: PlaceInputState, otherwise: string) =>
  text && choices.length > 0 ? 'Choose a place from the list' : otherwise;

/** Which fields show, and what the last Save had against each. */
export function formFieldsFor(
  draft: TripDraftState,
  last: LastSave,
): TripFormFields {
  const { request, texts, origin, destination, change } = draft;
  const { shownQuote: quote, pickedOrigin } = request;
  const outcome = last?.outcome;

  // An error stays until its field is edited.
  const isUnchanged = (field: keyof DraftErrors) =>
    Object.is(request[field], last?.request[field]);
  const errorOf = <Field extends keyof DraftErrors>(field: Field) =>
    outcome?.kind === 'invalid' && isUnchanged(field)
      ? outcome.errors[field]
      : undefined;

  const lacksOrigin = outcome?.kind === 'noOrigin' && !quote && !pickedOrigin;
  const showsOrigin =
    pickedOrigin !== undefined || quote === null || lacksOrigin;
  const lacksDrive =
    outcome?.kind === 'noDriveTime' && isUnchanged('destination');
  const showsManualDrive =
    texts.manualDrive !== null ||
    (quote ? !quote.drive && !quote.question.known : lacksDrive);

  return {
    destination: {
      ...destination.input,
      here: { label: 'Back to this spot', onPress: destination.findSpot },
      error:
        errorOf('destination') &&
        placeError(destination.input, 'Choose a destination'),
    },
    origin: showsOrigin
      ? {
          ...origin.input,
          // The empty destination field lists the same places.
          choices: origin.isEmpty ? [] : origin.input.choices,
          error:
            lacksOrigin || errorOf('pickedOrigin')
              ? placeError(
                  origin.input,
                  "Your location isn't available, so choose where you start",
                )
              : undefined,
        }
      : undefined,
    deadline: {
      value: request.deadline,
      error: errorOf('deadline'),
      onChange: deadline => change({ deadline }),
    },
    buffer: {
      text: texts.buffer,
      isInvalid: !!errorOf('bufferMin'),
      onChange: buffer => change({ buffer }),
    },
    warning: {
      text: texts.warning,
      isInvalid: !!errorOf('warningMin'),
      onChange: warning => change({ warning }),
    },
    manualDrive: showsManualDrive
      ? {
          text: texts.manualDrive ?? '',
          isInvalid: !!errorOf('manualDriveMin'),
          error:
            lacksDrive && isUnchanged('manualDriveMin')
              ? driveFailureText(outcome.failure)
              : undefined,
          onChange: text =>
            change({ manualDrive: { text, to: request.destination } }),
        }
      : undefined,
    alarm: draft.alarm,
  };
}
