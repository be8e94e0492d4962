import { anyOf, finder, regex } from '../text/patterns';
import { leadOf, textBefore, trailOf } from '../text/sentences';
import type { TextSpan } from '../types';
import type { TimePhrase } from './pairWithDays';

export type TimeRole = 'excluded' | 'arrival' | 'labelled' | 'plain' | 'bare';

// A cue counts only where it touches its time. A masked day (§) may come between.
const LINK = '(?: (?:on|at|is|are|from|date|time)|,? §+)*';
const MOVED = anyOf('moved, changed, rescheduled, postponed, pushed back');
const CANCELLED = anyOf('cancell?ed, declined, rejected, denied, called off');

const STAMP = anyOf(`
  sent, received, delivered, read, posted, printed, placed, ordered, paid,
  charged, issued, created, generated, submitted, made, dob, birth,
  (?:order|purchase|invoice|payment) (?:date|time)`);
const CUT_OFF = anyOf(`
  until, till?, through, up to, before, after, no later than, deadline, cut-?off,
  (?<!(?:come|stop|swing|drop|pop|ready|up|collect) )by, expir(?:es?|y),
  last (?:day|chance) to [a-z]+, (?:payment|balance|deposit) (?:is )?due`);
const END_OR_HOURS = anyOf(String.raw`
  ends?, finish(?:es)?, returns?, check[- ]?out, lands, arrives, duration, allow,
  (?<!doors |gates )opens?, closes?, closed, shuts, (?<!\d )hours,
  (?:tickets|prices) from`);
const REPLACED = anyOf(`
  (?:previous|original|old)(?:ly)?(?: [a-z]+)?(?: for)?, was, instead of, not,
  was (?:scheduled|booked) for, (?<!if you )can(?:'t|not) (?:do|make),
  (?:need|have) to move your, missed (?:you|your [a-z]+)`);
const ARRIVE = anyOf(`
  arrive, arrival, be here, be there, get here, get there, check[- ]?in, report`);
const LABEL = anyOf(`
  when, time, date, starts?, begins, appointment, appt, reservation, booking,
  slot, pick[- ]?up, collection`);
/** The cues are English, so in another language a cut-off would pass for a booking. */
const FOREIGN = anyOf(`
  avant, jusqu'au, à, um, bis, vor, las, hasta, alle, ore, entro, om, às, até, kl`);

export const MOVED_FROM = regex`\b${MOVED}\b(?:(?! to ).){0,30} from${LINK}:? $`;
const ASIDE_LEADS = [
  // Not from the line above: "Deposit paid" may well head the booking.
  regex`\b${STAMP}${LINK}(?::\s?|,? )[§, ]*$`,
  regex`\b(?:${CUT_OFF}|${END_OR_HOURS}|${REPLACED})${LINK}[:\s(-]+[§, ]*$`,
  regex`(?:^|\s)${FOREIGN}\.? $|[\u0370-\u1dff\u3040-\ud7af]`,
  MOVED_FROM,
];
const MAIL_DATE = /(?:^|\n)(?:from|subject):.*\n(?:.+\n){0,3}date: [§, ]*$/;
const ASIDE_TRAIL = regex`^ (?:daily|every)\b|^[^,]{0,45}\b(?:has been|is|was) (?:${MOVED}|no longer|not available|unavailable|now (?:on |at )?[\d§])`;
const ARRIVE_BY = regex`\b${ARRIVE}(?: (?:at|to) [a-z ]{3,25})?(?: (?:by|at|before|no later than|time|is|§+))*[:\s(]+$`;
const LABELLED = regex`\b${LABEL}(?: ?:\s?|\n| - )$|(?:⏰|📅|🗓) ?$`;
const NEW_TIME = regex`\b(?:new|rebooked|${MOVED} (?:to|for))\b`;

const findCancelling = finder`\b(?:(?:been|was|is|have|has|'ve)(?: now| successfully)? ${CANCELLED}|(?:had|we have|we need) to cancel|cancellation confirm)`;
const CANCELLED_HEADING = regex`(?:^|\n|: )(?:[a-z]+ ){0,2}${CANCELLED}(?: event)?(?:$|[\n:!.]| -)`;
const CONDITION = /\b(?:if|when|unless|once|any|should)\b|\b(?:that|which) $/;

/** Whether the text says that the booking is off, and not just what if it were. */
export const isCalledOff = (text: string) =>
  CANCELLED_HEADING.test(text) ||
  findCancelling(text).some(match => !CONDITION.test(leadOf(text, match)));

/** Whether a day or time is a stamp, a cut-off, an end, opening hours or replaced. */
export function isAside(text: string, span: TextSpan): boolean {
  const lead = leadOf(text, span);
  const isMailDate = MAIL_DATE.test(textBefore(text, span));
  const isClosed = /^\W+closed/.test(text.slice(span.end, span.end + 9));
  return isMailDate || isClosed || ASIDE_LEADS.some(cue => cue.test(lead));
}

export function roleOf(
  text: string,
  phrase: TimePhrase,
  isOff: boolean,
): TimeRole {
  const { clock, days } = phrase;
  // A cue may stand before the day, or between the day and the clock.
  const leads = [leadOf(text, phrase), leadOf(text, clock)];
  const follows = (cue: RegExp) => leads.some(lead => cue.test(lead));
  if (isOff ? !follows(NEW_TIME) : ASIDE_TRAIL.test(trailOf(text, phrase))) {
    return 'excluded';
  }
  if (follows(ARRIVE_BY)) {
    return 'arrival';
  }
  const isWeekly = days[0] && days.every(({ kind }) => kind === 'weekday');
  const isOpeningHours = isWeekly && clock.isRange;
  if (isOpeningHours || isAside(text, phrase) || isAside(text, clock)) {
    return 'excluded';
  }
  if (follows(LABELLED)) {
    return 'labelled';
  }
  return follows(/(?:\b(?:at|is|for)|@) $/) ? 'plain' : 'bare';
}
