import { MOST_MATCHES } from '../text/patterns';
import { blankOut, byStart } from '../text/spans';
import type { TextSpan } from '../types';
import { findClockMentions, type ClockMention } from './clockMentions';
import { findDayMentions, type DayMention } from './dayMentions';

/** Mentions written as one: "tomorrow (Thu 7 Jan) at 3pm". Either half may be missing. */
export interface Moment extends TextSpan {
  days: DayMention[];
  clock: ClockMention | null;
}

const LONGEST_LINK = 32;
const PUNCTUATION = String.raw`[^\w\n.!?;\u2588]`;
const LINK_WORD = String.raw`(?:at|on|the|of|from|between|for|around|about|approx\.?|sharp|starting|is|morning|afternoon|evening|night|in the)\b`;
const SAME_LINE_LINK = new RegExp(
  String.raw`^\.?(?:(?<=\.)(?=,)|(?<!\.))(?:${PUNCTUATION}|${LINK_WORD}|(?:time|date):|by $)*$`,
);
const NEXT_LINE_LINK = new RegExp(
  String.raw`^(?:${PUNCTUATION}|\n|\b(?:at|on|from)\b|(?:(?:start|appointment) )?(?:time|date)[:\n ])*$`,
);

const isDate = ({ kind }: DayMention) => kind === 'date' || kind === 'figures';
const clash = (a: DayMention, b: DayMention) =>
  a.kind === b.kind || (isDate(a) && isDate(b));

function canJoin(first: Moment, second: Moment): boolean {
  return !(
    (first.clock && second.clock) ||
    first.days.some(day => second.days.some(other => clash(day, other)))
  );
}

function joinNeighbours(
  text: string,
  moments: Moment[],
  isLink: (gap: string, first: Moment, second: Moment) => boolean,
): Moment[] {
  const joined: Moment[] = [];
  for (const moment of moments) {
    const last = joined[joined.length - 1];
    if (
      last &&
      moment.start - last.end <= LONGEST_LINK &&
      canJoin(last, moment) &&
      isLink(text.slice(last.end, moment.start), last, moment)
    ) {
      last.days.push(...moment.days);
      last.clock ??= moment.clock;
      last.end = moment.end;
    } else {
      joined.push(moment);
    }
  }
  return joined;
}

function linksOnOneLine(gap: string, first: Moment): boolean {
  const lastDay = first.days[first.days.length - 1];
  // The full stop of "Thu." or "7 Jan." ends no sentence.
  const isAbbreviation =
    gap.startsWith('. ') &&
    lastDay?.end === first.end &&
    lastDay.kind === 'weekday' &&
    lastDay.isShortName;
  return SAME_LINE_LINK.test(
    isAbbreviation ? gap.slice(1) : gap.replace(/^\.(?= at )/, ''),
  );
}

function linksAcrossLines(gap: string, first: Moment, second: Moment): boolean {
  const isWhole = ({ days, clock }: Moment) =>
    clock !== null && days.length > 0;
  return !isWhole(first) && !isWhole(second) && NEXT_LINE_LINK.test(gap);
}

/** Alone, "sat" and "sun" are ordinary words. */
const isStrayWord = ({ days: [day, ...others], clock }: Moment) =>
  !clock && others.length === 0 && day?.kind === 'weekday' && day.isShortName;

/** None unless the text has both a day and a time, and a sane number of them. */
export function findMoments(text: string): Moment[] {
  const days = findDayMentions(text);
  const clocks = days?.length ? findClockMentions(blankOut(text, days)) : [];
  if (!days || clocks.length === 0 || clocks.length > MOST_MATCHES) {
    return [];
  }
  const singles = [...days, ...clocks].sort(byStart).map((mention): Moment => {
    const { start, end } = mention;
    return mention.kind === 'clock'
      ? { start, end, days: [], clock: mention }
      : { start, end, days: [mention], clock: null };
  });
  const withinLines = joinNeighbours(text, singles, linksOnOneLine);
  return joinNeighbours(text, withinLines, linksAcrossLines).filter(
    moment => !isStrayWord(moment),
  );
}
