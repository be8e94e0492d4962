import {
  MONTH,
  monthNumber,
  WEEKDAY,
  weekdayNumber,
} from '../text/calendarWords';
import { anyOf, anyWordOf, forEachMatch, MOST_MATCHES } from '../text/patterns';
import { spanOf } from '../text/spans';
import type { TextSpan } from '../types';

export interface CalendarDate {
  year: number | null;
  month: number;
  day: number;
}

export type DayMeaning =
  | { kind: 'date'; date: CalendarDate }
  /** 1/7: which of the two is the month depends on the locale. */
  | { kind: 'figures'; first: number; second: number; year: number | null }
  | { kind: 'relative'; daysAhead: number }
  | { kind: 'weekday'; weekday: number; isShortName: boolean }
  | { kind: 'dayOfMonth'; day: number }
  /** A day that can't be pinned down, such as "next week". */
  | { kind: 'vague' };

export type DayMention = DayMeaning & TextSpan;

const ORDINAL = '(?:st|nd|rd|th)';
const STARTS_FIGURE = String.raw`(?<![\w$\u00a3\u20ac#/]|\d[:.])`;
const NO_CLOCK = String.raw`(?![:.]\d| ?[ap]\.?m\b| ?h(?:rs?|ours)?\b| noon)`;
const DAY = String.raw`(\d{1,2})${ORDINAL}?\b${NO_CLOCK}`;
const YEAR = String.raw`(?:\.?,?\s(20\d\d|19\d\d)\b${NO_CLOCK}|(?:[-/]| ')(20\d\d|[23]\d)\b${NO_CLOCK})?`;
const MONTH_NAME = `(?!may (?:be|not|have|apply|need|take)\\b)(${MONTH})(?![a-z])`;
const TO = String.raw`(?: ?[-&] ?| (?:to|and|or|through|until) )`;

const VAGUE = anyWordOf(String.raw`
  (?:the_)?day_(?:after|before)(?:_tomorrow|_yesterday)
  (?:weeks?|fortnight|months?|years?|days?)_(?:from_|after_)?(?:today|tomorrow)
  (?:today|tomorrow)_(?:week|fortnight) (?:today|tomorrow)_or_(?:on_)?[a-z]*(?:day|tomorrow)
  (?:next|last|following)_(?:week|weekend|month|year|day|morning|${WEEKDAY})
  in_(?:\d{1,2}|an?|one|two|three|four|six)_(?:days?|weeks?|fortnight|months?)`);
const DAY_RANGE = String.raw`${STARTS_FIGURE}\d{1,2}${ORDINAL}?${TO}\d{1,2}${ORDINAL}? ${MONTH}\b|\b${MONTH} \d{1,2}${ORDINAL}?-\d{1,2}${ORDINAL}?\b${NO_CLOCK}`;

interface DayPattern {
  pattern: string;
  read(groups: (string | undefined)[]): DayMeaning;
}

function yearOf(figure: string | undefined): number | null {
  return figure ? Number(figure) + (figure.length === 2 ? 2000 : 0) : null;
}

const dateOf = (
  year: string | undefined,
  month: number,
  day?: string,
): DayMeaning => ({
  kind: 'date',
  date: { year: yearOf(year), month, day: Number(day) },
});

const figuresOf = (
  first?: string,
  second?: string,
  year?: string,
): DayMeaning => ({
  kind: 'figures',
  first: Number(first),
  second: Number(second),
  year: yearOf(year),
});

const relative = (daysAhead: number) => (): DayMeaning => ({
  kind: 'relative',
  daysAhead,
});

