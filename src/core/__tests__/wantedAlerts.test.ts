import { wantedAlerts } from '../alerts/wanted';
import {
  alertTimes,
  allowed,
  min,
  noticedAt,
  runningWith,
  stateWith,
  tappedAt,
  TRIP_ID,
  UTC,
} from './samples';

const wantedFor = (changes, stateChanges = {}, regional = UTC) =>
  wantedAlerts(stateWith(runningWith(changes), stateChanges), regional);

const summary = alerts =>
  alerts.map(
    ({ kind, fireAt, urgency }) =>
      `${kind} ${fireAt / min(1)}${urgency === 'alarm' ? ' alarm' : ''}`,
  );

const wordsOf = ({ title, body }) => `${title}: ${body}`;

test('a trip with an alarm wants two notifications and two alarms, leave first', () => {
  const leave = {
    tripId: TRIP_ID,
    kind: 'leave',
    fireAt: min(60),
    body: 'School by 01:40.',
  };
  const ready = {
    tripId: TRIP_ID,
    kind: 'ready',
    fireAt: min(50),
    body: 'Leave at 01:00 for School.',
  };
  const notification = { urgency: 'timeSensitive', hasOnMyWayButton: false };
  const alarm = { urgency: 'alarm', hasOnMyWayButton: false };
  expect(wantedFor({ hasAlarm: true })).toEqual([
    {
      ...leave,
      ...notification,
      id: `${TRIP_ID}/leave`,
      title: 'Leave now',
      hasOnMyWayButton: true,
    },
    { ...ready, ...notification, id: `${TRIP_ID}/ready`, title: 'Get ready' },
    {
      ...leave,
      ...alarm,
      id: 'abcdef01-a1a2-8000-8001-00000036ee80',
      title: 'Leave now for School',
    },
    {
      ...ready,
      ...alarm,
      id: 'abcdef01-a1a2-8000-8000-0000002dc6c0',
      title: 'Get ready for School',
    },
  ]);
});

test.each([
  ['waiting at the destination', { proximity: 'there' }, ['leave 60']],
  [
    'never having left it',
    { proximity: 'there', hasBeenAway: false },
    ['leave 60', 'ready 50'],
  ],
  ['with both due together', alertTimes(20, 20), ['leave 20']],
  ['in red', { state: 'leave' }, ['leave 60']],
  [
    'reminded',
    { state: 'leave', reminderAt: min(63) },
    ['leave 60', 'reminder 63'],
  ],
  [
    'back in green after a reminder',
    { reminderAt: min(3) },
    ['leave 60', 'ready 50'],
  ],
  ['on the way by a tap', tappedAt(55), []],
  ['noticed before the leave alert', noticedAt(55), ['leave 60']],
  ['noticed after it', noticedAt(61), []],
  [
    'with an alarm, on the way',
    { ...noticedAt(55), hasAlarm: true },
    ['leave 60'],
  ],
  [
    'with an alarm, a walk away',
    { proximity: 'near', hasAlarm: true },
    ['leave 60', 'ready 50'],
  ],
])('the alerts wanted %s', (_, changes, wanted) => {
  expect(summary(wantedFor(changes))).toEqual(wanted);
});

test.each([
  [null, 4],
  [allowed({ alarms: 'denied' }), 2],
])(
  'with the permissions %j, a trip with an alarm wants %d alerts',
  (permissionStatus, count) => {
    expect(wantedFor({ hasAlarm: true }, { permissionStatus })).toHaveLength(
      count,
    );
  },
);

test.each([
  [{ leaveAt: min(59.5) }, 'Get ready: Leave at 01:00 for School.'],
  [noticedAt(55), "You're running late: School by 01:40."],
  [
    { state: 'leave', reminderAt: min(63.5) },
    'You still need to leave: You would reach School at 01:33, 3 min late with your 10 min buffer.',
  ],
  [
    { state: 'leave', reminderAt: min(73), bufferMin: 0 },
    'You still need to leave: You would reach School at 01:43, 3 min late.',
  ],
  [
    { state: 'leave', reminderAt: min(63), driveSec: 1500 },
    'You still need to leave: You would reach School at 01:28.',
  ],
])('the last alert of %j reads %s', (changes, words) => {
  expect(wordsOf(wantedFor(changes).at(-1))).toBe(words);
});

test('a zone that cannot be read costs the times, and no alert', () => {
  expect(
    wantedFor({}, {}, { ...UTC, timeZone: 'Nowhere' }).map(wordsOf),
  ).toEqual([
    'Leave now: For your trip to School.',
    'Get ready: For your trip to School.',
  ]);
});

test('with no trip, only a failed save wants an alert', () => {
  const failedSave = { destinationName: 'Gym', isEdit: false, at: min(5) };
  expect(wantedAlerts(stateWith(null), UTC)).toEqual([]);
  expect(wantedAlerts(stateWith(null, { failedSave }), UTC)).toEqual([
    {
      id: 'unsaved/notSaved',
      tripId: 'unsaved',
      kind: 'notSaved',
      fireAt: min(5),
      title: 'Trip not started',
      body: 'No alerts are set for Gym. Open Leave Time to try again.',
      urgency: 'timeSensitive',
      hasOnMyWayButton: false,
    },
  ]);
});

test("a failed edit is told beside the trip's own alerts", () => {
  const failedSave = { destinationName: 'Gym', isEdit: true, at: min(5) };
  expect(wordsOf(wantedFor({}, { failedSave })[2])).toBe(
    'Change not saved: Your trip and its alerts are as they were. Open Leave Time to try again.',
  );
});
