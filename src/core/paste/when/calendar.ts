import { DAY } from '../../time/units';
import { localDayAt, wallTimeAt } from '../../time/zone';
import type { PasteContext } from '../types';
import type { CalendarDate, DayMention } from './dayMentions';

/** Days from today, or `unknown` for a day that is vague or contradicts itself. */
export type DaysAhead = number | 'unknown';

export interface Calendar {
  /** Days since 1970, as the phone's zone counts them. */
  today: number;
  year: number;
  /** Minutes after midnight. */
  minuteNow: number;
  order: 'monthFirst' | 'dayFirst' | 'either';
}

const MONTH_FIRST_REGIONS = /^(?:us|ph|pr|gu|as|vi|um|mp|fm|mh)$/;
const HALF_A_YEAR = 183;
const WEEKDAY_OF_DAY_ZERO = 4;

function orderOf(locale: string): Calendar['order'] {
  const [language, ...subtags] = locale.toLowerCase().split(/[-_@]/);
  const region = subtags.find(subtag => subtag.length === 2);
  if (region === 'ca' || (language === 'en' && !region)) {
    return 'either';
  }
  const isMonthFirst =
    MONTH_FIRST_REGIONS.test(region ?? '') ||
    /^(?:ja|zh|ko|hu)$/.test(language ?? '');
  return isMonthFirst ? 'monthFirst' : 'dayFirst';
}

export function calendarOf({ now, timeZone, locale }: PasteContext): Calendar {
  const { year, hour, minute } = wallTimeAt(now, timeZone);
  return {
    today: localDayAt(now, timeZone),
    year,
    minuteNow: hour * 60 + minute,
    order: orderOf(locale),
  };
}

export function dateAt({ today }: Calendar, daysAhead: number) {
  const date = new Date((today + daysAhead) * DAY);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
  };
}

/** A date with no year is the nearest such date. None if it doesn't exist. */
function readingsOfDate(
  { year, month, day }: CalendarDate,
  calendar: Calendar,
): number[] {
  const inYear = (figure: number) =>
    Date.UTC(figure, month - 1, day) / DAY - calendar.today;
  let ahead = inYear(year ?? calendar.year);
  if (year === null && Math.abs(ahead) > HALF_A_YEAR) {
    ahead = inYear(calendar.year - Math.sign(ahead));
  }
  return dateAt(calendar, ahead).month === month ? [ahead] : [];
}

function readingsOf(mention: DayMention, calendar: Calendar): number[] | null {
  if (mention.kind === 'date') {
    return readingsOfDate(mention.date, calendar);
  }
  if (mention.kind !== 'figures') {
    return null;
  }
  const { first, second, year } = mention;
  const monthFirst = readingsOfDate(
    { year, month: first, day: second },
    calendar,
  );
  const dayFirst = readingsOfDate(
    { year, month: second, day: first },
    calendar,
  );
  if (calendar.order === 'either' || first > 12 || second > 12) {
    return [...new Set([...monthFirst, ...dayFirst])];
  }
  return calendar.order === 'monthFirst' ? monthFirst : dayFirst;
}

function agrees(
  mention: DayMention,
  ahead: number,
  calendar: Calendar,
): boolean {
  switch (mention.kind) {
    case 'weekday':
      return (
        (calendar.today + ahead + WEEKDAY_OF_DAY_ZERO) % 7 === mention.weekday
      );
    case 'dayOfMonth':
      return dateAt(calendar, ahead).day === mention.day;
    default:
      return true;
  }
}

/**
 * The one day that the mentions name together. A date beats "tomorrow", which
 * may have been written yesterday, and a weekday can only confirm or refute.
 */
export function resolveDay(
  mentions: DayMention[],
  calendar: Calendar,
): DaysAhead {
  let dated: number[] | null = null;
  let spoken: number | null = null;
  for (const mention of mentions) {
    dated ??= readingsOf(mention, calendar);
    spoken = mention.kind === 'relative' ? mention.daysAhead : spoken;
  }
  if (!dated && mentions.some(({ kind }) => kind === 'vague')) {
    return 'unknown';
  }
  const readings = (dated ?? (spoken === null ? [] : [spoken])).filter(ahead =>
    mentions.every(mention => agrees(mention, ahead, calendar)),
  );
  const [only, another] = readings;
  if (another !== undefined) {
    return spoken !== null && readings.includes(spoken) ? spoken : 'unknown';
  }
  return only ?? 'unknown';
}

export const hasDate = (mentions: DayMention[]) =>
  mentions.some(({ kind }) => kind === 'date' || kind === 'figures');

/** A weekday alone could be in any week. */
export const isAnchored = (mentions: DayMention[]) =>
  mentions.some(({ kind }) => kind !== 'weekday' && kind !== 'dayOfMonth');