/** Where two match at one offset, the earlier one here wins. */
const DAY_PATTERNS: DayPattern[] = [
  { pattern: `${VAGUE}|${DAY_RANGE}`, read: () => ({ kind: 'vague' }) },
  {
    pattern: String.raw`${STARTS_FIGURE}(20\d\d)[-/.](\d\d?)[-/.](\d\d?)(?:t(?=\d)|\b)`,
    read: ([year, month, day]) => dateOf(year, Number(month), day),
  },
  {
    // In "room 6 January 7" the day comes after the month.
    pattern: String.raw`${STARTS_FIGURE}(\d{1,2})${ORDINAL}?(?:\sof\s|\.?\s|[-/])?${MONTH_NAME}(?!\.? (?:[01]?\d${ORDINAL}?|\d\d${ORDINAL}|\d\d(?=, 20))\b${NO_CLOCK}(?!${TO}\d))(?: ([23]\d)\b${NO_CLOCK}|${YEAR})`,
    read: ([day, month = '', ...years]) =>
      dateOf(years.find(Boolean), monthNumber(month), day),
  },
  {
    pattern: String.raw`\b${MONTH_NAME}(?:\.?\s(?:the )?|[-.])?${DAY}${YEAR}`,
    read: ([month = '', day, ...years]) =>
      dateOf(years.find(Boolean), monthNumber(month), day),
  },
  {
    pattern: String.raw`${STARTS_FIGURE}(?<!\d-)(\d\d?)[-/.](\d\d?)[-/.]((?:19|20)?\d\d)(?![\w/:]|[-.]\d{3}|\.\d)`,
    read: ([first, second, year]) => figuresOf(first, second, year),
  },
  {
    pattern: String.raw`${STARTS_FIGURE}(?!24/7|(?<=\()[12]/[23]\))(\d\d?)/(\d\d?)(?![\w/]| (?:price|off|hours?|hr|miles?|inch|lb|day|size|stars)\b)`,
    read: ([first, second]) => figuresOf(first, second),
  },
  {
    pattern: anyWordOf(
      'today tonight tonite this_(?:morning|afternoon|evening|lunchtime)',
    ),
    read: relative(0),
  },
  {
    pattern: anyWordOf('tomm?orr?ow tmrw? tmw tmoro? tomoz'),
    read: relative(1),
  },
  { pattern: anyWordOf('yesterday last_night'), read: relative(-1) },
  {
    pattern: String.raw`\b(${WEEKDAY})s?\b`,
    read: ([name = '']) => ({
      kind: 'weekday',
      weekday: weekdayNumber(name),
      isShortName: !name.endsWith('day'),
    }),
  },
  {
    pattern: String.raw`(?<=\b(?:the|${WEEKDAY},?) )(\d\d?)${ORDINAL}\b(?! ${anyOf('floor level door time visit session hole')})`,
    read: ([day]) => ({ kind: 'dayOfMonth', day: Number(day) }),
  },
];

const groupCount = (pattern: string) =>
  (new RegExp(`${pattern}|`).exec('')?.length ?? 1) - 1;

/** One pattern finds them all, so each needs to know where its groups lie. */
const READERS = DAY_PATTERNS.map(({ pattern, read }, index) => {
  const group = DAY_PATTERNS.slice(0, index).reduce(
    (groups, earlier) => groups + groupCount(earlier.pattern) + 1,
    1,
  );
  return { read, group, groupsEnd: group + groupCount(pattern) + 1 };
});
const ANY_DAY = new RegExp(
  String.raw`\b(?=\w)(?:${DAY_PATTERNS.map(({ pattern }) => `(${pattern})`).join('|')})`,
  'g',
);

/** Everything in the text that names a day, in order. Null for too many. */
export function findDayMentions(text: string): DayMention[] | null {
  const mentions: DayMention[] = [];
  const isComplete = forEachMatch(
    ANY_DAY,
    text,
    match => {
      const reader = READERS.find(({ group }) => match[group] !== undefined);
      if (reader) {
        const meaning = reader.read(
          match.slice(reader.group + 1, reader.groupsEnd),
        );
        mentions.push(Object.assign(meaning, spanOf(match)));
      }
    },
    MOST_MATCHES,
  );
  return isComplete ? mentions : null;
}
