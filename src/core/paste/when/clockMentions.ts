import { forEachMatch, matchAt, MOST_MATCHES } from '../text/patterns';
import { BLANK, textBefore } from '../text/spans';
import type { TextSpan } from '../types';
import { ZONE_AFTER_CLOCK } from './zoneNames';

export interface ClockMention extends TextSpan {
  kind: 'clock';
  hour: number;
  minute: number;
  /**
   * `open` is an hour such as 7:30, which may be in either half of the day.
   * `bare` is an open hour with no minutes, and `unreadable` is any other time.
   */
  half: 'am' | 'pm' | '24h' | 'open' | 'bare' | 'unreadable';
  zone: string | null;
}

// Most figures are no time, so many more are looked at than are kept.
const MOST_FIGURES = 4 * MOST_MATCHES;
const STARTS_FIGURE = String.raw`(?<![\w$\u00a3\u20ac#/+]|\d[:.,])`;
const MERIDIEM = String.raw`(?:\s?([ap])(?:\. ?m\b\.?|m\b)|([ap])\b)`;
const HOUR_AND_MINUTE = String.raw`(\d{1,2})(?:([:.h]| (?=\d\d ?[ap]m\b)|(?=\d\d(?!\d)))(\d\d)(?::\d\d(?:\.\d{3})?)?)?`;
const SUFFIX = String.raw`( ?(?:hrs?|hours|h|o'?clock|noon|midday|midnight)\b)`;
const ENDS_FIGURE = String.raw`(?:(?=z\b)|(?![\w%/]|[:.,]\d))`;
const CLOCK = new RegExp(
  String.raw`${STARTS_FIGURE}${HOUR_AND_MINUTE}(?:${MERIDIEM}|${SUFFIX}|${ENDS_FIGURE})|\b(noon|midday|midnight)\b`,
  'g',
);

const RANGE_LINK = String.raw`(?: ?[-~] ?| (?:to|and|or|till?|until) )`;
const RANGE_END = new RegExp(
  String.raw`${RANGE_LINK}(?:(\d{1,2})(?:[:.]\d\d)?(?:${MERIDIEM}| noon)|noon)`,
  'y',
);
const CONFIRMS_DOTTED = new RegExp(
  String.raw`${RANGE_LINK}\d{1,2}\.\d\d\b|,? (?:on )?${BLANK}`,
  'y',
);
const INTRODUCES_TIME = new RegExp(
  String.raw`(?:\b(?:at|by|around|from|between|time:?)|@|${BLANK},?)\s?$`,
);
/** "Tickets from 15.00", and any other plural but the ones that open. */
const INTRODUCES_PRICE =
  /\b(?:(?:tickets?|deals?|prices?|priced|fares?|rates?|offers?|only|just)(?: start(?:s|ing)?| are| is)? (?:from|at)|(?!doors|gates|starts|runs|yours)[a-z]{3,}s from) $/;
const OPENS_RANGE = new RegExp(
  String.raw`(?:^|\n|(?:\b(?:at|from|between|time:)|@|${BLANK},?) )$`,
);
const NUMBERS_SOMETHING_ELSE =
  /\b(?:room|table|of|gate|bay|unit|court|lane|floor|level|session|grade) $/;
const INTRODUCES_HOUR = /(?:\b(?:at|by|around|half|past)|@) ?$/;
const ENDS_BARE_HOUR = new RegExp(
  String.raw`$|[\n.,;!?)]| (?:${BLANK}|sharp|at\b|on\b|in the|for\b|with\b|-)`,
  'y',
);
const FRACTION =
  /\b(half(?: past)?|quarter (?:past|after|to|of)|(?:five|ten|twenty|\d\d?(?: min(?:ute)?s)?) (?:past|after|before)|(?:five|ten|twenty) to) $/;
const MINUTES_BY_FRACTION: Record<string, number> = {
  half: 30,
  'half past': 30,
  'quarter past': 15,
  'quarter after': 15,
};

type Half = ClockMention['half'];

