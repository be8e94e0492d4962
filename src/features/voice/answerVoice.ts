import type { VoiceReply, VoiceRequest } from '../../api/ports';
import type { FoundPlace } from '../../core/model';
import { SECOND } from '../../core/time/units';
import { validateDeadline } from '../../core/validation';
import type { Runtime } from '../../runtime';
import type { Unavailable } from '../../runtime/commands';
import type { SaveResult } from '../../runtime/commands/save';
import * as speech from './speech';
import { sayTrip } from './tripSpeech';

/** The phone gives up on a voice request after 20 seconds, launch and storing included. */
export const TIME_TO_SAVE = 15 * SECOND;
/** Maps mostly answers well within this, and a longer silence sounds like a failure. */
const TIME_TO_RECALCULATE = 5 * SECOND;

function replyToSave(
  runtime: Runtime,
  result: SaveResult | Unavailable,
): VoiceReply {
  switch (result.kind) {
    case 'saved':
      return sayTrip(result.trip.id, runtime.snapshot(), runtime.now());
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

type StartRequest = Extract<VoiceRequest, { deadline: number }>;

async function findDestination(
  { commands, snapshot }: Runtime,
  request: StartRequest,
): Promise<FoundPlace | VoiceReply> {
  if (request.kind === 'returnHere')
    return (await commands.findSpot()) ?? speech.sayNoPosition(snapshot());
  // The best match is taken unseen, so the search must know what is near.
  if (!(await commands.locate())) return speech.sayNoPosition(snapshot());

  const search = await commands.searchPlaces(request.place);
  if (search.kind === 'failed') return speech.sayMapsFailed(search.failure);
  if (search.kind === 'tooLong')
    return speech.askPlaceAgain('That is too long for a place name.');
  return (
    search.places[0] ??
    speech.askPlaceAgain(
      `I couldn't find ${request.place.trim() || 'that place'}.`,
    )
  );
}

async function startTrip(
  runtime: Runtime,
  request: StartRequest,
): Promise<VoiceReply> {
  const { commands } = runtime;
  const spokenUntil = runtime.now() + TIME_TO_SAVE;
  const error = validateDeadline(request.deadline, runtime.now());
  if (error) return speech.askDeadlineAgain(error);
  await commands.catchUp();
  const { storageStatus, settings } = runtime.snapshot();
  if (storageStatus !== 'ready') return speech.NO_STORAGE;

  const destination = await findDestination(runtime, request);
  if ('speech' in destination) return destination;
  const result = await commands.saveTrip({
    destination,
    deadline: request.deadline,
    bufferMin: settings.defaultBufferMin,
    warningMin: settings.defaultWarningMin,
    hasAlarm: settings.defaultHasAlarm,
    createdVia: request.kind === 'start' ? 'voice' : 'returnHere',
    replacesTripId: request.replaceTripId,
    spokenUntil,
  });
  return replyToSave(runtime, result);
}

async function markOnMyWay(runtime: Runtime, tripId: string | undefined) {
  const { commands } = runtime;
  const askedAt = runtime.now();
  const result = await commands.markOnMyWay(tripId);
  if (result.kind !== 'done') return replyToSave(runtime, result);
  await commands.waitForRecalculation(TIME_TO_RECALCULATE);
  // iOS may suspend the app on the reply, so the new ETA must reach the Lock Screen first.
  await commands.catchUp();
  return sayTrip(result.trip.id, runtime.snapshot(), runtime.now(), askedAt);
}

async function cancelTrip(runtime: Runtime) {
  const result = await runtime.commands.cancelTrip();
  return result.kind === 'done'
    ? sayTrip(result.trip.id, runtime.snapshot(), runtime.now())
    : replyToSave(runtime, result);
}

/** Serves Siri, and the alert's "On my way" button, whose request names its trip. */
export function answerVoice(
  runtime: Runtime,
  request: VoiceRequest,
): Promise<VoiceReply> {
  switch (request.kind) {
    case 'start':
    case 'returnHere':
      return runtime.commands.whileLocating(() => startTrip(runtime, request));
    case 'onMyWay':
      return markOnMyWay(runtime, request.tripId);
    case 'cancel':
      return cancelTrip(runtime);
  }
}
