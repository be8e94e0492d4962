import { anyOf, finder, regex } from '../text/patterns';
import { leadOf, textBefore, trailOf } from '../text/sentences';
import type { TextSpan } from '../types';
import type { TimePhrase } from './pairWithDays';

export type TimeRole = 'excluded' | 'arrival' | 'labelled' | 'plain' | 'bare';

// A cue counts only where it touches its time. A masked day (§) may come between.
const LINK = '(?: (?:on|at|is|are|from|date|time)|,? §+)*';
const MOVED = anyOf(`
  mov(?:ed|ing), changed, rescheduled, rearranged, postponed, pushed, delayed,
  brought forward, switched, shifted, updated(?= from)`);
const CANCELLED = anyOf('cancell?ed, declined, rejected, denied, called off');

const STAMP = anyOf(`
  sent, received, delivered, read, posted, printed, placed, ordered, paid,
  issued, created, generated, submitted, made, dob, birth, last visit,
  (?:order|purchase|invoice|payment) (?:date|time)`);
const CUT_OFF = anyOf(`
  until, till?, through, thru, up to, before, after, no later than, deadline, cut-?off,
  (?<!(?:come|stop|swing|drop|pop|ready|(?:pick|collect)[a-z ]{0,20}) )by,
  expir(?:es?|y), charged,
  last (?:day|chance) to [a-z]+, (?:payment|balance|deposit) (?:is )?due`);
const END_OR_HOURS = anyOf(String.raw`
  ends?, finish(?:es)?, returns?, check[- ]?out, lands, arrives, duration, allow,
  (?<!doors |gates )opens?, closes?, closed, shuts, (?<!\d )hours,
  (?:tickets|prices) from`);
const REPLACED = anyOf(`
  (?:previous|original|old)(?:ly)?(?: [a-z]+)?(?: for)?, was, instead of, not,
  (?<!if you )can(?:'t|not) (?:do|make),
  (?:need|have) to move your, missed (?:you|your [a-z]+)`);
const ARRIVE = anyOf(`
  arrive, arrival, (?:be|get) t?here, be(?= at ¤+ by), check[- ]?in, report`);
const LABEL = anyOf(`
  when, time, date, starts?, begins, appointment, appt, reservation, booking,
  slot, pick[- ]?up, collection`);
/** The cues are English, so in another language a cut-off would pass for a booking. */
const FOREIGN = anyOf(`
  avant, jusqu'au, à, um, bis, vor, las, hasta, alle, ore, entro, om, às, até, kl`);

export const MOVED_FROM = regex`\b${MOVED}\b(?:(?! to ).){0,30} from${LINK}:? $`;
// Not from the line above: "Deposit paid" may well head the booking.
const STAMPED = regex`\b${STAMP}${LINK}(?::\s?|,? )[§, ]*$`;
const ASIDE_LEADS = [
  STAMPED,
  regex`\b(?:${CUT_OFF}|${END_OR_HOURS}|${REPLACED})${LINK}[:\s(-]+[§, ]*$`,
  regex`(?:^|\s)${FOREIGN}\.? $|[\u0370-\u1dff\u3040-\ud7af]`,
  MOVED_FROM,
];
const MAIL_DATE = /(?:^|\n)(?:from|subject):.*\n(?:.+\n){0,3}date: [§, ]*$/;
const ASIDE_TRAIL = regex`^ (?:daily|every|is the deadline)\b|^[^,]{0,45}\b(?:has been|is|was) (?:${MOVED}|no longer|not available|unavailable|now (?:on |at )?[\d§])`;
const ARRIVE_BY = regex`\b${ARRIVE}(?: (?:at|to) [a-z¤ ]{3,50}| \d+ min\w* early,?)?(?: (?:by|at|before|no later than|time|is|§+))*[:\s(]+$`;
const LABELLED = regex`\b${LABEL}(?: ?:\s?|\n| - )$|(?:⏰|📅|🗓) ?$`;
const NEW_TIME = regex`\b(?:new|rebooked|${MOVED} (?:to|for))\b`;

const findCancelling = finder`\b${anyOf(`
  (?:been|was|is|have|has|'ve|we|you)(?: now| successfully)? ${CANCELLED},
  (?:unable to|cannot|can't|could not) (?:confirm|accommodate|accept) your,
  (?:had|we have|we need) to cancel, was not approved,
  cancellation(?: confirm|: your| of your)`)}`;
const CANCELLED_HEADING = regex`(?:^|\n|: )(?:[a-z]+ ){0,2}${CANCELLED}(?: event)?(?:$|[\n:!.]| -)`;
const CONDITION =
  /\b(?:if|when|where|unless|once|any|should)\b|\b(?:that|which) $/;

/** Whether the text says that the booking is off, and not just what if it were. */
export const isCalledOff = (text: string) =>
  CANCELLED_HEADING.test(text) ||
  findCancelling(text).some(match => !CONDITION.test(leadOf(text, match)));

/** Whether a day or time is a stamp, a cut-off, an end, opening hours or replaced. */
export function isAside(text: string, span: TextSpan): boolean {
  const lead = leadOf(text, span);
  const isMailDate = MAIL_DATE.test(textBefore(text, span));
  return isMailDate || ASIDE_LEADS.some(cue => cue.test(lead));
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
  // Nothing is stamped tomorrow, so that is the booking's own day.
  if (follows(STAMPED) && days.some(day => Math.min(...day.readings) === 1)) {
    return 'plain';
  }
  const isWeekly = days[0] && days.every(({ kind }) => kind === 'weekday');
  const isOpeningHours = isWeekly && clock.isRange;
  if (isOpeningHours || isAside(text, phrase) || isAside(text, clock)) {
    return 'excluded';
  }
  if (follows(LABELLED)) {
    return 'labelled';
  }
  const isHeaded = follows(/:\s$/) && !clock.isRange;
  return isHeaded || follows(/(?:\b(?:at|is|for)|@) $/) ? 'plain' : 'bare';
}
