import { estimateDrive } from '../estimate';
import { driveMinutes, leaveTimes, minutesPast } from '../leaveTime';
import {
  isPossibleDrive,
  isTrafficStale,
  needsLiveTraffic,
  trafficResult,
  trafficToAsk,
} from '../traffic';
import { drive, min, point, questionWith } from './samples';

/** With the usual drive, leaving is just over 2 hours after minute 0. */
const FAR_OFF = { deadline: min(160.01) };
const ESTIMATE = estimateDrive(questionWith({ origin: point(40000) }));

test('leave is the deadline less the drive and the buffer, and get ready the warning before', () => {
  const goal = { deadline: min(100), bufferMin: 7, warningMin: 12 };
  expect(leaveTimes(goal, 1830)).toEqual({
    leaveAt: min(62.5),
    readyAt: min(50.5),
  });
  expect(driveMinutes(1801)).toBe(31);
  expect([59, 61.99].map(now => minutesPast(min(60), min(now)))).toEqual([
    0, 1,
  ]);
});

test('a drive is possible from zero to 30 days', () => {
  expect([-1, 0, 2592000, 2592001, NaN].map(isPossibleDrive)).toEqual([
    false,
    true,
    true,
    false,
    false,
  ]);
});

test.each([
  [FAR_OFF, 0, ['expected']],
  [{ deadline: min(160) }, 0, ['live', 'expected']],
  [{ ...FAR_OFF, known: null }, 0, ['live', 'expected']],
  [{ isOriginGuessed: true }, 89.99, ['live', 'expected']],
  [{}, 90, ['live']],
  [{ isOnTheWay: true }, 0, ['live']],
  [{ isOnTheWay: true, isLeaveAlertOwed: true }, 0, ['live', 'expected']],
  [{ isOnTheWay: true, isOriginGuessed: true }, 0, []],
])('with %j at minute %d, Maps is asked about %j', (changes, now, kinds) => {
  expect(trafficToAsk(questionWith(changes), min(now))).toEqual(kinds);
});

test.each([
  [{ expected: 1800 }, null, false],
  [{ expected: 1860 }, null, true],
  [{}, 'noRoute', true],
  [{}, 'offline', false],
  [{}, 'timeout', false],
])(
  'after %j and the failure %s, live traffic is asked too: %s',
  (answers, failure, isAsked) => {
    expect(
      needsLiveTraffic(questionWith(FAR_OFF), { answers, failure }, 0),
    ).toBe(isAsked);
  },
);

test.each([
  [
    'the slower answer, if live',
    {},
    { live: 40, expected: 35 },
    drive(40),
    null,
  ],
  [
    'the slower answer, if expected',
    {},
    { live: 20, expected: 25 },
    drive(25, 20000, 'expected'),
    null,
  ],
  [
    'expected traffic when far off',
    FAR_OFF,
    { live: 60, expected: 25 },
    drive(25, 20000, 'expected'),
    null,
  ],
  [
    'from a guessed origin, and says so',
    { isOriginGuessed: true },
    { live: 40, expected: 35 },
    drive(40),
    'noPosition',
  ],
  ['none with no answer', {}, {}, null, 'noRoute'],
  ['half an answer that is no faster', {}, { live: 30 }, drive(30), 'partial'],
  [
    'no faster half from the same place',
    { origin: point(19701) },
    { live: 29 },
    null,
    'partial',
  ],
  [
    'nor after expected traffic',
    { known: drive(30, 20000, 'expected') },
    { live: 29 },
    null,
    'partial',
  ],
  [
    'a faster half after a move',
    { origin: point(19699) },
    { live: 29 },
    drive(29, 19699),
    'partial',
  ],
  [
    "no faster half of tonight's traffic for tomorrow",
    { ...FAR_OFF, origin: point(9000) },
    { live: 9 },
    null,
    'partial',
  ],
  [
    'any half over manual minutes',
    { known: { ...drive(30, 20000, 'manual'), trafficComputedAt: null } },
    { live: 9 },
    drive(9),
    'partial',
  ],
  [
    'no faster half after moving further off',
    { origin: point(21000) },
    { live: 29 },
    null,
    'partial',
  ],
  [
    'half an answer over an estimate',
    { known: ESTIMATE },
    { live: 30 },
    drive(30),
    'partial',
  ],
  [
    'but not under its real answer',
    { known: ESTIMATE },
    { live: 29 },
    null,
    'partial',
  ],
  [
    'any half on a first save',
    { known: null },
    { live: 9 },
    drive(9),
    'partial',
  ],
])('the drive is %s', (_, changes, minutes, expected, failure) => {
  const answers = Object.fromEntries(
    Object.entries(minutes).map(([kind, value]) => [kind, value * 60]),
  );
  expect(
    trafficResult(questionWith(changes), { answers, failure: 'noRoute' }, 0),
  ).toEqual({
    drive: expected,
    failure,
  });
});

