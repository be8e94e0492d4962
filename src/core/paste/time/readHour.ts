import { type ClockMention, NOON } from './findClocks';

const HALF_AFTER_CLOCK =
  /^[ §]+(?:in the (?:morning|afternoon|evening)|at night)/;
const EVENING_OUT =
  /\b(?:dinner|supper|drinks|concert|gig|flight|party(?! of))\b/;
/** As likely at 9 in the evening as at 9 in the morning, but seldom later. */
const EARLY_EVENING_OUT = /\b(?:table|reservation|party|show|film|movie)\b/;

/** Settles am or pm, from the words of the clock's day and those around it. */
export function readHour(
  { minutes, isDoubtful }: ClockMention,
  words: { day: string; before: string; after: string },
): { minutes: number[]; isSure: boolean } {
  const [first = 0, second] = minutes;
  const hour = Math.floor(first / 60);
  const attached = words.day + (HALF_AFTER_CLOCK.exec(words.after)?.[0] ?? '');
  // "Tonight at 1" and "tonight at 12" are on the next calendar day.
  const isSmallHour = second === undefined ? first < NOON + 60 : hour < 4;
  if (isDoubtful || (isSmallHour && /night|nite/.test(attached))) {
    return { minutes, isSure: false };
  }
  if (second === undefined || attached.includes('morning')) {
    return { minutes: [first], isSure: true };
  }
  if (/afternoon|evening|night|nite/.test(attached)) {
    return { minutes: [second], isSure: true };
  }
  // 10:30 is in the morning for nearly every booking, and 7:30 is anyone's guess.
  const occasion =
    words.before + (/^[ §]+for .{0,20}/.exec(words.after)?.[0] ?? '');
  const mayBeEvening =
    EVENING_OUT.test(occasion) ||
    (hour <= 9 && EARLY_EVENING_OUT.test(occasion));
  return {
    minutes: mayBeEvening || hour < 7 ? [second, first] : minutes,
    isSure: hour >= 9 && !mayBeEvening,
  };
}
