import {
  isGoodOrigin,
  isJump,
  isOutOfOrder,
  isPossibleFix,
  isRecent,
  metresMoved,
  servesAsOrigin,
} from '../fixes';
import { metresBetween } from '../geo';
import { proximityAt, withVisit } from '../proximity';
import { isParked, secondsMoving, staysWith } from '../stays';
import { bestOrigin } from '../tracking';
import { fixAt, min, point, runningWith, stayFrom, tripWith } from './samples';

test.each([
  ['London to Paris', [51.5074, -0.1278], [48.8566, 2.3522], 344],
  ['across the date line', [60, 179.5], [60, -179.5], 56],
  ['pole to pole', [90, 0], [-90, 0], 20015],
])('the distance %s', (_, from, to, km) => {
  const [a, b] = [from, to].map(([lat, lng]) => ({ lat, lng }));
  expect(Math.round(metresBetween(a, b) / 1000)).toBe(km);
});

test.each([
  [{ lat: -90, lng: 180, accuracyM: 0 }, true],
  [{ lat: 90.1 }, false],
  [{ lng: -180.1 }, false],
  [{ accuracyM: -1 }, false],
  [{ accuracyM: Infinity }, false],
  [{ at: NaN }, false],
])('a fix with %j is possible: %s', (changes, isPossible) => {
  expect(isPossibleFix({ ...fixAt(0, 0), ...changes })).toBe(isPossible);
});

test.each([
  [1, true, true],
  [1.01, true, false],
  [-1.01, true, false],
  [20, false, true],
  [20.01, false, false],
])(
  'a fix %d minutes old, with Precise Location %s, is an origin: %s',
  (age, isPrecise, serves) => {
    expect(servesAsOrigin(fixAt(30 - age, 0), isPrecise, min(30))).toBe(serves);
  },
);

test('a fix is recent for under 5 minutes', () => {
  expect([4.99, 5].map(now => isRecent(fixAt(0, 0), min(now)))).toEqual([
    true,
    false,
  ]);
});

test.each([
  [100, true, true],
  [101, true, false],
  [5000, false, true],
])(
  'a fix accurate to %d m, with Precise Location %s, needs no better: %s',
  (accuracyM, isPrecise, isGood) => {
    expect(isGoodOrigin(fixAt(0, 0, accuracyM), isPrecise)).toBe(isGood);
  },
);

test.each([
  [null, 10, false],
  [9, 10, false],
  [9.5, 9.5, true],
  [9.5, 9.2, false],
])(
  'after a fix from minute %s, one from minute 9 arriving at %d is out of order: %s',
  (previous, now, isLate) => {
    expect(
      isOutOfOrder(previous && fixAt(previous, 0), fixAt(9, 0), min(now)),
    ).toBe(isLate);
  },
);

test("a move smaller than the fix's accuracy is no move", () => {
  expect(metresMoved(point(0), fixAt(0, 400, 401))).toBe(0);
  expect(metresMoved(point(0), fixAt(0, 400, 399))).toBeCloseTo(400);
  const from = fix =>
    bestOrigin(runningWith({ originName: 'Home' }, { fix }).tracking);
  expect(from(null).name).toBe('Home');
  expect(from(fixAt(0, 20400, 401)).name).toBe('Home');
  expect(from(fixAt(0, 20400))).toEqual(point(20400));
});

test.each([
  [2, 4199, false],
  [2, 4201, true],
  [1, 0, false],
])(
  'from minute 1 to %d, a move of %d m is a jump: %s',
  (minute, northM, jumped) => {
    expect(isJump(fixAt(1, 0), fixAt(minute, northM))).toBe(jumped);
  },
);

test.each([
  ['away', 149, 100, 'there'],
  ['away', 149, 101, 'away'],
  ['away', 151, 10, 'near'],
  ['away', 499, 10, 'near'],
  ['away', 501, 10, 'away'],
  ['near', 155, 10, 'near'],
  ['near', 509, 10, 'near'],
  ['near', 511, 10, 'away'],
  ['there', 159, 10, 'there'],
  ['there', 161, 10, 'near'],
  ['there', 900, 800, 'there'],
])(
  'from %s, a fix %d m off and accurate to %d m is %s',
  (proximity, northM, accuracyM, after) => {
    expect(
      proximityAt(tripWith({ proximity }), fixAt(0, northM, accuracyM)),
    ).toBe(after);
  },
);

