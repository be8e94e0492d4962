import {
  trafficQuestionOf,
  withoutWildFix,
  withTrafficReport,
} from '../recalculation';
import {
  alertTimes,
  drive,
  fixAt,
  min,
  noticedAt,
  point,
  questionWith,
  runningWith,
  tappedAt,
  trailTo,
  tripWith,
} from './samples';

/** Null minutes is no signal. */
function recalculated(running, now, minutes, northM = 20000) {
  const report =
    minutes === null
      ? { answers: {}, failure: 'offline' }
      : { answers: { live: minutes * 60, expected: 0 }, failure: null };
  const question = questionWith({
    origin: point(northM),
    isOnTheWay: running.trip.state === 'onMyWay',
  });
  return withTrafficReport(running, question, report, min(now));
}

test.each([
  [{}, fixAt(10, 9000), { origin: point(9000) }],
  [{}, fixAt(8, 9000), { origin: point(9000), isOriginGuessed: true }],
  [tappedAt(5), null, { isOriginGuessed: true, isOnTheWay: true }],
])('the question at minute 10, case %#', (changes, fix, question) => {
  expect(
    trafficQuestionOf(runningWith(changes, { fix }), true, min(10)),
  ).toMatchObject(questionWith(question));
});

test('an answer moves the times and the alerts, and ends the attempt', () => {
  const running = runningWith(
    {},
    { isRecalculating: true, failure: 'offline', movingSec: 90 },
  );
  expect(recalculated(running, 10, 32, 21000)).toMatchObject({
    trip: {
      readyAt: min(48),
      leaveAt: min(58),
      ...alertTimes(48, 58),
      leaveShiftMin: -2,
    },
    tracking: {
      askedFrom: point(21000),
      isRecalculating: false,
      isTriggered: false,
      failure: null,
      movingSec: 0,
      progressAt: 0,
    },
  });
});

test('an answer that moves nothing keeps the latest shift, and a waiting trigger', () => {
  const running = runningWith({ leaveShiftMin: 4 }, { isTriggered: true });
  expect(recalculated(running, 10, 30)).toMatchObject({
    trip: { leaveShiftMin: 4 },
    tracking: { isTriggered: true },
  });
});

test.each([
  ['a failure', null, { failure: 'offline', isTriggered: false }],
  ['a faster surprise', 5, { failure: null, isTriggered: true }],
])('%s leaves the trip as it is', (_, minutes, tracking) => {
  const running = runningWith();
  const after = recalculated(running, 10, minutes);
  expect(after.trip).toBe(running.trip);
  expect(after.tracking).toMatchObject(tracking);
});

test('a failure after a move is estimated, with the time that the move took', () => {
  const { trip } = recalculated(
    runningWith({}, { movingSec: 1800 }),
    10,
    null,
    40000,
  );
  expect(trip).toMatchObject({
    driveSource: 'estimate',
    leaveAlertAt: min(30),
  });
});

test.each([
  [33, 58],
  [40, 58.75],
])('a drive of %d minutes, at minute 58, rings at %d', (minutes, alert) => {
  const { trip } = recalculated(
    runningWith({ state: 'getReady' }),
    58,
    minutes,
  );
  expect(trip.leaveAlertAt).toBe(min(alert));
});

test.each([
  [19701, ['leave']],
  [19699, []],
])(
  'an alert armed again from %d m uses up the repeats %j',
  (northM, repeated) => {
    const running = runningWith({ state: 'leave', ...alertTimes(45, 55) });
    expect(recalculated(running, 56, 30, northM).trip).toMatchObject(
      alertTimes(45, 60, repeated),
    );
  },
);

test('of an answer asked for before setting off, only live traffic counts', () => {
  const report = { answers: { live: 1860, expected: 1980 }, failure: null };
  const { trip } = withTrafficReport(
    runningWith(tappedAt(55)),
    questionWith(),
    report,
    min(55),
  );
  expect(trip.etaAt).toBe(min(86));
});

test('on the way, an answer renews the ETA and the progress, and the leave alert recedes', () => {
  expect(recalculated(runningWith(noticedAt(52)), 55, 28, 18000)).toMatchObject(
    {
      trip: { etaAt: min(83), leaveAlertAt: min(65) },
      tracking: { progressAt: min(55), isTriggered: false },
    },
  );
});

test.each([
  [
    'a car whose drive shrinks',
    'getReady',
    29,
    [20000, 20150, 20300],
    null,
    'onMyWay',
  ],
  [
    'a car whose drive grows',
    'getReady',
    31,
    [20000, 20150, 20300],
    null,
    'getReady',
  ],
  ['a car in green', 'relax', 29, [20000, 20150, 20300], null, 'relax'],
  ['a phone that is not driving', 'getReady', 29, [20300], null, 'getReady'],
  [
    'a car whose drive only recovers from a surprise',
    'getReady',
    29,
    [20000, 20150, 20300],
    { before: drive(26), result: drive(30) },
    'getReady',
  ],
])('setting off, for %s', (_, state, minutes, northMs, surprise, after) => {
  const running = runningWith(
    { state },
    { trail: trailTo(55, ...northMs), surprise },
  );
  expect(recalculated(running, 55, minutes, 20300).trip.state).toBe(after);
});

describe('a surprise that came of a move', () => {
  const surprised = (fix, before = drive(30)) =>
    runningWith(
      { ...drive(60, 40000), ...alertTimes(40.75, 40.75), leaveShiftMin: -30 },
      { fix, surprise: { before, result: drive(60, 40000), at: min(40) } },
    );

  test('is taken back by a fix at the old place', () => {
    expect(
      withoutWildFix(surprised(fixAt(40.1, 20000)), min(40.1)),
    ).toMatchObject({ trip: tripWith(), tracking: { surprise: null } });
  });

  test('rings nothing sooner by being taken back', () => {
    const running = surprised(fixAt(40.1, 20000), drive(55));
    expect(withoutWildFix(running, min(40.1)).trip.leaveAlertAt).toBe(
      min(40.75),
    );
  });

  test.each([fixAt(40.1, 40000), null])('stands otherwise, case %#', fix => {
    const running = surprised(fix);
    expect(withoutWildFix(running, min(40.1))).toBe(running);
  });
});
