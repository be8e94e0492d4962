import {
  currentEta,
  etaExpiresAt,
  etaLeavingAt,
  minutesLate,
  minutesLateFor,
  minutesToSpare,
  shownArrival,
  shownEta,
} from '../eta';
import { MINUTE } from '../time/units';

const at = (minute, ms = 0) => minute * MINUTE + ms;

/** The car must be there by minute 90, so leaving is at 60. */
const TRIP = {
  deadline: at(100),
  bufferMin: 10,
  driveSec: 1800,
  leaveAt: at(60),
};
/** As worked out at that minute. */
const onTheWay = (minute, driveMin) => ({
  ...TRIP,
  state: 'onMyWay',
  driveSec: driveMin * 60,
  etaAt: at(minute + driveMin),
});

test('an ETA is the drive from an instant, without the buffer', () => {
  expect(etaLeavingAt(TRIP, at(55))).toBe(at(85));
});

test('an ETA holds for 6 minutes after it was worked out', () => {
  expect(etaExpiresAt(onTheWay(55, 30))).toBe(at(61));
});

test.each([
  ['stays as time passes', 30, at(58), at(85)],
  ['holds to its last instant', 30, at(61), at(85)],
  ['is then unknown', 30, at(61, 1), null],
  ['is never in the past', 2, at(58), at(58)],
])('the current ETA %s', (_, driveMin, now, expected) => {
  expect(currentEta(onTheWay(55, driveMin), now)).toBe(expected);
});

test.each([
  [at(85), at(85)],
  [at(85, 1), at(86)],
  [at(86, -1), at(86)],
])('an ETA of %d shows as %d', (etaAt, shown) => {
  expect(shownEta(etaAt)).toBe(shown);
});

test.each([
  [at(88), 2, 0],
  [at(88, 1), 1, 0],
  [at(90), 0, 0],
  [at(90, 1), -1, 1],
  [at(97), -7, 7],
])('an ETA of %d has %d to spare and is %d late', (etaAt, spare, late) => {
  expect(minutesToSpare(TRIP, etaAt)).toBe(spare);
  expect(minutesLateFor(TRIP, etaAt)).toBe(late);
});

describe('lateness and the arrival beside it', () => {
  const verdict = (trip, now) => [
    minutesLate(trip, now),
    shownArrival(trip, now),
  ];

  test.each(['relax', 'getReady'])('do not exist in %s', state => {
    expect(verdict({ ...TRIP, state }, at(55))).toEqual([null, null]);
  });

  test.each([
    [at(57), 0, at(87)],
    [at(60), 0, at(90)],
    [at(61, -1), 0, at(90)],
    [at(61), 1, at(91)],
    [at(67, 1), 7, at(97)],
  ])('count whole minutes in red, at %d', (now, late, arrival) => {
    expect(verdict({ ...TRIP, state: 'leave' }, now)).toEqual([late, arrival]);
  });

  test.each([
    [29.5, at(60), 0, at(90)],
    [30, at(60), 0, at(90)],
    [30.5, at(66), 1, at(91)],
    [30.5, at(66, 1), null, null],
  ])(
    'round up on the way, with %d minutes to go at %d',
    (driveMin, now, late, arrival) => {
      expect(verdict(onTheWay(60, driveMin), now)).toEqual([late, arrival]);
    },
  );
});
