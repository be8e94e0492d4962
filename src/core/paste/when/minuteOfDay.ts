import { anyWordOf } from '../text/patterns';
import type { ClockMention } from './clockMentions';
import type { Passage } from './passages';

const SAYS_MORNING = new RegExp(
  anyWordOf('(?<!good_)morning breakfast brunch'),
);
const SAYS_LATER = new RegExp(
  anyWordOf(
    'tonight tonite (?<!good_)(?:afternoon|evening) night dinner supper lunch lunchtime',
  ),
);
const SAYS_NIGHT = new RegExp(anyWordOf('tonight tonite night'));
const HINTS_AT_EVENING = new RegExp(
  anyWordOf(
    'table party drinks bar pub club show concert gig movie film screening comedy doors tickets? restaurant flight dinner',
  ),
);
const FIRST_DAYTIME_HOUR = 9;

/** The hour on a 24-hour clock, for one written with no am or pm. */
function settleOpenHour(
  { hour, half }: ClockMention,
  wording: string,
): number | null {
  const isMorning = SAYS_MORNING.test(wording);
  const isLater = SAYS_LATER.test(wording);
  if (isMorning && !isLater) {
    return hour >= 4 && hour < 12 ? hour : null;
  }
  if (isLater && !isMorning) {
    if (/\b(?:lunch|afternoon)/.test(wording)) {
      return hour % 12 <= 6 ? (hour % 12) + 12 : null;
    }
    return hour >= 4 && hour < 12 ? hour + 12 : null;
  }
  // 10:30 is in the morning for nearly every booking, and 7:30 is anyone's guess.
  const isDaytime =
    hour === 12 ||
    (hour >= FIRST_DAYTIME_HOUR && !HINTS_AT_EVENING.test(wording));
  return half === 'open' && isDaytime && !isMorning ? hour : null;
}

function hourOf(clock: ClockMention, wording: string): number | null {
  switch (clock.half) {
    case 'am':
      // "12am" is often meant as noon, or as the end of the day named.
      return clock.hour === 12 && clock.minute === 0 ? null : clock.hour % 12;
    case 'pm':
      return (clock.hour % 12) + 12;
    case '24h':
      return clock.hour;
    case 'unreadable':
      return null;
    default:
      return settleOpenHour(clock, wording);
  }
}

/** Minutes after midnight, or null when the clock can be read two ways. */
export function minuteOfDay({
  clock,
  heading,
  lead,
  wording,
  trail,
}: Passage): number | null {
  const hour = clock && hourOf(clock, `${heading} ${lead} ${wording} ${trail}`);
  if (!clock || hour === null) {
    return null;
  }
  // "Tonight at 1am" is on the next calendar day.
  const isAfterMidnight =
    hour < 12 && SAYS_NIGHT.test(wording + trail.slice(0, ' night'.length));
  return isAfterMidnight ? null : hour * 60 + clock.minute;
}

/** The minute that every claim gives. A plain "3:30" may repeat "3:30pm". */
export function agreedMinute(claims: Passage[]): number | null {
  const minutes = claims.map(minuteOfDay);
  const agreed = minutes.find(minute => minute !== null) ?? null;
  if (agreed === null) {
    return null;
  }
  const repeatsIt = ({ clock }: Passage) =>
    (clock?.half === 'open' || clock?.half === 'bare') &&
    (clock.hour % 12) * 60 + clock.minute === agreed % (12 * 60);
  const allAgree = claims.every((claim, index) =>
    minutes[index] === null ? repeatsIt(claim) : minutes[index] === agreed,
  );
  return allAgree ? agreed : null;
}
