import { forEachMatch } from '../text/patterns';
import { textBefore } from '../text/spans';
import * as cue from './cues';
import type { Passage } from './passages';

export type Role =
  /** May be the time to be there. */
  | 'booking'
  /** When the message was written. */
  | 'sent'
  | 'replaced'
  | 'rangeEnd'
  /** Opening hours, cut-offs, receipts and the like. */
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

function roleOf(
  passage: Passage,
  earlier: CastPassage | undefined,
  text: string,
  isJourney: boolean,
): Role {
  const inRange = earlier && roleInRange(earlier, passage);
  if (inRange) {
    return inRange;
  }
  if (isSentStamp(passage, text)) {
    return 'sent';
  }
  const { heading, trail, clock, days } = passage;
  const lead = afterLastTurn(
    heading ? `${heading}: ${passage.lead}` : passage.lead,
  );
  if (cue.REPLACED_LEAD.test(lead) || cue.REPLACED_TRAIL.test(trail)) {
    return 'replaced';
  }
  if (
    cue.ASIDE_LEAD.test(lead) ||
    cue.ASIDE_TRAIL.test(trail) ||
    (days[0]?.kind === 'weekday' &&
      cue.WEEKDAY_RANGE.test(textBefore(text, passage.start, 20))) ||
    (isJourney && cue.FAR_END.test(lead)) ||
    (!clock && days[0]?.kind === 'relative' && cue.PLEASANTRY.test(lead))
  ) {
    return 'aside';
  }
  // "Open 9am on weekdays, 10am tomorrow": the second time is more of the same.
  const carriesOn =
    earlier &&
    earlier.role !== 'sent' &&
    lead === passage.lead &&
    !cue.ATTENDANCE.test(lead) &&
    !(earlier.role === 'replaced' && lead.endsWith(' to '));
  return carriesOn ? earlier.role : 'booking';
}

/** Says what each date and time is about, from the wording around it. */
export function castPassages(text: string, passages: Passage[]): CastPassage[] {
  const isJourney = cue.JOURNEY.test(text);
  const cast: CastPassage[] = [];
  let opener: CastPassage | undefined;
  for (const passage of passages) {
    const earlier = opener?.sentence === passage.sentence ? opener : undefined;
    const role = roleOf(passage, earlier, text, isJourney);
    const member = Object.assign(passage, { role });
    if (role === 'rangeEnd' && earlier) {
      // In "2-4pm EST tomorrow" the day and the zone are the start's too.
      earlier.days = earlier.days.length > 0 ? earlier.days : passage.days;
      earlier.trail = passage.trail;
      if (earlier.clock && passage.clock) {
        earlier.clock.zone ??= passage.clock.zone;
      }
      if (cue.ASIDE_TRAIL.test(passage.trail)) {
        earlier.role = 'aside';
      }
    } else {
      cast.push(member);
      opener = member;
    }
  }
  return cast;
}
