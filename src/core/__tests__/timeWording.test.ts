import { DAY, HOUR, MINUTE, SECOND } from '../time/units';
import {
  clockText,
  countdownText,
  dayText,
  minutesText,
  momentText,
  spokenMinutes,
} from '../time/wording';

const REGIONAL = {
  timeZone: 'America/New_York',
  locale: 'en-US',
  uses24HourClock: true,
};
/** A Wednesday. */
const NOW = Date.parse('2027-01-06T23:30-05:00');

test.each([
  ['00:05:59', '00:05', '12:05 AM'],
  ['09:00:00', '09:00', '9:00 AM'],
  ['11:59:59', '11:59', '11:59 AM'],
  ['12:00:00', '12:00', '12:00 PM'],
  ['17:32:00', '17:32', '5:32 PM'],
])('%s reads %s or %s', (time, in24, in12) => {
  const instant = Date.parse(`2027-01-06T${time}-05:00`);
  expect(clockText(instant, REGIONAL)).toBe(in24);
  expect(clockText(instant, { ...REGIONAL, uses24HourClock: false })).toBe(
    in12.replace(' ', '\u00a0'),
  );
});

test.each([
  [-2 * DAY, 'en-US', '23:30 Jan 4'],
  [-DAY, 'en-US', '23:30 yesterday'],
  [29 * MINUTE, 'en-US', '23:59'],
  [30 * MINUTE, 'en-US', '00:00 tomorrow'],
  [2 * DAY, 'en-US', '23:30 Friday'],
  [6 * DAY, 'en-US', '23:30 Tuesday'],
  [7 * DAY, 'en-US', '23:30 Jan 13'],
  [7 * DAY, 'en-GB', '23:30 13 Jan'],
  [-7 * DAY, 'en-GB', '23:30 30 Dec 2026'],
])('%d ms from a Wednesday night in %s', (offset, locale, text) => {
  expect(momentText(NOW + offset, NOW, { ...REGIONAL, locale })).toBe(text);
});

test('every weekday and month has the name that Intl gives it', () => {
  const named = (instant, options) =>
    new Date(instant).toLocaleDateString('en-US', {
      timeZone: REGIONAL.timeZone,
      ...options,
    });
  for (let day = 10; day < 355; day += 15) {
    const instant = NOW - 12 * HOUR + day * DAY;
    expect(dayText(instant, instant - 3 * DAY, REGIONAL)).toBe(
      named(instant, { weekday: 'long' }),
    );
    expect(dayText(instant, NOW, REGIONAL)).toBe(
      named(instant, { month: 'short', day: 'numeric' }),
    );
  }
});

test.each([
  [0, '0 min', '0 minutes'],
  [1, '1 min', '1 minute'],
  [59, '59 min', '59 minutes'],
  [60, '1 h', '60 minutes'],
  [125, '2 h 5 min', '125 minutes'],
])('%d minutes read %s, and are spoken as %s', (minutes, shown, spoken) => {
  expect([minutesText(minutes), spokenMinutes(minutes)]).toEqual([
    shown,
    spoken,
  ]);
});

test.each([
  [7 * DAY - MINUTE, '6d 23h', '6 days 23 hours'],
  [DAY, '1d 0h', '1 day 0 hours'],
  [DAY - SECOND, '23h 59m', '23 hours 59 minutes'],
  [HOUR + MINUTE, '1h 01m', '1 hour 1 minute'],
  [HOUR - 1, '1h 00m', '1 hour 0 minutes'],
  [HOUR - SECOND, '59m 59s', '59 minutes'],
  [MINUTE, '1m 00s', '1 minute'],
  [MINUTE - SECOND, '59s', 'under a minute'],
  [1, '1s', 'under a minute'],
  [-5 * SECOND, '0s', 'under a minute'],
])('%d ms left reads %s, and is spoken as %s', (ms, shown, spoken) => {
  expect(countdownText(ms)).toEqual({ shown, spoken });
});
