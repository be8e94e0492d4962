import { nextRecalculationAt } from '../cadence';
import {
  nextWakeAt,
  recalculationDueAt,
  shouldRelaunchOnMove,
  watchAccuracy,
} from '../schedule';
import {
  alertTimes,
  allowed,
  fixAt,
  min,
  noticedAt,
  runningWith,
  stateWith,
  stayFrom,
  tappedAt,
} from './samples';

const THERE = { proximity: 'there', leaveAt: min(200) };
const inside = since => ({
  stays: { inside: stayFrom(since, 20), standing: null },
});
const access = location => location && allowed({ location });

test.each([
  ['at once, the first time', null, {}, {}, -Infinity],
  ['never while one is running', 10, {}, { isRecalculating: true }, Infinity],
  ['after 5 minutes', 10, {}, {}, 15],
  ['as the last 20 minutes begin', 37, {}, {}, 40],
  ['after 2 minutes in them', 41, {}, {}, 43],
  ['up to the leave time', 58, {}, {}, 60],
  ['after 5 minutes from then on', 58.5, {}, {}, 63.5],
  ['after 30 s on a trigger', 10, {}, { isTriggered: true }, 10.5],
  ['after 30 s on a move of 301 m', 10, {}, { fix: fixAt(10, 20301) }, 10.5],
  ['no sooner for 299 m', 10, {}, { fix: fixAt(10, 20299) }, 15],
  ['for a reminder', 60, { state: 'leave' }, {}, 63],
  ['not twice for one reminder', 63, { state: 'leave' }, {}, 68],
  ['for an arrival', 80, THERE, inside(80), 82],
  ['for an arrival, 30 s after the last', 81.9, THERE, inside(80), 82.4],
  ['on the way, after 5 minutes', 55, tappedAt(55), {}, 60],
  ['on the way, at the ETA', 82, tappedAt(55), {}, 85],
  ['on the way, a minute after an ETA of now', 85, tappedAt(55), {}, 86],
  ['on the way, after 5 minutes with the ETA gone', 86, tappedAt(55), {}, 91],
])('the next recalculation is %s', (_, last, trip, tracking, next) => {
  const running = runningWith(trip, { lastAttemptAt: min(last), ...tracking });
  expect(nextRecalculationAt(running, min(last ?? 0))).toBe(min(next));
});

test.each([
  ['always', false, 'near', true],
  ['whileInUse', true, 'near', false],
  ['whileInUse', false, null, false],
  ['denied', true, null, false],
  [null, false, null, true],
])(
  'with location %s and the app open (%s), the watch is %s',
  (location, isForeground, accuracy, relaunches) => {
    const state = stateWith(runningWith(), {
      permissionStatus: access(location),
      isForeground,
    });
    expect(watchAccuracy(state, 0)).toBe(accuracy);
    expect(recalculationDueAt(state, 0)).toBe(accuracy ? min(5) : Infinity);
    expect(shouldRelaunchOnMove(state)).toBe(relaunches);
  },
);

test.each([
  [{ deadline: min(161) }, 'coarse'],
  [tappedAt(0), 'exact'],
])('the watch for %j is %s', (changes, accuracy) => {
  expect(watchAccuracy(stateWith(runningWith(changes)), 0)).toBe(accuracy);
});

test('with no trip nothing runs', () => {
  const state = stateWith(null);
  expect([
    watchAccuracy(state, 0),
    shouldRelaunchOnMove(state),
    nextWakeAt(state, 0),
  ]).toEqual([null, false, Infinity]);
});

test('the app wakes for a recalculation', () => {
  expect(nextWakeAt(stateWith(runningWith()), 0)).toBe(min(5));
});

const TOMORROW = {
  deadline: min(1000),
  leaveAt: min(960),
  ...alertTimes(950, 960),
};

test.each([
  ['get ready', {}, 0, 50],
  ['leave', {}, 50, 60],
  ['a reminder', { state: 'leave' }, 60, 63],
  ['the expiry', { state: 'leave' }, 70, 160],
  ['live traffic', TOMORROW, 0, 840],
  ["the activity's end", { ...TOMORROW, activityStartedAt: min(1) }, 1, 480],
  ['a stall', noticedAt(52), 52, 55],
  ['an arrival', { proximity: 'there' }, 61, 75],
])('with no recalculations, the app wakes for %s', (_, changes, now, wake) => {
  const state = stateWith(runningWith(changes, inside(10)), {
    permissionStatus: access('denied'),
  });
  expect(nextWakeAt(state, min(now))).toBe(min(wake));
});
