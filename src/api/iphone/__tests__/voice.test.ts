import type { VoiceReply } from '../../ports';
import { voice } from '../voice';
import { fireNativeEvent, native, settle } from './nativeBoundary';
import { buttonRequest, voiceReplies, voiceRequests, wire } from './wire';

jest.mock('../specs/NativePhone', () => require('./nativeBoundary'));

let waiting: { id: string; json: string }[];

function siriAsks(id: string, request: object) {
  waiting.push({ id, json: JSON.stringify(request) });
  fireNativeEvent('onVoiceRequest');
}

const answers = () =>
  native.answerVoiceRequest.mock.calls.map(([id, json]) => [
    id,
    JSON.parse(json),
  ]);

beforeEach(() => {
  waiting = [];
  native.takeVoiceRequests.mockImplementation(async () => waiting.splice(0));
});

test('requests made before serving are answered, in the form Swift uses', async () => {
  Object.entries(wire.voiceRequests).forEach(([id, request]) =>
    siriAsks(id, request),
  );
  const answer = jest.fn();
  Object.values(voiceReplies).forEach(reply =>
    answer.mockResolvedValueOnce(reply),
  );

  voice.serve(answer);
  await settle();

  expect(answer.mock.calls.flat()).toEqual(Object.values(voiceRequests));
  expect(answers().map(([, reply]) => reply)).toEqual(
    Object.values(wire.voiceReplies),
  );
});

test("an alert's button names its trip, in the form Swift uses", async () => {
  const answer = jest.fn().mockResolvedValue(voiceReplies.done);
  voice.serve(answer);
  siriAsks('button', wire.buttonRequests.onMyWay);
  await settle();
  expect(answer.mock.calls).toEqual([[buttonRequest]]);
  expect(answers()).toEqual([['button', voiceReplies.done]]);
});

test('a reply waits for its answer and holds up no other', async () => {
  let finishStart: (reply: VoiceReply) => void = () => {};
  voice.serve(async ({ kind }) =>
    kind === 'start'
      ? new Promise(resolve => (finishStart = resolve))
      : voiceReplies.done,
  );
  siriAsks('slow', voiceRequests.start);
  siriAsks('quick', voiceRequests.cancel);
  await settle();
  expect(answers()).toEqual([['quick', voiceReplies.done]]);

  finishStart(voiceReplies.confirm);
  await settle();
  expect(answers()[1]).toEqual(['slow', voiceReplies.confirm]);
});

test('a failed answer or an unreadable request gets no reply, at once', async () => {
  waiting.push({ id: 'unreadable', json: '{' });
  siriAsks('failed', voiceRequests.cancel);
  voice.serve(() => Promise.reject(new Error('Storage is locked')));
  await settle();
  expect(native.answerVoiceRequest.mock.calls).toEqual([
    ['unreadable', null],
    ['failed', null],
  ]);
});

test('after stopping, requests stay on the phone', async () => {
  voice.serve(async () => voiceReplies.done)();
  siriAsks('late', voiceRequests.cancel);
  await settle();
  expect(waiting).toHaveLength(1);
  expect(answers()).toEqual([]);
});
