import { isReminderDue, nextReminderAt } from '../alerts/reminders';
import { fixAt, min, runningWith, stayFrom } from './samples';

test.each([
  [{}, 60, 63],
  [{}, 63.99, 63],
  [{}, 64, 68],
  [{ reminderAt: min(63) }, 63, 68],
  [{ reminderAt: min(68) }, 68, Infinity],
  [{ leaveAlertAt: null }, 1, Infinity],
  [{ state: 'getReady' }, 55, Infinity],
])(
  'in red with %j, the next reminder from minute %d is at %d',
  (changes, now, next) => {
    expect(
      nextReminderAt(runningWith({ state: 'leave', ...changes }), min(now)),
    ).toBe(min(next));
  },
);

test.each([
  ['the phone has not moved', 63, fixAt(63, 19801), {}, true],
  ['it is not yet time', 62.99, fixAt(62.99, 20000), {}, false],
  ['the phone has moved', 63, fixAt(63, 19799), {}, false],
  ['there is no fix', 63, null, {}, false],
  ['the fix is old', 63, fixAt(61, 20000), {}, false],
  ['the fix is vague', 63, fixAt(63, 20000, 500), {}, false],
  [
    'the destination is a walk away',
    63,
    fixAt(63, 20000),
    { proximity: 'near' },
    false,
  ],
])('whether a reminder is due when %s', (_, now, fix, changes, isDue) => {
  expect(
    isReminderDue(
      runningWith({ state: 'leave', ...changes }, { fix }),
      min(now),
    ),
  ).toBe(isDue);
});

test.each([
  [59, true],
  [60, false],
])(
  'standing elsewhere since minute %d, a reminder is due: %s',
  (since, isDue) => {
    const tracking = {
      fix: fixAt(63, 9000),
      stays: { standing: stayFrom(since, 9000) },
    };
    expect(
      isReminderDue(runningWith({ state: 'leave' }, tracking), min(63)),
    ).toBe(isDue);
  },
);
