import type { VoiceReply, VoiceRequest } from '../../api/ports';
import { SECOND } from '../../core/time/units';
import { validateDeadline } from '../../core/validation';
import { isLocationAllowed } from '../../core/schedule';
import type { Runtime } from '../../runtime';
import type { Unavailable } from '../../runtime/commands';
import type { SaveResult } from '../../runtime/commands/save';
import * as speech from './speech';

/** The phone gives up on a voice request after 20 seconds, launch and storing included. */
const TIME_TO_SAVE = 15 * SECOND;

const saveOptionsFor = (
  runtime: Runtime,
  replacesTripId: string | undefined,
) => ({
  replacesTripId,
  giveUpAt: runtime.now() + TIME_TO_SAVE,
});

function replyToSave(
  runtime: Runtime,
  result: SaveResult | Unavailable,
): VoiceReply {
  switch (result.kind) {
    case 'saved':
      return speech.sayLeaveTime(
        result.trip,
        runtime.snapshot(),
        runtime.now(),
      );
    case 'invalid':
      return speech.askDeadlineAgain(result.errors.deadline ?? 'missing');
    case 'wouldReplace':
      return speech.askToReplace(result.running);
    case 'noOrigin':
      return speech.sayNoPosition(runtime.snapshot());
    case 'noDriveTime':
      return speech.sayMapsFailed(result.failure);
    case 'noTrip':
      return speech.NO_TRIP;
    case 'overtaken':
      return speech.OVERTAKEN;
    case 'storageUnavailable':
      return speech.NO_STORAGE;
  }
}

async function startTrip(
  runtime: Runtime,
  { place, deadline, replaceTripId }: Extract<VoiceRequest, { kind: 'start' }>,
): Promise<VoiceReply> {
  const { commands } = runtime;
  const options = saveOptionsFor(runtime, replaceTripId);
  const error = validateDeadline(deadline, runtime.now());
  if (error) return speech.askDeadlineAgain(error);
  await commands.catchUp();
  // No use searching, or asking to replace a trip, when no trip can follow.
  const snapshot = runtime.snapshot();
  if (snapshot.storageStatus !== 'ready') return speech.NO_STORAGE;
  if (!isLocationAllowed(snapshot.permissionStatus))
    return speech.sayNoPosition(snapshot);

  const search = await commands.searchPlaces(place);
  if (search.kind === 'failed') return speech.sayMapsFailed(search.failure);
  if (search.kind === 'tooLong')
    return speech.askPlaceAgain('That is too long for a place name.');
  const [destination] = search.places;
  if (!destination)
    return speech.askPlaceAgain(
      `I couldn't find ${place.trim() || 'that place'}.`,
    );

  const result = await commands.saveTrip({
    destination,
    deadline,
    bufferMin: snapshot.settings.defaultBufferMin,
    warningMin: snapshot.settings.defaultWarningMin,
    createdVia: 'voice',
    ...options,
  });
  return replyToSave(runtime, result);
}

export async function answerVoice(
  runtime: Runtime,
  request: VoiceRequest,
): Promise<VoiceReply> {
  const { commands } = runtime;
  if (request.kind === 'start') return startTrip(runtime, request);
  if (request.kind === 'returnHere') {
    return replyToSave(
      runtime,
      await commands.returnHere(
        request.deadline,
        saveOptionsFor(runtime, request.replaceTripId),
      ),
    );
  }

  const result = await (request.kind === 'cancel'
    ? commands.cancelTrip()
    : commands.markOnMyWay());
  if (result.kind !== 'done') return replyToSave(runtime, result);
  return request.kind === 'cancel'
    ? speech.say(`I've cancelled your trip to ${result.trip.destinationName}.`)
    : speech.sayOnTheWay(result.trip, runtime.snapshot(), runtime.now());
}
