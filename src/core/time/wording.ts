import type { Regional } from '../model';
import { DAY, HOUR, MINUTE, SECOND } from './units';
import { localDayAt, wallTimeAt } from './zone';

const WEEKDAYS_FROM_1970 = [
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
];
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);
const NEAR_DAYS: Record<number, string> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

export const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "17:32" or "5:32 PM", rounded down. By hand, since Hermes may ignore the 24-hour switch. */
export function clockText(
  instant: number,
  { timeZone, uses24HourClock }: Regional,
): string {
  const { hour, minute } = wallTimeAt(instant, timeZone);
  return uses24HourClock
    ? `${twoDigits(hour)}:${twoDigits(minute)}`
    : `${hour % 12 || 12}:${twoDigits(minute)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/** "today", "tomorrow", "Friday", or the date where a weekday could mean two days. */
export function dayText(
  instant: number,
  now: number,
  { timeZone, locale }: Regional,
): string {
  const localDay = localDayAt(instant, timeZone);
  const daysAhead = localDay - localDayAt(now, timeZone);
  const weekday =
    daysAhead >= 2 && daysAhead < 7
      ? WEEKDAYS_FROM_1970[localDay % 7]
      : undefined;
  const named = NEAR_DAYS[daysAhead] ?? weekday;
  if (named) return named;

  const { year, month, day } = wallTimeAt(instant, timeZone);
  const monthName = MONTH_NAMES[month - 1];
  const date = locale.endsWith('-US')
    ? `${monthName} ${day}`
    : `${day} ${monthName}`;
  return year === wallTimeAt(now, timeZone).year ? date : `${date} ${year}`;
}

/** "17:32", with the day when that is not today: "05:10 tomorrow". */
export function momentText(
  instant: number,
  now: number,
  regional: Regional,
): string {
  const time = clockText(instant, regional);
  const day = dayText(instant, now, regional);
  return day === 'today' ? time : `${time} ${day}`;
}

/** "45 min" or "1 h 5 min". */
export function minutesText(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}

const counted = (count: number, unit: string) =>
  `${count} ${unit}${count === 1 ? '' : 's'}`;

export const spokenMinutes = (minutes: number) => counted(minutes, 'minute');

/** The two largest units left: "6d 23h", "1h 05m", "14m 59s". The spoken form skips seconds. */
export function countdownText(msLeft: number): {
  shown: string;
  spoken: string;
} {
  const left = Math.max(0, Math.ceil(msLeft / SECOND)) * SECOND;
  const days = Math.floor(left / DAY);
  const hours = Math.floor((left % DAY) / HOUR);
  const minutes = Math.floor((left % HOUR) / MINUTE);
  if (days > 0) {
    return {
      shown: `${days}d ${hours}h`,
      spoken: `${counted(days, 'day')} ${counted(hours, 'hour')}`,
    };
  }
  if (hours > 0) {
    return {
      shown: `${hours}h ${twoDigits(minutes)}m`,
      spoken: `${counted(hours, 'hour')} ${spokenMinutes(minutes)}`,
    };
  }
  const seconds = (left % MINUTE) / SECOND;
  return minutes > 0
    ? {
        shown: `${minutes}m ${twoDigits(seconds)}s`,
        spoken: spokenMinutes(minutes),
      }
    : { shown: `${seconds}s`, spoken: 'under a minute' };
}

/** Follows a verdict, or an arrival ahead of the deadline would seem to contradict "late". */
export const bufferSuffix = (bufferMin: number) =>
  bufferMin > 0 ? ` with your ${bufferMin} min buffer` : '';
