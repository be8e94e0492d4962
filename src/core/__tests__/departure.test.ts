import {
  isAboutToLeave,
  isClosingIn,
  isDriving,
  isFurtherAlong,
  stallsAt,
  trailWith,
} from '../departure';
import { withFix } from '../movement';
import {
  drive,
  fixAt,
  min,
  noticedAt,
  runningWith,
  stayFrom,
  tappedAt,
  trailTo,
  tripWith,
} from './samples';

test.each([
  ['begins', [], fixAt(9, 0), [9]],
  ['takes a fix 10 s on', [9], fixAt(9 + 1 / 6, 0), [9, 9 + 1 / 6]],
  ['skips a sooner one', [9], fixAt(9.16, 0), [9]],
  ['skips a vague one', [8], fixAt(9, 0, 101), [8]],
  [
    'lets a fix overrule the one just before',
    [7, 8, 9],
    fixAt(9.02, 5000),
    [7, 8, 9.02],
  ],
  [
    'forgets what is over 2 minutes old',
    [6.9, 7, 7.5, 8, 8.5],
    fixAt(9, 0),
    [7, 7.5, 8, 8.5, 9],
  ],
  ['keeps three legs however old', [1, 2, 3, 4], fixAt(9, 0), [2, 3, 4, 9]],
])('the trail %s', (_, minutes, fix, after) => {
  const trail = minutes.map(minute => fixAt(minute, 0));
  expect(trailWith(trail, fix).map(({ at }) => at)).toEqual(after.map(min));
});

test.each([
  ['201 m nearer in two legs', [9000, 8900, 8799], true, true],
  ['199 m nearer', [9000, 8900, 8801], false, false],
  ['one leg', [9000, 9000, 8700], false, false],
  ['a car that has stopped again', [9000, 8800, 8600, 8600], false, false],
  [
    'just over walking pace',
    [9000, 8974, 8948, 8922, 8896, 8870, 8844, 8818, 8792],
    true,
    true,
  ],
  [
    'a walk',
    [9000, 8976, 8952, 8928, 8904, 8880, 8856, 8832, 8808, 8784],
    false,
    false,
  ],
  ['jumps', [9000, 7000, 5000], false, false],
  ['driving away', [9000, 9200, 9400], false, true],
  ['no fixes', [], false, false],
])('%s: closing in, and driving', (_, northMs, closing, driving) => {
  const trail = trailTo(55, ...northMs);
  expect([isClosingIn(tripWith(), trail), isDriving(trail)]).toEqual([
    closing,
    driving,
  ]);
});

test.each([
  ['getReady', 45, true],
  ['getReady', 44.99, false],
  ['leave', 70, true],
  ['relax', 49, false],
  ['onMyWay', 70, false],
])('in %s at minute %d, driving may be setting off: %s', (state, now, may) => {
  expect(isAboutToLeave(tripWith({ state }), min(now))).toBe(may);
});

test.each([
  [29, 20201, true],
  [29, 20199, false],
  [30, 20201, false],
])(
  'a drive of %d minutes from %d m is further along: %s',
  (minutes, northM, isFurther) => {
    expect(isFurtherAlong(drive(30), drive(minutes, northM))).toBe(isFurther);
  },
);

test.each([
  [noticedAt(52), 54, 57],
  [noticedAt(52), 40, 55],
  [{ ...noticedAt(52), leaveAlertAt: min(51) }, 54, Infinity],
  [tappedAt(52), 54, Infinity],
  [{}, 54, Infinity],
])(
  '%j, with progress at minute %d, stalls at %d',
  (changes, progress, stall) => {
    expect(
      stallsAt(runningWith(changes, { progressAt: min(progress) }), min(54)),
    ).toBe(min(stall));
  },
);

