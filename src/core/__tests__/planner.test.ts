import { advance } from '../planner';
import { EMPTY_RECORDS, launchState, recordsOf } from '../state';
import {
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

const after = (state, now, type = 'timePassed', fields = {}) =>
  advance(state, { type, ...fields }, min(now));

const ALERT = { id: 'a/leave', tripId: 'a', kind: 'leave', fireAt: min(60) };
const FAILED_SAVE = { destinationName: 'Gym', isEdit: false, at: min(5) };

test('a fresh install has no trip, and the default settings', () => {
  expect(recordsOf(launchState(true, 0))).toEqual({
    trip: null,
    history: [],
    alerts: [],
    settings: {
      defaultWarningMin: 15,
      defaultBufferMin: 0,
      defaultHasAlarm: false,
      preferredMapsApp: null,
      alwaysUsePreferred: false,
      hasAskedForAlways: false,
    },
  });
});

describe('every event first catches up', () => {
  test('to nothing, as the same object', () => {
    const state = stateWith(runningWith());
    expect(after(state, 0)).toBe(state);
    expect(after(state, 49.99)).toBe(state);
  });

  test('across two phases, noting where the phone stood', () => {
    const stays = { inside: null, standing: stayFrom(40, 9000) };
    const state = stateWith(runningWith({}, { fix: fixAt(45, 9000), stays }));
    expect(after(state, 61).running).toMatchObject({
      trip: { state: 'leave' },
      tracking: { phaseOrigin: point(9000), wasParked: true },
    });
  });

  test.each([160, 500])(
    'to the expiry, ahead of a cancel at minute %d',
    now => {
      const state = stateWith(runningWith());
      expect(after(state, 159.99).history).toEqual([]);
      expect(after(state, now, 'cancelled').history).toMatchObject([
        { state: 'expired', endedAt: min(160) },
      ]);
    },
  );

  test('to a reminder', () => {
    const state = stateWith(
      runningWith({ state: 'leave' }, { fix: fixAt(63, 20000) }),
    );
    expect(after(state, 63).running.trip).toEqual(
      tripWith({ state: 'leave', reminderAt: min(63) }),
    );
  });

  test('to a stall', () => {
    const state = stateWith(runningWith(noticedAt(52)));
    expect(
      [54.99, 55].map(now => after(state, now).running.trip.state),
    ).toEqual(['onMyWay', 'getReady']);
  });

  test('to a clock that was set back', () => {
    const state = stateWith(
      runningWith({}, { lastAttemptAt: min(20), fix: fixAt(20, 9000) }),
    );
    expect(after(state, 19).running).toEqual(
      runningWith({}, { lastAttemptAt: null }),
    );
  });
});

test('arriving ends the trip, and history keeps no origin', () => {
  const state = stateWith(runningWith(tappedAt(55), { fix: fixAt(84, 600) }), {
    alerts: [ALERT],
  });
  const { running, alerts, history } = after(state, 85.5, 'fixReceived', {
    fix: fixAt(85.5, 20),
  });
  expect([running, alerts]).toEqual([null, []]);
  expect(history).toEqual([
    {
      id: TRIP_ID,
      destinationName: 'School',
      destinationAddress: '1 Hill Rd',
      destLat: 0,
      destLng: 20,
      deadline: min(100),
      bufferMin: 10,
      warningMin: 10,
      hasAlarm: false,
      driveSec: 1800,
      trafficComputedAt: 0,
      readyAt: min(50),
      leaveAt: min(60),
      etaAt: min(85),
      createdVia: 'form',
      state: 'arrived',
      endedAt: min(85.5),
      outcomeMinutesEarly: 14,
    },
  ]);
});

test.each([
  ['markedArrived', 'arrived', null],
  ['cancelled', 'cancelled', null],
])(
  '%s ends the trip as %s, and history keeps 100',
  (type, ending, outcomeMinutesEarly) => {
    const older = Array.from({ length: 100 }, (_, id) => ({ id }));
    const { history } = after(
      stateWith(runningWith(), { history: older }),
      10,
      type,
    );
    expect(history[0]).toMatchObject({
      state: ending,
      outcomeMinutesEarly,
      etaAt: null,
    });
    expect(history.slice(1)).toEqual(older.slice(0, 99));
  },
);

test.each(['cancelled', 'markedOnMyWay'])(
  'with no trip, %s changes nothing',
  type => {
    const state = stateWith(null);
    expect(after(state, 10, type)).toBe(state);
  },
);

test.each([
  [TRIP_ID, []],
  ['another', ['cancelled']],
])('saving the trip %s leaves the history %j', (id, endings) => {
  const save = {
    id,
    plan: { ...tripWith(), destination: SCHOOL },
    drive: drive(30),
    quote: { question: questionWith(), fix: null, failure: null },
    askedAt: min(10),
    isSpoken: false,
  };
  const state = after(
    stateWith(runningWith(), { failedSave: FAILED_SAVE }),
    10,
    'saved',
    { save },
  );
  expect(state).toMatchObject({
    running: { trip: { id } },
    hasSavedTrip: true,
    failedSave: null,
  });
  expect(state.history.map(trip => trip.state)).toEqual(endings);
});

test.each([
  [[{ id: 'older' }], tripWith()],
  [[{ id: TRIP_ID }, { id: 'older' }], null],
])(
  'a stored trip is restored unless the history %j has it',
  (history, trip) => {
    const records = { ...EMPTY_RECORDS, trip: tripWith(), history };
    const state = after(launchState(true, 0), 1, 'restored', { records });
    expect(recordsOf(state)).toEqual({ ...records, trip });
    expect(state.running).toEqual(
      trip && runningWith({}, { isTriggered: true }),
    );
  },
);

const OPEN = { isForeground: true };
const FAILURE = { destinationName: 'Gym', isEdit: false, isSpoken: false };
const settingsWith = changes => ({
  settings: { ...EMPTY_RECORDS.settings, ...changes },
});

test.each([
  ['saveFailed', FAILURE, {}, { failedSave: FAILED_SAVE }],
  ['saveFailed', FAILURE, OPEN, {}],
  ['saveFailed', { ...FAILURE, isSpoken: true }, {}, {}],
  [
    'foregroundChanged',
    OPEN,
    { failedSave: FAILED_SAVE },
    { ...OPEN, openedAt: min(5), failedSave: null },
  ],
  ['foregroundChanged', OPEN, OPEN, {}],
  ['foregroundChanged', { isForeground: false }, OPEN, { isForeground: false }],
  [
    'permissionsRead',
    { permissionStatus: allowed() },
    { permissionStatus: null },
    { permissionStatus: allowed() },
  ],
  [
    'permissionRequested',
    { step: 'always' },
    {},
    settingsWith({ hasAskedForAlways: true }),
  ],
  [
    'settingsChanged',
    { changes: { defaultBufferMin: 5 } },
    {},
    settingsWith({ defaultBufferMin: 5 }),
  ],
  ['alertScheduled', { alert: ALERT }, {}, { alerts: [ALERT] }],
  ['alertCancelled', { id: ALERT.id }, { alerts: [ALERT] }, { alerts: [] }],
  [
    'historyEntryDeleted',
    { id: 'a' },
    { history: [{ id: 'a' }, { id: 'b' }] },
    { history: [{ id: 'b' }] },
  ],
  ['historyCleared', {}, { history: [{ id: 'a' }] }, { history: [] }],
])('%s with %j, from %j', (type, fields, before, changes) => {
  const state = stateWith(null, before);
  expect(after(state, 5, type, fields)).toEqual({ ...state, ...changes });
});

const BUSY = { isRecalculating: true };
const REQUESTED = { isActivityRequested: true };
const NO_ANSWER = {
  question: questionWith(),
  report: { answers: {}, failure: 'offline' },
};

test.each([
  ['foregroundChanged', OPEN, [{}, {}], [{}, { isTriggered: true }]],
  [
    'recalculationStarted',
    {},
    [{}, { isTriggered: true }],
    [{}, { ...BUSY, lastAttemptAt: min(5) }],
  ],
  ['recalculationAbandoned', {}, [{}, BUSY], [{}, { isTriggered: true }]],
  ['recalculationAbandoned', {}, [{}, {}], [{}, {}]],
  [
    'recalculationEnded',
    NO_ANSWER,
    [{}, BUSY],
    [{}, { failure: 'offline', askedFrom: point(20000) }],
  ],
  ['markedNotLeft', {}, [tappedAt(1), {}], [{}, { isTriggered: true }]],
  ['activityStarted', {}, [{}, REQUESTED], [{ activityStartedAt: min(5) }, {}]],
  ['activityUpdated', {}, [{}, REQUESTED], [{}, {}]],
  ['activityDismissed', {}, [{}, {}], [{ isActivityDismissed: true }, {}]],
])('%s on a running trip, case %#', (type, fields, before, expected) => {
  expect(
    after(stateWith(runningWith(...before)), 5, type, fields).running,
  ).toEqual(runningWith(...expected));
});

test.each([true, false])(
  'On my way brings a dismissed activity back only on screen (%s)',
  isForeground => {
    const state = stateWith(runningWith({ isActivityDismissed: true }), {
      isForeground,
    });
    expect(after(state, 5, 'markedOnMyWay').running).toMatchObject({
      trip: { ...tappedAt(5), isActivityDismissed: !isForeground },
      tracking: { isActivityRequested: isForeground, lastAttemptAt: 0 },
    });
  },
);
