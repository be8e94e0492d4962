import { nextHalfHour, nextTimeOfDay, repeatDeadline } from '../time/deadlines';

/** A day of February 2027 and a time in Paris, as "10 15:15". */
const at = text => Date.parse(`2027-02-${text.replace(' ', 'T')}+01:00`);
const PARIS = 'Europe/Paris';

test.each([
  ['10 09:00', '10 09:30'],
  ['10 09:29:59', '10 09:30'],
  ['10 23:30', '11 00:00'],
])('the half hour after %s is %s', (now, expected) => {
  expect(nextHalfHour(at(now), PARIS)).toBe(at(expected));
});

test.each([
  ['10 15:14:59', '10 15:15'],
  ['10 15:15', '11 15:15'],
])('the 15:15 after %s is %s', (now, expected) => {
  expect(nextTimeOfDay({ hour: 15, minute: 15 }, at(now), PARIS)).toBe(
    at(expected),
  );
});

test.each([
  ['arrived', '10 15:10', '10 15:11', '11 15:15'],
  ['arrived', '10 14:50', '10 14:51', '11 15:15'],
  ['arrived', '10 15:10', '11 08:00', '11 15:15'],
  // Late for today's pickup is still today's pickup.
  ['arrived', '10 15:10', '12 15:05', '12 15:15'],
  ['expired', '10 16:15', '10 17:00', '11 15:15'],
  ['cancelled', '10 14:54:59', '10 15:00', '10 15:15'],
  ['cancelled', '10 14:55', '10 15:00', '11 15:15'],
  ['cancelled', '08 09:00', '08 09:01', '10 15:15'],
  ['cancelled', '08 09:00', '10 15:15', '11 15:15'],
])(
  'a pickup %s at %s and repeated at %s is due at %s',
  (state, endedAt, now, expected) => {
    const trip = {
      state,
      endedAt: at(endedAt),
      leaveAt: at('10 14:55'),
      deadline: at('10 15:15'),
    };
    expect(repeatDeadline(trip, at(now), PARIS)).toBe(at(expected));
  },
);
