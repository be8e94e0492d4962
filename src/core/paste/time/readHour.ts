import { regex } from '../text/patterns';
import { leadOf, trailOf } from '../text/spans';
import type { ClockMention } from './findClocks';

const PART_OF_DAY = regex`^[ §]+(?:in the (?:morning|afternoon|evening)|at night(?! \w))`;
const MEAL = '(?:dinner|supper|drinks)';
/** Tells "dinner at" and "dinner is" from "dinner jacket". */
const AS_OCCASION = String.raw`(?:\W+§|:| (?:is|at|for|with|on|starts|booked|reservation)\b)`;
const EVENING_OUT = regex`\b(?:${MEAL}|concert|gig)${AS_OCCASION}`;
/** As likely at 9 in the evening as at 9 in the morning, but seldom later. */
const EARLY_EVENING_OUT = regex`\b(?:table|reservation|party|show|film|movie)${AS_OCCASION}`;
const FOR_A_MEAL = regex`^[ §]+for ${MEAL}`;

const surely = (minute: number) => ({ minutes: [minute], isSure: true });

/** Settles am or pm. Only a word attached to the clock or its day can say which. */
export function readHour(text: string, clock: ClockMention, dayWords: string) {
  const { minutes } = clock;
  const [first = 0, second] = minutes;
  const hour = Math.floor(first / 60);
  const trail = trailOf(text, clock);
  const attached = dayWords + (PART_OF_DAY.exec(trail)?.[0] ?? '');
  // "Tonight at 1" and "tonight at 12" are on the next calendar day.
  const isSmallHour = second === undefined ? hour <= 12 : hour < 4;
  if (clock.isDoubtful || (isSmallHour && attached.includes('night'))) {
    return { minutes, isSure: false };
  }
  if (!second || attached.includes('morning')) return surely(first);
  if (/afternoon|evening|night/.test(attached)) return surely(second);
  // 10:30 is in the morning for nearly every booking, and 7:30 is anyone's guess.
  const lead = leadOf(text, clock);
  const mayBeEvening =
    EVENING_OUT.test(lead) ||
    FOR_A_MEAL.test(trail) ||
    (hour <= 9 && EARLY_EVENING_OUT.test(lead));
  return {
    minutes: mayBeEvening || hour < 7 ? [second, first] : minutes,
    isSure: hour >= 9 && !mayBeEvening,
  };
}
