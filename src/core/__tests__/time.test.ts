import fc from 'fast-check';
import { nextHalfHour, nextTimeOfDay } from '../time/deadlines';
import { MINUTE } from '../time/units';
import { clockText } from '../time/wording';
import { instantsShowing, offsetAt } from '../time/zone';

const at = Date.parse;
const NEW_YORK = 'America/New_York';
const regional = { timeZone: NEW_YORK, locale: 'en-US', uses24HourClock: true };

test('the clock agrees with Intl in awkward zones, all year', () => {
  const zones = fc.constantFrom(
    NEW_YORK,
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Africa/Casablanca',
  );
  const instants = fc
    .integer({ min: 0, max: 365 * 24 * 60 })
    .map(minute => at('2027-01-01') + minute * MINUTE);
  const property = fc.property(zones, instants, (timeZone, instant) => {
    const expected = new Date(instant).toLocaleTimeString('en-GB', {
      timeZone,
      timeStyle: 'short',
    });
    expect(clockText(instant + 59999, { ...regional, timeZone })).toBe(
      expected,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a skipped time never comes, and a repeated one comes twice', () => {
  expect(
    instantsShowing(
      { year: 2027, month: 3, day: 14, hour: 2, minute: 30 },
      NEW_YORK,
    ),
  ).toEqual([]);
  expect(
    instantsShowing(
      { year: 2027, month: 11, day: 7, hour: 1, minute: 30 },
      NEW_YORK,
    ),
  ).toEqual([at('2027-11-07T01:30-04:00'), at('2027-11-07T01:30-05:00')]);
});

test("the next half hour is by the zone's own minutes", () => {
  expect(nextHalfHour(at('2027-01-06T10:20:40+05:45'), 'Asia/Kathmandu')).toBe(
    at('2027-01-06T10:30+05:45'),
  );
});

test.each([
  [{ hour: 9, minute: 0 }, '2027-03-14T09:00-04:00'],
  [{ hour: 2, minute: 30 }, '2027-03-15T02:30-04:00'],
])('the next %j across a change of the clocks', (time, expected) => {
  expect(nextTimeOfDay(time, at('2027-03-13T12:00-05:00'), NEW_YORK)).toBe(
    at(expected),
  );
});

test.each([
  ['GMT+0530', 330],
  ['GMT-0330', -210],
])(
  'the zone %s, which Intl refuses, is %d minutes from UTC',
  (zone, minutes) => {
    expect(offsetAt(0, zone)).toBe(minutes * 60000);
  },
);
