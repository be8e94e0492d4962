import { alarmAdvice } from '../alarmAdvice';
import { tripPreview } from '../tripPreview';
import { allowed, drive, min, point, questionWith, SCHOOL } from './samples';

const draft = {
  destination: SCHOOL,
  deadline: min(100),
  bufferMin: 2,
  warningMin: 10,
  hasAlarm: false,
};
const answered = {
  question: questionWith({ bufferMin: 2, known: null }),
  drive: drive(30),
  failure: null,
};
const offline = { ...answered, drive: null, failure: 'offline' };
const preview = (changes, quote, permissionStatus = allowed(), now = 0) =>
  tripPreview({ ...draft, ...changes }, quote, {
    permissionStatus,
    timeZone: 'UTC',
    now,
  });

test.each([
  [{ destination: null }, answered, 'notAsked', 'destination'],
  [{}, undefined, 'notAsked', 'permission'],
  [{ pickedOrigin: point(1) }, undefined, 'notAsked', 'maps'],
  [{ pickedOrigin: null }, undefined, 'denied', 'origin'],
  [{}, null, 'always', 'origin'],
  [{ deadline: null }, answered, 'always', 'validFields'],
  [{ warningMin: 0 }, answered, 'always', 'validFields'],
  [{}, undefined, 'always', 'maps'],
])(
  'the preview says what it waits for (%#)',
  (changes, quote, location, missing) => {
    expect(preview(changes, quote, allowed({ location }))).toEqual({
      kind: 'waiting',
      for: missing,
    });
  },
);

test('with an answer it has the times and its advice', () => {
  expect(preview({}, answered)).toEqual({
    kind: 'ready',
    readyAt: min(58),
    leaveAt: min(68),
    drive: drive(30),
    status: 'current',
    suggestedBufferMin: 5,
    alarmAdvice: 'notChosen',
  });
});

test('an answer gets old', () => {
  expect(preview({}, answered, allowed(), min(2)).status).toBe('old');
});

test('with none it fails, until there are manual minutes', () => {
  expect(preview({}, offline)).toEqual({ kind: 'failed', failure: 'offline' });
  expect(preview({ manualDriveMin: 45 }, offline)).toMatchObject({
    leaveAt: min(53),
    status: 'current',
  });
});

test('an edit on the way has no leave time', () => {
  const question = questionWith({ isOnTheWay: true });
  expect(preview({}, { ...answered, question })).toEqual({ kind: 'onTheWay' });
});

test('no alarm is promised while the permissions are unknown', () => {
  expect(preview({}, answered, null).alarmAdvice).toBe('notPossible');
});

describe('the advice about a muted phone', () => {
  const at = time => Date.parse(`2027-02-10T${time}+01:00`);
  const advice = (time, changes = {}, alarms = 'granted', now = 0) =>
    alarmAdvice(
      {
        readyAt: at(time),
        hasAlarm: false,
        drive: drive(30),
        destination: SCHOOL,
        ...changes,
      },
      alarms,
      'Europe/Paris',
      now,
    );

  test.each([
    ['21:59:59', null],
    ['22:00', 'notChosen'],
    ['00:00', 'notChosen'],
    ['06:59:59', 'notChosen'],
    ['07:00', null],
  ])('for getting ready at %s is %s', (time, expected) => {
    expect(advice(time)).toBe(expected);
  });

  test.each([
    ['05:00', true, 'granted', null],
    ['05:00', true, 'notAsked', null],
    ['05:00', false, 'notAsked', 'notChosen'],
    ['05:00', true, 'denied', 'notPossible'],
    ['05:00', false, 'unavailable', 'notPossible'],
    ['12:00', false, 'unavailable', null],
  ])(
    'at %s with the switch %s and alarms %s is %s',
    (time, hasAlarm, alarms, expected) => {
      expect(advice(time, { hasAlarm }, alarms)).toBe(expected);
    },
  );

  test.each([
    ['05:00', false, 499.9, 'live', 'tooNear'],
    ['12:00', true, 499.9, 'live', 'tooNear'],
    ['12:00', false, 499.9, 'live', null],
    ['05:00', true, 500.1, 'live', null],
    ['05:00', true, 0, 'here', null],
  ])(
    'at %s with the switch %s, from %d m (%s), is %s',
    (time, hasAlarm, northM, source, expected) => {
      expect(advice(time, { hasAlarm, drive: drive(2, northM, source) })).toBe(
        expected,
      );
    },
  );

  test.each([
    [-1, 'notChosen'],
    [0, null],
  ])('%d ms from getting ready is %s', (ms, expected) => {
    expect(advice('05:00', {}, 'granted', at('05:00') + ms)).toBe(expected);
  });
});
