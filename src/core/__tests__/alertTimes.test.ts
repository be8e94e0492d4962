import {
  alertsAfterSave,
  alertsFollowing,
  trailingLeaveAlertAt,
} from '../alerts/times';
import { phaseAt, phaseSpan, withCurrentPhase } from '../phases';
import { alertTimes, min, noticedAt, tappedAt, tripWith } from './samples';

const times = (ready, leave) => ({ readyAt: min(ready), leaveAt: min(leave) });

test.each([
  [[50, 60], 49.99, 'relax'],
  [[50, 60], 50, 'getReady'],
  [[null, 60], 10, 'getReady'],
  [[50, 60], 59.99, 'getReady'],
  [[50, 60], 60, 'leave'],
  [[null, null], 10, 'leave'],
])('with alerts at %j, minute %d is in %s', (alerts, now, phase) => {
  expect(phaseAt(alertTimes(...alerts), min(now))).toBe(phase);
});

test.each([
  ['that rang is kept', {}, 50, 50],
  ['at the destination never rang', { proximity: 'there' }, 50, null],
  ['due with the leave alert never rang', alertTimes(20, 20), 20, null],
  [
    'that rang before getting there is kept',
    { state: 'getReady', proximity: 'there' },
    60,
    50,
  ],
])('on a change of phase, a get-ready alert %s', (_, changes, now, ready) => {
  expect(withCurrentPhase(tripWith(changes), min(now)).readyAlertAt).toBe(
    min(ready),
  );
});

test.each([
  [{ state: 'relax' }, 0, 50],
  [{ state: 'getReady' }, 50, 60],
  [{ state: 'leave' }, 60, 100],
  [tappedAt(55), 55, 85],
])('the countdown in %j runs from %d to %d', (changes, from, to) => {
  expect(phaseSpan(tripWith(changes))).toEqual({
    from: min(from),
    to: min(to),
  });
});

test.each([
  ['times ahead are armed', [null, null], [50, 60], true, [50, 60]],
  ['times ahead are armed again', [10, 20], [50, 60], true, [50, 60]],
  [
    'someone watching is not told to get ready',
    [50, 60],
    [30, 40],
    true,
    [null, 40],
  ],
  [
    'someone watching is not told to leave',
    [50, 60],
    [20, 30],
    true,
    [null, null],
  ],
  ['a locked phone is told to get ready', [50, 60], [25, 35], false, [30, 35]],
  [
    'a locked phone is told only to leave',
    [50, 60],
    [20, 30],
    false,
    [null, 30],
  ],
  ['what has rung does not ring again', [10, 20], [15, 25], false, [10, 20]],
])('on a save at minute 30, %s', (_, before, due, isAttended, after) => {
  expect(
    alertsAfterSave(
      alertTimes(...before, ['leave']),
      times(...due),
      isAttended,
      min(30),
    ),
  ).toEqual(alertTimes(...after));
});

describe('after a recalculation', () => {
  const MOVED = { isInDoubt: false, isTrafficAlone: false };
  const TRAFFIC = { ...MOVED, isTrafficAlone: true };
  const DOUBT = { ...MOVED, isInDoubt: true };

  test.each([
    [
      'a shift under a minute moves nothing',
      10,
      [50, 60],
      [49.01, 59.01],
      TRAFFIC,
      [50, 60],
    ],
    ['a minute earlier moves both', 10, [50, 60], [49, 59], TRAFFIC, [49, 59]],
    ['a minute later moves both', 10, [50, 60], [51, 61], TRAFFIC, [51, 61]],
    [
      'a small shift to now rings now',
      59.5,
      [50, 60],
      [49.5, 59.5],
      MOVED,
      [50, 59.5],
    ],
    [
      'an overtaken get-ready alert rings at once',
      45,
      [50, 60],
      [42, 52],
      MOVED,
      [45, 52],
    ],
    [
      'with both due, only the leave alert rings',
      45,
      [50, 60],
      [30, 40],
      MOVED,
      [null, 45],
    ],
    [
      'a doubtful result rings 45 s ahead',
      45,
      [50, 60],
      [30, 40],
      DOUBT,
      [45.75, 45.75],
    ],
    [
      'doubt never puts an alert back',
      59.5,
      [50, 60],
      [30, 40],
      DOUBT,
      [50, 60],
    ],
    [
      'get ready does not repeat within 5 minutes',
      52,
      [50, 60],
      [54.9, 64.9],
      MOVED,
      [50, 64.9],
    ],
    [
      'nor in the instant that it rings',
      50,
      [50, 60],
      [53, 63],
      MOVED,
      [50, 63],
    ],
    ['get ready repeats 5 minutes on', 52, [50, 60], [55, 65], MOVED, [55, 65]],
    [
      'leave does not repeat within 5 minutes',
      61,
      [50, 60],
      [54.9, 64.9],
      MOVED,
      [50, 60],
    ],
    [
      'leave does not repeat for a time that has come',
      70,
      [50, 60],
      [60, 70],
      MOVED,
      [50, 60],
    ],
    [
      'traffic alone repeats each alert',
      61,
      [50, 60],
      [70, 80],
      TRAFFIC,
      [70, 80, ['leave', 'ready']],
    ],
    [
      'traffic alone repeats it only once',
      61,
      [50, 60, ['leave']],
      [70, 80],
      TRAFFIC,
      [50, 60, ['leave']],
    ],
    [
      'a move repeats it again',
      61,
      [50, 60, ['leave']],
      [70, 80],
      MOVED,
      [70, 80, ['leave']],
    ],
    [
      'one that never rang is armed once it is ahead',
      58,
      [null, null],
      [49, 59],
      TRAFFIC,
      [null, 59],
    ],
    [
      'one that never rang stays silent until then',
      58,
      [null, null],
      [48, 58],
      TRAFFIC,
      [null, null],
    ],
  ])('%s', (_, now, before, due, shift, after) => {
    expect(
      alertsFollowing(alertTimes(...before), times(...due), shift, min(now)),
    ).toEqual(alertTimes(...after));
  });
});

test.each([
  ['trails the leave time by 3 minutes', 60, 60, false, 63],
  ['stays for under a minute gained', 60.9, 63, false, 63],
  ['recedes for a minute gained', 61, 63, false, 64],
  ['comes forward for any time lost', 59.9, 63, false, 62.9],
  ['rings when it is overtaken', 40, 63, false, 55],
  ['waits 45 s in doubt', 40, 63, true, 55.75],
  ['does not ring twice', 70, 55, false, 55],
  ['unless leaving is over 15 minutes off', 70.1, 55, false, 73.1],
  ['that never rang is armed once leaving is ahead', 55.1, null, false, 58.1],
  ['and not before', 55, null, false, null],
])(
  'on a noticed way at minute 55, the leave alert %s',
  (_, leave, alert, isInDoubt, after) => {
    const trip = tripWith({
      ...noticedAt(52),
      leaveAt: min(leave),
      leaveAlertAt: min(alert),
    });
    expect(trailingLeaveAlertAt(trip, isInDoubt, min(55))).toBe(min(after));
  },
);
