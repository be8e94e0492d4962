import { anyOf, regex } from '../text/patterns';
import type { TextSpan } from '../text/spans';
import { inOneSentence, leadOf, textBetween } from '../text/spans';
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
  is, are, for, on, see you,
  (?:appointment|reservation|your (?:table|booking|visit))[^,]*`)}) [^\w\n]*$`;

/** Whether the day is said to be the booking's, unlike "call us today". */
function isStated(text: string, day: DayMention): boolean {
  const lead = leadOf(text, day);
  if (!/^\W*$|\n$/.test(lead)) return STATES_THE_DAY.test(lead);
  // A day may head a line, but not as in "Friday Club" or "Today's special".
  const asHeading = day.kind === 'weekday' ? /^,? §/ : /^(?!'| (?!is )[a-z])/;
  return asHeading.test(text.slice(day.end, day.end + 4));
}

/** Which of the clocks on either side of a day touches it. */
function ownerOf(text: string, day: DayMention, around: TimePhrase[]) {
  const touching = around.filter(({ clock }) =>
    TOUCHING.test(textBetween(text, day, clock)),
  );
  const beside = touching.filter(p => inOneSentence(text, day, p.clock));
  // A clock that has its day takes no second one from the next sentence.
  const isOpen = ({ start, clock }: TimePhrase) =>
    start === clock.start || day.start < clock.start;
  return beside.find(isOpen) ?? beside[0] ?? touching.find(isOpen);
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
    while ((clocks[next]?.start ?? Infinity) < day.start) next++;
    // The day on which a range ends says nothing about its start.
    if (day.start < (clocks[next - 1]?.end ?? 0)) continue;
    const around = phrases.slice(Math.max(0, next - 1), next + 1);
    const owner = ownerOf(text, day, around);
    if (owner) {
      owner.days.push(day);
      owner.start = Math.min(owner.start, day.start);
      owner.end = Math.max(owner.end, day.end);
    } else if (!isAside(text, day)) {
      const beside = around.filter(p => inOneSentence(text, day, p.clock));
      beside.forEach(phrase => phrase.nearby.push(day));
      if (!beside[0] && isStated(text, day)) stated.push(day);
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
      own.push(...nearby.filter(({ kind }) => kind === 'date'));
    }
  });
  return { phrases, stated: stated.slice(0, MAX_STATED_DAYS) };
}