test.each([
  [drive(30), null, 6, false],
  [{ ...drive(30), trafficComputedAt: min(5) }, null, 6, false],
  [drive(30), null, 6.01, true],
  [drive(30), 'offline', 0, true],
  [drive(30, 20000, 'estimate'), null, 0, true],
  [{ ...drive(30), trafficComputedAt: null }, null, 0, true],
])('stale, case %#', (known, failure, now, isStale) => {
  expect(isTrafficStale(known, failure, min(now))).toBe(isStale);
});

describe('an estimate', () => {
  /** Minutes after each move in turn, as [metres off, minutes on the move]. */
  function minutesAfter(moves, changes) {
    let known = drive(30);
    let estimate = null;
    for (const [northM, moving = 0] of moves) {
      estimate = estimateDrive(
        questionWith({ known, origin: point(northM), ...changes }),
        { movingSec: moving * 60, isThere: northM === 0 },
      );
      known = estimate ?? known;
    }
    return estimate && Math.round(estimate.driveSec / 6) / 10;
  }
  const ON_THE_WAY = { isOnTheWay: true };

  // 4.7 × km^0.7 is 23.6 for 10 km, 38.3 for 20, 50.8 for 30 and 62.2 for 40.
  test.each([
    ['adds the usual time for the distance', [[40000]], {}, 53.9],
    ['adds it once over several moves', [[30000], [40000]], {}, 53.9],
    ['needs a move of 300 m', [[20299]], {}, null],
    ['takes a move of 301 m', [[20301]], {}, 30.4],
    ['needs a drive to start from', [[40000]], { known: null }, null],
    ['buys no time before setting off', [[10000]], {}, null],
    [
      'returns to the real answer, and no further',
      [
        [40000, 30],
        [10000, 30],
      ],
      {},
      30,
    ],
    [
      'takes a slow way out for the way back',
      [
        [30000, 15],
        [40000, 15],
      ],
      {},
      60,
    ],
    ['up to twice the usual time', [[40000, 90]], {}, 77.8],
    [
      'of which half the way back takes off its share',
      [
        [40000, 30],
        [30000, 15],
      ],
      {},
      45.8,
    ],
    [
      'forgets time spent closer in',
      [
        [40000, 40],
        [10000, 40],
        [40000, 5],
      ],
      {},
      53.9,
    ],
    ['is zero at the destination', [[0]], {}, 0],
    ['and grows back to the real answer', [[0], [10000], [20000]], {}, 30],
    ['by way of the usual time', [[0], [10000]], {}, 15.3],
    ['shrinks on the way', [[16000]], ON_THE_WAY, 24.5],
    ['no faster than the distance does', [[1000]], ON_THE_WAY, 1.5],
    ['counts no slow way out on the way', [[40000, 40]], ON_THE_WAY, 53.9],
    ['is renewed by standing still on the way', [[20000]], ON_THE_WAY, 30],
    [
      'but not with no position',
      [[20000]],
      { ...ON_THE_WAY, isOriginGuessed: true },
      null,
    ],
  ])('%s', (_, moves, changes, minutes) => {
    expect(minutesAfter(moves, changes)).toBe(minutes);
  });

  test('is labelled, and keeps the time of the last real answer', () => {
    expect(estimateDrive(questionWith({ origin: point(40000) }))).toMatchObject(
      {
        driveSource: 'estimate',
        trafficComputedAt: 0,
      },
    );
  });
});
