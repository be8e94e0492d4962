import { driveAtSpot, mayFindSpot, servesAsSpot, spotAt } from '../returnTrip';
import { savedTrip } from '../save';
import {
  alertTimes,
  allowed,
  drive,
  fixAt,
  min,
  noticedAt,
  point,
  questionWith,
  runningWith,
  SCHOOL,
  stateWith,
  stayFrom,
  tappedAt,
  TRIP_ID,
  tripWith,
} from './samples';

const PLAN = {
  destination: SCHOOL,
  deadline: min(100),
  bufferMin: 10,
  warningMin: 10,
  hasAlarm: false,
  createdVia: 'form',
};
const QUESTION = questionWith();

function saved(now, { running = null, plan, quote, state, ...save } = {}) {
  return savedTrip(
    stateWith(running, { isForeground: true, ...state }),
    {
      id: TRIP_ID,
      plan: { ...PLAN, ...plan },
      drive: drive(30),
      quote: {
        question: QUESTION,
        fix: fixAt(now, 20000),
        failure: null,
        ...quote,
      },
      askedAt: min(now),
      isSpoken: false,
      ...save,
    },
    min(now),
  );
}

test('a new trip takes its times from the plan, and its whereabouts from the fix', () => {
  const { trip, tracking } = saved(0, {
    isSpoken: true,
    quote: { failure: 'partial' },
  });
  expect(trip).toEqual(tripWith());
  expect(tracking).toMatchObject({
    fix: fixAt(0, 20000),
    trail: [fixAt(0, 20000)],
    lastAttemptAt: 0,
    failure: 'partial',
    isSpoken: true,
    isActivityRequested: true,
  });
});

test('with no fix, it has not been anywhere', () => {
  expect(saved(0, { quote: { fix: null } }).trip).toEqual(
    tripWith({ hasBeenAway: false, hasBeenFar: false }),
  );
});

test.each([
  [true, false, null],
  [false, true, null],
  [false, false, 70],
])(
  'saved late, on screen (%s) or by voice (%s), the leave alert is at %s',
  (isForeground, isSpoken, alert) => {
    expect(saved(70, { isSpoken, state: { isForeground } }).trip).toMatchObject(
      {
        state: 'leave',
        ...alertTimes(null, alert),
      },
    );
  },
);

describe('over a running trip', () => {
  const KEPT = {
    createdVia: 'voice',
    reminderAt: min(3),
    activityStartedAt: min(1),
  };
  const SEEN = {
    fix: fixAt(9, 20),
    trail: [fixAt(9, 20)],
    stays: { inside: stayFrom(9, 20), standing: null },
  };
  const running = runningWith(
    { ...KEPT, proximity: 'there', isActivityDismissed: true },
    SEEN,
  );
  const NOWHERE_YET = {
    proximity: 'away',
    hasBeenAway: false,
    hasBeenFar: false,
  };

  test('an edit keeps what is known about the journey', () => {
    const { trip, tracking } = saved(10, { running });
    expect(trip).toEqual(
      tripWith({ ...KEPT, proximity: 'there', savedAt: min(10) }),
    );
    expect(tracking).toMatchObject(SEEN);
  });

  test.each([point(500), point(0, 500)])(
    'a new destination forgets it, case %#',
    place => {
      const destination = { ...SCHOOL, ...place };
      expect(
        saved(10, { running, plan: { destination }, quote: { fix: null } }),
      ).toMatchObject({
        trip: { ...KEPT, ...NOWHERE_YET },
        tracking: { fix: null, trail: [], stays: { inside: null } },
      });
    },
  );

  test('another trip takes nothing from it', () => {
    expect(saved(0, { running, id: 'new', quote: { fix: null } }).trip).toEqual(
      tripWith({ id: 'new', ...NOWHERE_YET }),
    );
  });
});

test.each([
  [
    'after a tap arms nothing',
    { ...tappedAt(40), ...alertTimes(null, null) },
    {},
    75,
    [null, null],
  ],
  [
    'with no new drive keeps the ETA',
    { ...tappedAt(40), ...alertTimes(null, null) },
    { drive: QUESTION.known },
    70,
    [null, null],
  ],
  [
    'after the leave alert does not repeat it',
    { ...noticedAt(40), ...alertTimes(29, 39) },
    { drive: drive(45) },
    90,
    [29, 39],
  ],
  ['after a guess trails the new leave time', noticedAt(40), {}, 75, [60, 73]],
])('an edit on the way %s', (_, before, save, eta, alerts) => {
  const { trip } = saved(45, {
    running: runningWith(before),
    plan: { deadline: min(110) },
    ...save,
  });
  expect(trip).toMatchObject({
    ...before,
    etaAt: min(eta),
    ...alertTimes(...alerts),
  });
});

describe('a return trip', () => {
  test('needs precise location', () => {
    const statuses = [{}, { isLocationPrecise: false }, { location: 'denied' }];
    expect(statuses.map(changes => mayFindSpot(allowed(changes)))).toEqual([
      true,
      false,
      false,
    ]);
  });

  test.each([
    [10000, 300, true],
    [10001, 300, false],
    [10000, 301, false],
  ])(
    'takes a fix %d ms old and accurate to %d m: %s',
    (age, accuracyM, serves) => {
      expect(servesAsSpot(fixAt(1, 0, accuracyM), min(1) + age)).toBe(serves);
    },
  );

  test.each([
    [{ name: 'Hill Rd', address: '1 Hill Rd' }, 'Hill Rd', '1 Hill Rd'],
    [{ name: '', address: 'Hill Rd' }, 'Saved spot', 'Hill Rd'],
    [null, 'Saved spot', ''],
  ])('described as %j is named %s', (found, name, address) => {
    expect(spotAt(fixAt(0, 50), found)).toEqual({
      ...point(50),
      name,
      address,
    });
  });

  test.each([
    ['returnHere', 299, drive(0, 299, 'here')],
    ['returnHere', 301, null],
    ['form', 0, null],
  ])(
    'by %s, %d m off, starts with no drive or asks Maps',
    (createdVia, northM, start) => {
      expect(
        driveAtSpot(createdVia, questionWith({ origin: point(northM) }), 0),
      ).toEqual(start);
    },
  );
});