test.each([
  [[false, false], 299, [false, false]],
  [[false, false], 301, [true, false]],
  [[true, false], 999, [true, false]],
  [[true, false], 1001, [true, true]],
  [[true, true], 0, [true, true]],
])(
  'having been away and far %j, a fix %d m off makes it %j',
  (before, northM, after) => {
    const trip = tripWith({ hasBeenAway: before[0], hasBeenFar: before[1] });
    const visited = withVisit(trip, fixAt(0, northM));
    expect([visited.hasBeenAway, visited.hasBeenFar]).toEqual(after);
    expect(visited === trip).toBe(String(before) === String(after));
  },
);

describe('stays', () => {
  const SINCE_1 = stayFrom(1, 20);
  const BOTH = [SINCE_1, SINCE_1];
  const NONE = [null, null];
  const begun = isTimed => [stayFrom(8, 20, isTimed), stayFrom(8, 20, isTimed)];

  test.each([
    [
      'begin, timed, when the phone is seen to come',
      NONE,
      fixAt(2, 900),
      fixAt(8, 20),
      'there',
      begun(true),
    ],
    [
      'begin untimed with no fix before',
      NONE,
      null,
      fixAt(8, 20),
      'there',
      begun(false),
    ],
    [
      'begin anew, untimed, after 6 minutes unseen',
      BOTH,
      fixAt(1.99, 20),
      fixAt(8, 20),
      'there',
      begun(false),
    ],
    [
      'begin untimed after a vague fix that may have been there',
      NONE,
      fixAt(7, 400, 800),
      fixAt(8, 20),
      'there',
      begun(false),
    ],
    [
      'begin timed after a vague fix that was elsewhere',
      NONE,
      fixAt(7, 900, 800),
      fixAt(8, 20),
      'there',
      begun(true),
    ],
    [
      'begin timed after a good fix on the spot',
      NONE,
      fixAt(7, 20),
      fixAt(8, 20),
      'there',
      begun(true),
    ],
    [
      'begin on a jump into the circle',
      NONE,
      fixAt(7.9, 9000),
      fixAt(8, 20),
      'there',
      begun(true),
    ],
    [
      'do not begin on a vague fix',
      NONE,
      fixAt(7, 900),
      fixAt(8, 900, 200),
      'away',
      NONE,
    ],
    [
      'go on through a vague fix',
      BOTH,
      fixAt(7, 20),
      fixAt(8, 400, 800),
      'there',
      BOTH,
    ],
    [
      'go on through a wild fix',
      BOTH,
      fixAt(7.9, 20),
      fixAt(8, 9000),
      'away',
      BOTH,
    ],
    [
      'go on through 49 m of wander',
      BOTH,
      fixAt(7, 20),
      fixAt(8, 69),
      'there',
      BOTH,
    ],
    [
      'stand anew after 51 m',
      BOTH,
      fixAt(7, 20),
      fixAt(8, 71),
      'there',
      [SINCE_1, stayFrom(8, 71)],
    ],
    [
      'end on leaving the circle',
      BOTH,
      fixAt(7, 20),
      fixAt(8, 300),
      'near',
      [null, stayFrom(8, 300)],
    ],
  ])('%s', (_, [inside, standing], previous, fix, proximity, after) => {
    expect(staysWith({ inside, standing }, previous, fix, proximity)).toEqual({
      inside: after[0],
      standing: after[1],
    });
  });

  test.each([
    [SINCE_1, stayFrom(4, 90), 180],
    [SINCE_1, stayFrom(4.01, 90), 0],
    [SINCE_1, stayFrom(0, 90), 0],
    [null, SINCE_1, 0],
    [SINCE_1, null, 0],
  ])('time on the move, case %#', (from, to, seconds) => {
    expect(secondsMoving(from, to)).toBe(seconds);
  });

  test.each([
    [SINCE_1, 4, true],
    [SINCE_1, 3.99, false],
    [null, 4, false],
  ])('parked, case %#', (standing, now, parked) => {
    expect(isParked({ standing }, min(now))).toBe(parked);
  });
});
