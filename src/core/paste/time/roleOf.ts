import { anyOf, regex } from '../text/patterns';
import { leadOf, textBefore, type TextSpan, trailOf } from '../text/spans';
import type { TimePhrase } from './pairWithDays';

/** A plain time follows a word such as "at", and a bare one follows nothing. */
export type TimeRole = 'excluded' | 'arrival' | 'labelled' | 'plain' | 'bare';

const STAMP = anyOf(`
  sent, received, delivered, read, posted, printed, placed, ordered, paid,
  issued, created, generated, submitted, made, dob, birth, last visit,
  (?:order|purchase|invoice|payment) (?:date|time)`);
const CUT_OFF = anyOf(`
  until, till?, through, thru, up to, before, after, no later than, deadline,
  cut-?off, expires?, expiry, charged, released, last (?:day|chance) to [a-z]+,
  (?:payment|balance|deposit) (?:is )?due,
  (?<!(?:come|stop|swing|drop|pop|ready|(?:pick|collect)[a-z ]{0,20}) )by`);
const END_OR_HOURS = anyOf(String.raw`
  ends?, ending, finish(?:es)?, (?<!please )returns?, check[- ]?out, lands,
  arrives, duration, allow, (?<!doors |gates )opens?, closes?, closed, shuts,
  (?<!\d )hours, (?:tickets|prices) from`);
const REPLACED = anyOf(`
  (?:previous|original|old)(?:ly)?(?: [a-z]+)?(?: for)?, was, instead of, not,
  (?:i|we) can(?:'t|not) (?:do|make), missed (?:you|your [a-z]+)`);
const MOVED = anyOf(`
  moved, moving, (?:we|i) (?:need|have) to move, changed, re-?scheduled, pushed,
  rearranged, postponed, delayed, brought forward, switched, updated(?= from)`);
const ARRIVE = anyOf(`
  arrive, arriving, arrival, (?:be|get) (?:t?here|at|to|on site), check[- ]?in,
  sign in, come in, show up, report(?= to| at| by| time)`);
const LABEL = anyOf(`
  when, time, date, starts?, begins, appointment, appt, reservation, booking,
  slot, pick[- ]?up, collection`);
/** The cues are English, so in another language a cut-off would pass for a booking. */
const FOREIGN = anyOf(`
  avant, à, um, bis, vor, las, hasta, alle, ore, entro, om, às, até, kl`);

/** A cue counts only where it touches its time, with no more than these between. */
const LINK = '(?: (?:on|at|is|are|from|date|(?:& |and )?time)|,? §+)*';
export const MOVED_FROM = regex`\b${MOVED}\b(?:(?:(?! to ).){0,30} from| your)${LINK}:? $`;
// Not from the line above: "Deposit paid" may well head the booking.
const STAMPED = regex`\b${STAMP}${LINK}(?::\s?|,? )[§, ]*$`;
const ASIDE_LEADS = [
  STAMPED,
  regex`\b(?:${CUT_OFF}|${END_OR_HOURS}|${REPLACED})${LINK}[:\s(-]+[§, ]*$`,
  regex`(?:^|\s)${FOREIGN}\.? $|[\u0370-\u1dff\u3040-\ud7af]`,
  MOVED_FROM,
];
const GONE = anyOf(String.raw`
  ${MOVED}, no longer, not available, unavailable, now (?:on |at )?[\d§]\S*`);
const ASIDE_TRAIL = regex`^ (?:daily|every)\b|^[^,]{0,45}\b(?:has been|is|was) ${GONE}`;
const MAIL_DATE = /(?:^|\n)(?:from|subject):.*\n(?:.+\n){0,3}date: [§, ]*$/;
/** "Arrive 10 minutes early at the desk by", but not "sign in to pay by". */
const WHERE = String.raw`(?: \d+ min)?(?:(?!cancel|pay|confirm)[a-z¤§, ]){0,50}`;
const HOW = `${WHERE} (?:by|at|for|around|before|than|early)`;
const ARRIVE_BY = regex`\b(?<!not |n't |if you )${ARRIVE}(?! opens)(?:${HOW})?${LINK}[:\s(]+$`;
const LABELLED = regex`\b${LABEL}(?: ?:\s?|\n| - )$|(?:⏰|📅|🗓) ?$`;
const ANNOUNCED = regex`\byour(?: [a-z-]+){1,3} is${LINK} $`;
const NEW_TIME = regex`\b(?:new|rebooked|${MOVED} (?:to|for))\b`;

/** Whether a day or time is a stamp, a cut-off, an end, opening hours or replaced. */
export function isAside(text: string, span: TextSpan): boolean {
  const lead = leadOf(text, span);
  const isMailDate = MAIL_DATE.test(textBefore(text, span));
  return isMailDate || ASIDE_LEADS.some(cue => cue.test(lead));
}

/** In a text that calls the booking off, only a new time is left. */
export function roleOf(text: string, at: TimePhrase, isOff: boolean): TimeRole {
  const { clock, days } = at;
  // A cue may stand before the day, or between the day and the clock.
  const [lead, clockLead] = [leadOf(text, at), leadOf(text, clock)];
  const follows = (cue: RegExp) => cue.test(lead) || cue.test(clockLead);
  if (isOff && !follows(NEW_TIME)) return 'excluded';
  if (ASIDE_TRAIL.test(trailOf(text, at))) return 'excluded';
  if (follows(ARRIVE_BY)) return 'arrival';

  // Nothing is stamped tomorrow, so that is the booking's own day.
  const isTomorrow = days.some(day => day.readings[0] === 1);
  if (isTomorrow && follows(STAMPED)) return 'plain';
  if (isAside(text, at) || isAside(text, clock)) return 'excluded';
  // A range on a weekday gives the opening hours.
  const isWeekly = days[0] && days.every(({ kind }) => kind === 'weekday');
  if (isWeekly && clock.isRange) return 'excluded';

  if (follows(LABELLED) || follows(ANNOUNCED)) return 'labelled';
  const isHeaded = follows(/:\s$/) && !clock.isRange;
  return isHeaded || follows(/(?:\b(?:at|is|for)|@) $/) ? 'plain' : 'bare';
}