describe('a fix', () => {
  const after = (running, fix, now = 61) =>
    withFix(running, fix, true, min(now));

  test('that says nothing new leaves the trip as it is', () => {
    const running = runningWith({}, { fix: fixAt(60, 20000) });
    const { trip, tracking } = after(running, fixAt(61, 20000));
    expect(trip).toBe(running.trip);
    expect(tracking).toMatchObject({
      fix: fixAt(61, 20000),
      isTriggered: false,
    });
  });

  test.each([
    [61, true, true],
    [57, true, false],
    [56, false, false],
  ])(
    'from minute %d, after none, is kept (%s) and is a trigger (%s)',
    (minute, isKept, isTriggered) => {
      const { tracking } = after(
        runningWith({}, { failure: 'noPosition' }),
        fixAt(minute, 20000),
      );
      expect([tracking.fix !== null, tracking.isTriggered]).toEqual([
        isKept,
        isTriggered,
      ]);
    },
  );

  test.each([
    [60, true],
    [60.99, false],
  ])('bears out one from 900 m off at minute %d: %s', (minute, hasBeenAway) => {
    const running = runningWith(
      { hasBeenAway: false },
      { fix: fixAt(minute, 900) },
    );
    expect(after(running, fixAt(61, 20)).trip).toMatchObject({
      hasBeenAway,
      proximity: 'there',
    });
  });

  test.each([
    [19940, 61, 65],
    [20060, 0, 65],
    [19990, 0, 5],
  ])(
    'at %d m puts the last progress at minute %d, with %d s on the move',
    (northM, progress, movingSec) => {
      const running = runningWith(
        {},
        {
          fix: fixAt(60, 20000),
          stays: { inside: null, standing: stayFrom(60, 20000) },
          movingSec: 5,
        },
      );
      expect(after(running, fixAt(61, northM)).tracking).toMatchObject({
        progressAt: min(progress),
        movingSec,
      });
    },
  );

  test.each([
    [noticedAt(52), 0],
    [{}, 61],
  ])(
    'back at the old spot, with %j, puts the last progress at minute %d',
    (changes, progress) => {
      const wandered = after(runningWith(changes), fixAt(60, 20070), 60);
      expect(after(wandered, fixAt(61, 20001)).tracking.progressAt).toBe(
        min(progress),
      );
    },
  );

  const PULLED_AWAY = { wasParked: true, failure: 'offline' };

  test.each([
    ['closing in', 'leave', [20000, 19850, 19700], {}, 'onMyWay', true],
    [
      'closing in, in green',
      'relax',
      [20000, 19850, 19700],
      {},
      'relax',
      false,
    ],
    ['driving away', 'leave', [20000, 20100, 20201], {}, 'leave', true],
    [
      'driving away, just asked about',
      'leave',
      [19900, 20050, 20199],
      {},
      'leave',
      false,
    ],
    [
      'standing elsewhere',
      'leave',
      [20250, 20250, 20250],
      PULLED_AWAY,
      'leave',
      false,
    ],
    [
      'pulling away with no signal',
      'leave',
      [20000, 20150, 20300],
      PULLED_AWAY,
      'onMyWay',
      true,
    ],
    [
      'the same before the alert',
      'getReady',
      [20000, 20150, 20300],
      PULLED_AWAY,
      'getReady',
      true,
    ],
    [
      'the same with a signal',
      'leave',
      [20000, 20150, 20300],
      { wasParked: true },
      'leave',
      true,
    ],
    [
      'the same, never parked',
      'leave',
      [20000, 20150, 20300],
      { failure: 'offline' },
      'leave',
      true,
    ],
  ])('that shows %s', (_, state, northMs, changes, stateAfter, isTriggered) => {
    const [first, second, fix] = trailTo(61, ...northMs);
    const moved = after(
      runningWith({ state }, { trail: [first, second], ...changes }),
      fix,
    );
    expect([moved.trip.state, moved.tracking.isTriggered]).toEqual([
      stateAfter,
      isTriggered,
    ]);
  });

  test('that adds nothing to an old trail notices nothing', () => {
    const running = runningWith(
      { state: 'leave' },
      { trail: trailTo(40, 20000, 19850, 19700) },
    );
    expect(after(running, fixAt(61, 19700, 900)).trip.state).toBe('leave');
  });
});
