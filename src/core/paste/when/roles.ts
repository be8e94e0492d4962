import { forEachMatch } from '../text/patterns';
import { textBefore } from '../text/spans';
import * as cue from './cues';
import { fullLead, type Passage } from './passages';

export type Role =
  /** May be the time to be there. */
  | 'booking'
  /** When the message was written. */
  | 'sent'
  | 'replaced'
  | 'rangeEnd'
  | 'openingHours'
  /** Cut-offs, receipts, end times and the like. */
  | 'aside'
  /** Either the booking or what it replaced, and the wording can't tell. */
  | 'unclear';

export interface CastPassage extends Passage {
  role: Role;
}

const RANGE_LINK =
  /^\)?(?: ?[-~>\u2192] ?| ?-> ?| (?:to|till?|until|through) )$/;
const ARROW = /[>\u2192]/;
const LINE_ABOVE = /(?:^|\n)[^\n]*\n$/;
const HEADER_BELOW = /^[^\n]{0,12}\n(?:subject|to|from): /;
const NEARBY = 120;

function afterLastTurn(lead: string): string {
  let start = 0;
  forEachMatch(cue.TURN, lead, match => {
    start = match.index + match[0].length;
  });
  return lead.slice(start);
}

/** The role of the second time in "2pm to 4pm", or null if it is no such pair. */
function roleInRange(first: CastPassage, second: Passage): Role | null {
  if (!first.clock || !second.clock) {
    return null;
  }
  const link = second.lead;
  const opening = first.lead + first.wording;
  if (
    !RANGE_LINK.test(link) &&
    !(link === ' and ' && /\bbetween\s/.test(opening))
  ) {
    return null;
  }
  if (first.role === 'replaced') {
    return ARROW.test(link) ||
      (link === ' to ' && cue.ANNOUNCES_CHANGE.test(first.lead))
      ? 'booking'
      : 'rangeEnd';
  }
  // "We moved your visit tomorrow from 2pm to 4pm" may be no range.
  const mayBeChange =
    ARROW.test(link) ||
    (link === ' to ' && cue.ANNOUNCES_CHANGE.test(afterLastTurn(first.lead)));
  return mayBeChange && first.role === 'booking' ? 'unclear' : 'rangeEnd';
}

function isSentStamp(
  { start, end, lead, clock }: Passage,
  text: string,
): boolean {
  const after = text.slice(end, end + NEARBY);
  if (lead === 'date: ') {
    const above = LINE_ABOVE.exec(
      textBefore(text, start - lead.length, NEARBY),
    )?.[0];
    return cue.MAIL_HEADER.test(above ?? '') || HEADER_BELOW.test(after);
  }
  return (
    cue.SENT_LEAD.test(lead) || (clock !== null && cue.SENT_TRAIL.test(after))
  );
}

const isBare = ({ lead }: Passage) => !/[a-z]/.test(lead);

function isAside(passage: Passage, lead: string): boolean {
  const { wording, trail, clock, days } = passage;
  return (
    cue.CUT_OFF_LEAD.test(lead) ||
    (cue.ASIDE_LEAD.test(lead) && !cue.NAMES_BOOKING.test(lead)) ||
    cue.ASIDE_TRAIL.test(trail) ||
    ((cue.DUE_BY.test(lead) || cue.DUE_BY.test(wording)) &&
      !cue.BEING_THERE.test(lead)) ||
    (!clock && days[0]?.kind === 'relative' && cue.PLEASANTRY.test(lead))
  );
}

function isOpeningHours(passage: Passage, lead: string, text: string): boolean {
  const recurs =
    passage.days[0]?.kind === 'weekday' &&
    (passage.wording.includes('days') ||
      cue.WEEKDAY_RANGE.test(textBefore(text, passage.start, 20)));
  return (
    recurs || (cue.OPENING_HOURS.test(lead) && !cue.NAMES_BOOKING.test(lead))
  );
}

/** The role that a passage with no cue of its own takes from the one before. */
function carriedRole(
  passage: Passage,
  lead: string,
  previous: CastPassage,
): Role | null {
  if (previous.sentence !== passage.sentence) {
    const isNextRow =
      previous.sentence + 1 === passage.sentence &&
      previous.paragraph === passage.paragraph;
    return isNextRow && previous.role === 'openingHours' && isBare(passage)
      ? previous.role
      : null;
  }
  const startsAfresh =
    previous.role === 'sent' ||
    (previous.role === 'replaced' && lead.endsWith(' to ')) ||
    lead !== passage.lead ||
    cue.ATTENDANCE.test(lead);
  return startsAfresh ? null : previous.role;
}

function roleOf(
  passage: Passage,
  previous: CastPassage | undefined,
  text: string,
  hasSetOff: boolean,
): Role {
  const inRange =
    previous?.sentence === passage.sentence && roleInRange(previous, passage);
  if (inRange) {
    return inRange;
  }
  if (isSentStamp(passage, text)) {
    return 'sent';
  }
  const lead = afterLastTurn(fullLead(passage));
  if (cue.REPLACED_LEAD.test(lead) || cue.REPLACED_TRAIL.test(passage.trail)) {
    return 'replaced';
  }
  if (isOpeningHours(passage, lead, text)) {
    return 'openingHours';
  }
  if (isAside(passage, lead) || (hasSetOff && cue.FAR_END.test(lead))) {
    return 'aside';
  }
  return (previous && carriedRole(passage, lead, previous)) ?? 'booking';
}

/** In "2-4pm EST tomorrow" the zone and the day are the start's too. */
function absorbRangeEnd(start: CastPassage, end: Passage) {
  if (start.days.length === 0) {
    start.days = end.days;
  }
  if (start.clock && end.clock) {
    start.clock.zone ??= end.clock.zone;
  }
  start.trail = end.trail;
  if (cue.REPLACED_TRAIL.test(end.trail)) {
    start.role = 'replaced';
  } else if (start.role === 'booking' && cue.ASIDE_TRAIL.test(end.trail)) {
    start.role = 'aside';
  }
}

/** Says what each date and time is about, from the wording around it. */
export function castPassages(text: string, passages: Passage[]): CastPassage[] {
  const cast: CastPassage[] = [];
  let hasSetOff = false;
  for (const passage of passages) {
    const previous = cast[cast.length - 1];
    const role = roleOf(passage, previous, text, hasSetOff);
    if (role === 'rangeEnd' && previous) {
      absorbRangeEnd(previous, passage);
    } else {
      cast.push(Object.assign(passage, { role }));
      hasSetOff ||= cue.NEAR_END.test(fullLead(passage));
    }
  }
  return cast;
}
