import { anyOf, regex } from '../text/patterns';
import { inOneSentence, leadOf, textBetween } from '../text/sentences';
import type { TextSpan } from '../types';
import type { ClockMention } from './findClocks';
import type { DayMention } from './findDays';
import { isAside } from './roleOf';

/** Spans a clock and the days that touch it, as in "tomorrow (9 June) at 3pm". */
export interface TimePhrase extends TextSpan {
  clock: ClockMention;
  days: DayMention[];
  /** Days in its sentence that touch no clock. */
  nearby: DayMention[];
}

const MAX_STATED_DAYS = 6;

const MARKS = String.raw`[^a-z\d.!?¤]*`;
const FILLER = anyOf(`
  at, on, or, from, between, by, for, around, starts?, starting, (?:[a-z]+ )?time`);
const TOUCHING = regex`^(?!\n{3})(?:\.(?=,| on | §| $))?${MARKS}(?:${FILLER}\b${MARKS}){0,3}$`;
const STATES_THE_DAY = regex`(?::|\b${anyOf(`
  is, are, for, see you,
  (?:appointment|reservation|your (?:table|booking|visit))[^,]*`)}(?: on)?) [^\w\n]*$`;

/** Whether the day is said to be the booking's, unlike "call us today". */
function isStated(text: string, day: DayMention): boolean {
  const lead = leadOf(text, day);
  // A day may head a line, but not as in "Sun Valley" or "Today's special".
  const asHeading = day.kind === 'weekday' ? /^,? §/ : /^(?!'| (?!is )[a-z])/;
  return /^\W*$|\n$/.test(lead)
    ? asHeading.test(text.slice(day.end, day.end + 4))
    : STATES_THE_DAY.test(lead);
}

/** Gives each clock its days. `stated` are the booking's, but beside no clock. */
export function pairWithDays(
  text: string,
  clocks: ClockMention[],
  days: DayMention[],
) {
  const phrases = clocks.map((clock): TimePhrase => {
    return { start: clock.start, end: clock.end, clock, days: [], nearby: [] };
  });
  const stated: DayMention[] = [];
  let next = 0;
  for (const day of days) {
    while ((clocks[next]?.start ?? Infinity) < day.start) {
      next++;
    }
    const around = phrases.slice(Math.max(0, next - 1), next + 1);
    const beside = around.filter(({ clock }) =>
      inOneSentence(text, day, clock),
    );
    const touching = around.filter(({ clock }) =>
      TOUCHING.test(textBetween(text, day, clock)),
    );
    // A clock that has its day takes no second one from the next sentence.
    const isOpen = (phrase: TimePhrase) =>
      phrase.start === phrase.clock.start || day.start < phrase.clock.start;
    const owner =
      touching.find(phrase => beside.includes(phrase) && isOpen(phrase)) ??
      touching.find(phrase => beside.includes(phrase) || isOpen(phrase));
    if (owner) {
      owner.days.push(day);
      owner.start = Math.min(owner.start, day.start);
      owner.end = Math.max(owner.end, day.end);
    } else if (beside[0] && !isAside(text, day)) {
      beside.forEach(phrase => phrase.nearby.push(day));
    } else if (isStated(text, day) && !isAside(text, day)) {
      stated.push(day);
    }
  }

  phrases.forEach((phrase, index) => {
    const { days: own, nearby } = phrase;
    if (own.length === 0) {
      // Both times of "tomorrow at 10am or 2pm" are on that day.
      const sibling = [phrases[index - 1], phrases[index + 1]].find(
        other => other?.days[0] && inOneSentence(text, phrase, other),
      );
      phrase.days = nearby[0] ? nearby : (sibling?.days ?? []);
    } else if (!own.some(({ kind }) => kind === 'date')) {
      // "Tomorrow at 1pm is your session (23 October)" is on that date.
      own.push(...nearby.filter(({ kind }) => kind !== own[0]?.kind));
    }
  });
  return { phrases, stated: stated.slice(0, MAX_STATED_DAYS) };
}
