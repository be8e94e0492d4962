import { DAY } from '../../time/units';
import { finder, type TextMatch } from '../text/patterns';
import { type TextSpan, withoutOverlaps } from '../text/spans';
import { MONTH, WEEKDAY } from '../text/vocabulary';

export interface DayMention extends TextSpan {
  kind: 'date' | 'relative' | 'weekday' | 'vague';
  /** The days that it could mean, counted from today. */
  readings: number[];
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const WEEKDAYS = 'sun mon tue wed thu fri sat'.split(' ');
const COMING_WEEK = [0, 1, 2, 3, 4, 5, 6, 7];
const HALF_A_YEAR = 183;
const MONTH_FIRST_LOCALE = /[-_](?:us|ph|pr)\b|^(?:ja|zh|ko|hu)/i;
const EITHER_WAY_LOCALE = /[-_]ca\b|^en$/i;

const START = String.raw`\b(?=\d)(?<![$£€#/]|\d[:.-]|party of |table for )`;
const ORDINAL = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
const NO_CLOCK = String.raw`\b(?![:.]\d| ?(?:[ap]\.?m|hrs|hours?)\b)`;
const YEAR = String.raw`(?:(?:\.?,? |[-/]?)((?:19|20)\d\d|(?<!, )[23]\d)${NO_CLOCK})?`;
// A wrapped line may split "9 June", but "Guests: 2" above "June 9" is no date.
const GAP = String.raw`(?: of |[ /-]?|\n(?![a-z.]+ \d\d?\b))`;
const PART = '(?: (?:morning|afternoon|evening|night))';
const TOMORROW = `(?:tomorrow|tmrw?|tmw)${PART}?`;
const LATER = 'next week|(?:weeks?|days) (?:from )?(?:today|tomorrow)';
/** "Sun Valley", "sat nav" */
const NO_WEEKDAY = String.raw`s(?:un|at)(?!${PART}| (?:at|from|the|to|${MONTH})\b) [a-z]`;

const findDayMonth = finder`${START}${ORDINAL}${GAP}(${MONTH})${YEAR}`;
const findMonthDay = finder`\b(${MONTH})(?:\.?\s?|-| the )${ORDINAL}${NO_CLOCK}${YEAR}`;
const findYearFirst = finder`\b(20\d\d)[-/.](\d\d?)[-/.](\d\d?)(?:t(?=\d)|\b)`;
/** With no year, only a slash makes a date. */
const FIGURES = String.raw`(\d\d?)([-/.])(\d\d?)(?:\2(\d{4}|\d\d)|(?<=/\d\d?))`;
const findFigures = finder`${START}(?!24/7[^/])${FIGURES}${NO_CLOCK}`;
const findRelative = finder`\b(?:today|tonight|this${PART}|(yesterday)|(${TOMORROW}))\b`;
const findWeekdays = finder`\b(?!${NO_WEEKDAY})(${WEEKDAY})\b(?:${PART}|(?<!day)\.)?`;
const findDaysOfMonth = finder`\bthe (\d\d?)(?:st|nd|rd|th)\b(?! (?!at |from )[a-z])`;
const findLater = finder`\b(?:(day after tomorrow)|${LATER})`;

/** Every mention of a day, in text order. `today` counts days since 1970. */
export function findDays(text: string, today: number, locale: string) {
  const dateIn = (days: number) => new Date((today + days) * DAY);
  const comingDays = (holds: (date: Date) => boolean) =>
    COMING_WEEK.filter(days => holds(dateIn(days)));

  /** None if the date doesn't exist. With no year it is the nearest. */
  function daysUntil(year = '', month = '', day = ''): number[] {
    const index = Number(month) || MONTHS.indexOf(month.slice(0, 3)) + 1;
    const inYear = (figure: number) =>
      Date.UTC(figure, index - 1, Number(day)) / DAY - today;
    const thisYear = dateIn(0).getUTCFullYear();
    let days = inYear(year ? Number(year.padStart(4, '20')) : thisYear);
    if (!year && Math.abs(days) > HALF_A_YEAR) {
      days = inYear(thisYear - Math.sign(days));
    }
    return dateIn(days).getUTCMonth() === index - 1 ? [days] : [];
  }

  function readFigures([a, , b, year]: TextMatch['groups']) {
    const both = [...daysUntil(year, a, b), ...daysUntil(year, b, a)];
    const readings = MONTH_FIRST_LOCALE.test(locale) ? both : both.reverse();
    return EITHER_WAY_LOCALE.test(locale) ? readings : readings.slice(0, 1);
  }

  const found: DayMention[] = [];
  const add = (
    kind: DayMention['kind'],
    find: typeof findLater,
    read: (groups: TextMatch['groups']) => number[],
  ) =>
    find(text).forEach(({ start, end, groups }) =>
      found.push({ start, end, kind, readings: read(groups) }),
    );
  add('date', findDayMonth, ([d, m, y]) => daysUntil(y, m, d));
  add('date', findMonthDay, ([m, d, y]) => daysUntil(y, m, d));
  add('date', findYearFirst, ([y, m, d]) => daysUntil(y, m, d));
  add('date', findFigures, readFigures);
  add('relative', findRelative, ([past, next]) => [past ? -1 : next ? 1 : 0]);
  add('weekday', findWeekdays, ([name]) =>
    comingDays(date => WEEKDAYS[date.getUTCDay()] === name?.slice(0, 3)),
  );
  add('vague', findDaysOfMonth, ([day]) =>
    comingDays(date => date.getUTCDate() === Number(day)),
  );
  add('vague', findLater, ([afterTomorrow]) => (afterTomorrow ? [2] : []));
  return withoutOverlaps(found);
}
