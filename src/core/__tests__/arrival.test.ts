import {
  arrivalDueAt,
  arrivedAt,
  hasArrived,
  mayBeWildArrival,
} from '../arrival';
import {
  fixAt,
  min,
  noticedAt,
  runningWith,
  stayFrom,
  tappedAt,
} from './samples';

const NEVER_LEFT = { hasBeenAway: false, hasBeenFar: false };

function there(since, changes, fix = null, isTimed = true) {
  const stays = {
    inside: stayFrom(since, 20, isTimed),
    standing: stayFrom(since + 1, 90),
  };
  return runningWith({ proximity: 'there', ...changes }, { stays, fix });
}

function standing(since, changes) {
  const stays = { inside: null, standing: stayFrom(since, 400) };
  return runningWith({ proximity: 'near', ...changes }, { stays });
}

const elsewhere = stay =>
  runningWith({}, { fix: fixAt(82, 9000), stays: { standing: stay } });

test.each([
  [
    'standing near since before the tap, at the deadline',
    standing(54, tappedAt(55)),
    100,
  ],
  ['on the way, in the circle', there(80, tappedAt(55)), 80],
  ['in a phase, after 2 minutes in the circle', there(80), 82],
  ['there early, 15 minutes before the car is due', there(10), 75],
  ['never having left, at the deadline', there(0, NEVER_LEFT), 100],
  ['on the way, after 3 minutes parked near', standing(80, tappedAt(55)), 83],
  [
    'not while the leave alert is owed',
    standing(80, { ...noticedAt(55), leaveAlertAt: min(92) }),
    Infinity,
  ],
  [
    'not for someone who was never far',
    standing(80, { ...tappedAt(55), hasBeenFar: false }),
    Infinity,
  ],
  ['in a phase and parked near, at the deadline', standing(80), 100],
  ['or 3 minutes after parking late', standing(99), 102],
  ['not by standing far away', standing(80, { proximity: 'away' }), Infinity],
  ['not with no stay', runningWith({ proximity: 'there' }), Infinity],
])('arrival falls due: %s', (_, running, minute) => {
  expect(arrivalDueAt(running, min(81))).toBe(min(minute));
});

test.each([
  ['when due, on a fresh fix', there(80, {}, fixAt(81, 20)), 82, true],
  ['not before', there(80, {}, fixAt(81, 20)), 81.99, false],
  ['not with no fix', there(80), 82, false],
  ['not on an old fix', there(80, {}, fixAt(80.9, 20)), 82, false],
  ['not on a vague fix', there(80, {}, fixAt(82, 20, 101)), 82, false],
  [
    'never having left, on a fix under 5 minutes old',
    there(0, NEVER_LEFT, fixAt(95.1, 20)),
    100,
    true,
  ],
  [
    'never having left, not on an older one',
    there(0, NEVER_LEFT, fixAt(95, 20)),
    100,
    false,
  ],
])('the trip arrives: %s', (_, running, now, arrives) => {
  expect(hasArrived(running, min(now))).toBe(arrives);
});

test.each([
  ['the start of the stay', there(80, {}, fixAt(82, 20)), 82, 80],
  [
    'the same after a short hop',
    there(80, { ...tappedAt(79), ...NEVER_LEFT }, fixAt(82, 20)),
    82,
    80,
  ],
  [
    'unknown if nobody saw it begin',
    there(80, {}, fixAt(82, 20), false),
    82,
    null,
  ],
  ["the user's word, far away", elsewhere(stayFrom(80, 9000)), 82, 82],
  [
    'unknown if nobody saw them stop there',
    elsewhere(stayFrom(80, 9000, false)),
    82,
    null,
  ],
  ['unknown with only vague fixes', elsewhere(null), 82, null],
  ['unknown with no fix', there(80), 82, null],
  ['unknown with an old fix', there(70, {}, fixAt(71, 20)), 82, null],
  [
    'the deadline, never having left',
    there(100, NEVER_LEFT, fixAt(101, 20), false),
    101,
    100,
  ],
  [
    'now, for one who says so before it',
    there(0, NEVER_LEFT, fixAt(90, 20)),
    90,
    90,
  ],
  [
    'unknown if first seen there after it',
    there(101, NEVER_LEFT, fixAt(101, 20)),
    101,
    null,
  ],
])('the time of arrival is %s', (_, running, now, minute) => {
  expect(arrivedAt(running, min(now))).toBe(min(minute));
});

test.each([
  ['a jump with the alert owed', noticedAt(52), 9000, 54.9, true],
  ['a jump after a tap', tappedAt(52), 9000, 54.9, false],
  ['the fix after a jump', noticedAt(52), 20, 54.9, false],
  [
    'a position that had merely not been renewed',
    noticedAt(52),
    9000,
    52.5,
    false,
  ],
])(
  'whether an arrival may be wild, on %s',
  (_, changes, lastM, since, isWild) => {
    const tracking = {
      fix: fixAt(54.9, lastM),
      stays: { standing: stayFrom(since, 9000) },
    };
    expect(
      mayBeWildArrival(runningWith(changes, tracking), fixAt(55, 20), min(55)),
    ).toBe(isWild);
  },
);