/** In "11-1pm" the start is in the morning, and in "3-5pm" it is not. */
function halfFromRangeEnd(
  text: string,
  end: number,
  hour: number,
): Half | null {
  const range = matchAt(RANGE_END, text, end);
  if (!range || hour < 1 || hour > 12) {
    return null;
  }
  const endsInMorning = (range[2] ?? range[3]) === 'a';
  const crossesTwelve = hour % 12 > Number(range[1] ?? 12) % 12;
  return endsInMorning === crossesTwelve ? 'pm' : 'am';
}

/** Which half of the day the figures are in, or null if they are no time. */
function halfOf(text: string, match: RegExpExecArray): Half | null {
  const [whole, hourText = '', separator, minuteText, dotted, lone, suffix] =
    match;
  const hour = Number(hourText);
  const end = match.index + whole.length;
  const meridiem = dotted ?? (separator === ':' ? lone : undefined);
  if (meridiem) {
    const isContradiction = meridiem === 'a' ? hour > 12 : hour === 0;
    return isContradiction ? 'unreadable' : meridiem === 'a' ? 'am' : 'pm';
  }
  if (lone) {
    return null;
  }
  if (suffix && /noon|mid/.test(suffix)) {
    return hour === 12 && !suffix.includes('night') ? 'pm' : 'unreadable';
  }
  if (separator === '') {
    return suffix && hourText.length === 2 ? '24h' : null;
  }
  if (suffix && !minuteText) {
    return suffix.includes('clock') ? 'bare' : null;
  }
  const lead = textBefore(text, match.index, 10);
  const shared = halfFromRangeEnd(text, end, hour);
  if (shared && (minuteText || text[end] !== ' ' || OPENS_RANGE.test(lead))) {
    return shared;
  }
  if (shared) {
    // "Guests: 2 - 7pm" may be a range, and "room 2 - 7pm" is not.
    return NUMBERS_SOMETHING_ELSE.test(lead) ? null : 'unreadable';
  }
  if (!minuteText) {
    return hour <= 12 &&
      INTRODUCES_HOUR.test(lead) &&
      matchAt(ENDS_BARE_HOUR, text, end)
      ? 'bare'
      : null;
  }
  // 10.30 is as likely a price, unless something says that a time is coming.
  if (separator === '.' && !suffix) {
    const isTime =
      INTRODUCES_TIME.test(lead) || matchAt(CONFIRMS_DOTTED, text, end);
    if (!isTime || INTRODUCES_PRICE.test(textBefore(text, match.index, 24))) {
      return null;
    }
  }
  const is24Hour =
    hour > 12 ||
    hourText.startsWith('0') ||
    separator === 'h' ||
    /h/.test(suffix ?? '');
  return is24Hour ? '24h' : 'open';
}

function readClock(text: string, match: RegExpExecArray): ClockMention | null {
  const word = match[7];
  const half = word
    ? word === 'midnight'
      ? 'unreadable'
      : 'pm'
    : halfOf(text, match);
  const hour = Number(match[1] ?? 12);
  const minute = Number(match[3] ?? 0);
  if (!half || hour > 24 || minute > 59) {
    return null;
  }
  const end = match.index + match[0].length;
  const zone = matchAt(ZONE_AFTER_CLOCK, text, end);
  const clock: ClockMention = {
    kind: 'clock',
    start: match.index,
    end: end + (zone?.[0].length ?? 0),
    hour,
    minute,
    half: hour === 24 ? 'unreadable' : half,
    zone: zone?.slice(1).find(Boolean) ?? null,
  };
  const fraction = match[3]
    ? undefined
    : FRACTION.exec(textBefore(text, match.index, 20))?.[1];
  if (fraction) {
    const minutes = MINUTES_BY_FRACTION[fraction];
    clock.start -= fraction.length + 1;
    clock.minute = minutes ?? 0;
    clock.half = minutes ? clock.half : 'unreadable';
  }
  return clock;
}

/** Every time of day in a text whose dates are blanked out. None for too many. */
export function findClockMentions(text: string): ClockMention[] {
  const clocks: ClockMention[] = [];
  const isComplete = forEachMatch(
    CLOCK,
    text,
    match => {
      const clock = readClock(text, match);
      if (clock) {
        clocks.push(clock);
        CLOCK.lastIndex = clock.end;
      }
    },
    MOST_FIGURES,
  );
  return isComplete ? clocks : [];
}
