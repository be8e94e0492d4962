import { wasWildFix, weighResult } from '../surprise';
import { drive, fixAt, min } from './samples';

test.each([
  ['3 minutes slower is no surprise', 30, 33, null, 33, null],
  ['3 minutes faster is none either', 30, 27, null, 27, null],
  ['a slower surprise counts at once', 30, 33.1, null, 33.1, [30, 33.1]],
  ['a faster surprise waits', 30, 26.9, null, 30, [30, 26.9]],
  ['a second result bears out a faster one', 30, 10, [30, 10], 10, null],
  ['or calls it off', 30, 30, [30, 10], 30, null],
  ['a second result bears out a slower one', 60, 61, [30, 60], 61, null],
  ['or calls that off', 60, 30, [30, 60], 30, null],
  [
    'a result faster than both waits, on the faster of them',
    60,
    5,
    [30, 60],
    30,
    [30, 5],
  ],
  ['a result slower than both counts', 60, 90, [30, 60], 90, [60, 90]],
])('%s', (_, current, result, waiting, counted, surprise) => {
  const pair = minutes =>
    minutes && { before: drive(minutes[0]), result: drive(minutes[1]) };
  expect(weighResult(drive(current), drive(result), pair(waiting))).toEqual({
    drive: drive(counted),
    surprise: pair(surprise),
  });
});

test.each([
  [20000, 10.75, true],
  [20000, 10.76, false],
  [29849, 10.1, true],
  [29851, 10.1, false],
])(
  'after a jump from 20 to 40 km at minute 10, a fix at %d m and minute %d disproves it: %s',
  (northM, minute, wasWild) => {
    const surprise = {
      before: drive(30),
      result: drive(60, 40000),
      at: min(10),
    };
    expect(wasWildFix(surprise, fixAt(minute, northM))).toBe(wasWild);
  },
);
