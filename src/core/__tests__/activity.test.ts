import { activityStateOf, activityStep } from '../activity';
import {
  min,
  runningWith,
  stateWith,
  tappedAt,
  TRIP_ID,
  tripWith,
} from './samples';

const IN_GREEN = {
  phase: 'relax',
  destinationName: 'School',
  deadline: min(100),
  bufferMin: 10,
  isEstimate: false,
  readyAt: min(50),
  leaveAt: min(60),
  targetAt: min(60),
  etaAt: null,
  lateMin: null,
  next: { at: min(60), phase: 'leave' },
};

const onTheWay = (eta, lateMin, staleAt) => ({
  phase: 'onMyWay',
  targetAt: min(eta),
  etaAt: min(eta),
  lateMin,
  next: { at: min(staleAt), phase: 'onMyWay' },
});

test.each([
  ['in green books the change to red', {}, {}],
  ['marks an estimate', { driveSource: 'estimate' }, { isEstimate: true }],
  ['in red books nothing', { state: 'leave' }, { phase: 'leave', next: null }],
  ['on the way goes stale in 6 minutes', tappedAt(61.5), onTheWay(92, 2, 67.5)],
  [
    'nearly there goes stale a minute after its ETA',
    { ...tappedAt(55), driveSec: 60 },
    onTheWay(85, 0, 86),
  ],
])('the activity %s', (_, changes, shown) => {
  expect(activityStateOf(tripWith(changes))).toEqual({ ...IN_GREEN, ...shown });
});

const STARTED = { activityStartedAt: min(1) };
const FAR_OFF = { ...STARTED, deadline: min(481) };
const OPENED = { isForeground: true, openedAt: min(5) };
const SAVED_AT_5 = { savedAt: min(5) };

test.each([
  ['a new trip on screen', 5, { state: OPENED }, 'start'],
  ['a new trip in the background', 0.1, {}, 'end'],
  [
    'a trip that Siri has just saved',
    5.16,
    { trip: SAVED_AT_5, tracking: { isSpoken: true } },
    'start',
  ],
  [
    'a trip that Siri saved 10 s ago',
    5 + 1 / 6,
    { trip: SAVED_AT_5, tracking: { isSpoken: true } },
    'end',
  ],
  ['one shown but never noted', 5, { isShown: true }, 'adopt'],
  [
    'one that is running',
    5,
    { trip: STARTED, isShown: true, state: OPENED },
    'update',
  ],
  ['one that has gone', 5, { trip: STARTED, state: OPENED }, 'dismiss'],
  [
    'one that has gone, after an action',
    5,
    { trip: STARTED, state: OPENED, tracking: { isActivityRequested: true } },
    'start',
  ],
  [
    'one that was dismissed',
    5,
    { trip: { isActivityDismissed: true }, state: OPENED },
    'end',
  ],
  [
    'one that is about to run out',
    479.99,
    { trip: FAR_OFF, isShown: true, state: { openedAt: min(5) } },
    'update',
  ],
  ['one that has run out', 480, { trip: FAR_OFF, isShown: true }, 'end'],
  [
    'one that would run out, on opening',
    5,
    { trip: FAR_OFF, isShown: true, state: OPENED },
    'start',
  ],
  [
    'one that would just last, on opening',
    5,
    { trip: { ...STARTED, deadline: min(480) }, isShown: true, state: OPENED },
    'update',
  ],
  [
    'one renewed at this opening',
    5,
    { trip: FAR_OFF, isShown: true, state: { ...OPENED, openedAt: min(1) } },
    'update',
  ],
  ['no trip', 5, { isShown: true, state: { running: null } }, 'end'],
])(
  'the next step for %s',
  (_, now, { trip, tracking, state, isShown }, step) => {
    expect(
      activityStep(
        stateWith(runningWith(trip, tracking), state),
        isShown ? TRIP_ID : 'other',
        min(now),
      ),
    ).toBe(step);
  },
);
