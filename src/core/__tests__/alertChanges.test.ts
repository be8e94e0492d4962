import { alertChanges, withCancelled, withScheduled } from '../alerts/changes';
import { alarmId } from '../alerts/ids';
import { min, runningWith, stateWith, TRIP_ID } from './samples';

const NO_CHANGES = { schedule: [], replaced: [], cancel: [], cancelAll: [] };

const record = (minute, kind = 'leave') => ({
  id: `${TRIP_ID}/${kind}`,
  tripId: TRIP_ID,
  kind,
  fireAt: min(minute),
});
const notification = (minute, kind) => ({
  ...record(minute, kind),
  body: 'Go',
  urgency: 'timeSensitive',
});
const alarm = (minute, kind = 'leave') => ({
  ...record(minute, kind),
  id: alarmId(TRIP_ID, kind, min(minute)),
  urgency: 'alarm',
});
const pending = (minute, changes) => ({
  ...notification(minute),
  isPending: true,
  ...changes,
});
const showing = minute => pending(minute, { isPending: false });
const byId = ({ id }) => ({ id, isPending: true });

const changesFor = (wanted, listed, now, stateChanges = {}) =>
  alertChanges(
    stateWith(runningWith(), stateChanges),
    wanted,
    listed,
    min(now),
  );

test.each([
  ['missing', 10, [], [], true],
  ['pending as wanted', 10, [pending(60)], [], false],
  ['pending for another time', 10, [pending(58)], [], true],
  ['pending with other words', 10, [pending(60, { body: 'Old' })], [], true],
  ['due, with other words', 60, [pending(60, { body: 'Old' })], [], false],
  [
    'showing from before, and pending',
    10,
    [showing(5), pending(60)],
    [],
    false,
  ],
  ['accepted once, but gone', 10, [], [record(60)], true],
  ['due, and never set', 70, [], [], true],
  ['due, and showing', 60, [showing(60)], [], false],
  ['due, rung and swiped away', 70, [], [record(60)], false],
  ['due, and rung at a later time', 70, [], [record(65)], false],
  [
    'due, and rung only at an earlier time',
    70,
    [showing(40)],
    [record(40)],
    true,
  ],
  ['due, and only another has rung', 70, [], [record(65, 'ready')], true],
])(
  'whether a notification for minute 60 is scheduled when %s',
  (_, now, listed, alerts, isScheduled) => {
    const wanted = [notification(60)];
    expect(changesFor(wanted, listed, now, { alerts })).toEqual({
      ...NO_CHANGES,
      schedule: isScheduled ? wanted : [],
    });
  },
);

test.each([
  ['missing', 10, [], [], true],
  ['listed', 10, [byId(alarm(60))], [], false],
  ['a minute overdue', 61, [], [], true],
  ['more overdue', 61.01, [], [], false],
  ['rung and stopped', 60.5, [], [alarm(60)], false],
])(
  'whether an alarm for minute 60 is scheduled when %s',
  (_, now, listed, alerts, isScheduled) => {
    const wanted = [alarm(60)];
    expect(changesFor(wanted, listed, now, { alerts }).schedule).toEqual(
      isScheduled ? wanted : [],
    );
  },
);

test('an alarm that moves is replaced, and one no longer wanted is cancelled', () => {
  const wanted = [notification(5, 'reminder'), alarm(55)];
  const listed = [alarm(60), alarm(50, 'ready')].map(byId);
  expect(changesFor(wanted, listed, 1)).toEqual({
    schedule: wanted,
    replaced: [listed[0].id],
    cancel: [listed[1].id],
    cancelAll: [],
  });
});

test('of two wanted alerts, the pending one is left alone', () => {
  const wanted = [notification(60), notification(60, 'ready')];
  expect(changesFor(wanted, [pending(60)], 1)).toEqual({
    ...NO_CHANGES,
    schedule: [wanted[1]],
  });
});

test.each([
  [
    "the running trip's",
    [`${TRIP_ID}/ready`],
    {},
    { cancel: [`${TRIP_ID}/ready`] },
  ],
  [
    "an ended trip's",
    ['old/ready', 'old/leave'],
    { history: [{ id: 'other' }, { id: 'old' }] },
    { cancelAll: ['old'] },
  ],
  [
    "a failed save's",
    ['unsaved/notSaved'],
    {},
    { cancel: ['unsaved/notSaved'] },
  ],
  ["a lost trip's", ['lost/leave'], {}, {}],
  ["a lost trip's, with none running", ['lost/leave'], { running: null }, {}],
  [
    "a lost trip's, after a save",
    ['lost/leave'],
    { hasSavedTrip: true },
    { cancel: ['lost/leave'] },
  ],
])('what becomes of unwanted alerts: %s', (_, ids, stateChanges, changes) => {
  const listed = ids.map(id => byId({ id }));
  expect(changesFor([], listed, 1, stateChanges)).toEqual({
    ...NO_CHANGES,
    ...changes,
  });
});

test('the record holds one time for each alert, and forgets only those that never rang', () => {
  const accepted = [record(50, 'ready'), record(60)];
  const { id } = accepted[1];
  expect(withScheduled(accepted, notification(55))).toEqual([
    accepted[0],
    record(55),
  ]);
  expect(withCancelled(accepted, id, min(10))).toEqual([accepted[0]]);
  expect(withCancelled(accepted, id, min(60))).toEqual(accepted);
});
