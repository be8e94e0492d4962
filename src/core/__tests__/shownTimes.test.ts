import {
  leaveShiftMinutes,
  shownDriveMinutes,
  shownShiftMinutes,
  shownTimes,
} from '../shownTimes';
import { MINUTE } from '../time/units';

const at = minute => (minute === null ? null : Math.round(minute * MINUTE));

/** The car must be there by minute 90, and the warning is 10 minutes. */
const tripIn = (state, leave, leaveAlert, readyAlert = null) => ({
  state,
  deadline: at(100),
  bufferMin: 10,
  driveSec: (90 - leave) * 60,
  leaveAt: at(leave),
  readyAt: at(leave - 10),
  leaveAlertAt: at(leaveAlert),
  readyAlertAt: at(readyAlert),
});

test.each([
  ['are those of the alerts', ['relax', 60, 60, 50], 50, 60],
  ['ignore a small shift earlier', ['relax', 59.5, 60, 50], 50, 60],
  ['ignore a small shift later', ['relax', 60.5, 60, 50], 50, 60],
  ['wait with the alerts in a surprise', ['relax', 20, 31, 31], 31, 31],
  ['wait with the leave alert in yellow', ['getReady', 40, 56, 50], 30, 56],
  ['keep get ready where it rang', ['getReady', 63, 63, 50], 50, 63],
  [
    'date an overtaken get ready from when it was due',
    ['getReady', 50, 50, 45],
    40,
    50,
  ],
  ['keep leave where it rang', ['leave', 63, 60, 50], 50, 60],
  ['ignore a small shift after ringing', ['leave', 59.01, 60, 50], 50, 60],
  ['follow a whole minute after ringing', ['leave', 59, 60, 50], 49, 59],
  ['are the due times where nothing rang', ['leave', 60, null], 50, 60],
  ['never put get ready after leave', ['relax', 60, 60, 62], 60, 60],
])('the times shown %s', (_, trip, ready, leave) => {
  expect(shownTimes(tripIn(...trip))).toEqual({
    readyAt: at(ready),
    leaveAt: at(leave),
  });
});

test.each([
  ['adds up with the alert', ['relax', 59.5, 60], 30],
  ['is rounded up', ['relax', 59.5, 59.5], 31],
  ['is the real one when the alert is further off', ['leave', 63, 60], 27],
  ['is the real one with no alert', ['leave', -0.5, null], 91],
  ['is the real one on the way', ['onMyWay', 59.5, 60], 31],
  ['is never negative', ['leave', 90, 90.5], 0],
])('the drive shown %s', (_, trip, minutes) => {
  expect(shownDriveMinutes(tripIn(...trip))).toBe(minutes);
});

test.each([
  [[60, 60], [68, 68], 8],
  [[60, 60], [52.5, 52.5], -8],
  [[60.9, 60.9], [62, 62], 2],
  [[60, 60], [59.5, 60], 0],
  [[59.5, 60], [59, 59], -1],
])('from leave and alert %j to %j is a shift of %d', (before, after, shift) => {
  expect(
    leaveShiftMinutes(tripIn('relax', ...before), tripIn('relax', ...after)),
  ).toBe(shift);
});

test.each([
  ['the alert has followed it', ['relax', 59.5, 60], -8],
  ['it overtook the alert', ['leave', 52, 55], -8],
  ['a surprise holds the alert', ['getReady', 52, 55], 0],
  ['the alert has rung and stays put', ['leave', 63, 60], 0],
])('when %s, the move shown is right', (_, trip, shift) => {
  expect(shownShiftMinutes({ ...tripIn(...trip), leaveShiftMin: -8 })).toBe(
    shift,
  );
});
