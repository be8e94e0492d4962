import {
  hasDate,
  isAnchored,
  resolveDay,
  type Calendar,
  type DaysAhead,
} from './calendar';
import { ATTENDANCE } from './cues';
import type { DayMention } from './dayMentions';
import type { CastPassage } from './roles';

const isAboutAttending = ({ heading, lead, trail }: CastPassage) =>
  ATTENDANCE.test(`${heading} ${lead} ${trail}`);
const standsAlone = ({ lead, trail }: CastPassage) =>
  !/[a-z]/.test(lead + trail);
const isTimed = ({ clock }: CastPassage) => clock !== null;

/** The times that claim to be the booking. A remark far from it makes no claim. */
export function claimants(bookings: CastPassage[]): CastPassage[] {
  const timed = bookings.filter(isTimed);
  const dated = timed.filter(({ days }) => days.length > 0);
  const paragraphs = new Set(dated.map(({ paragraph }) => paragraph));
  return timed.filter(
    passage =>
      dated.length === 0 ||
      paragraphs.has(passage.paragraph) ||
      isAboutAttending(passage),
  );
}

export interface BookedDay {
  daysAhead: number;
  mentions: DayMention[];
}

/**
 * The one day that the booking's mentions agree on. Days count when they have a
 * time, share a sentence with one, or are said to be the booking's.
 */
export function bookedDay(
  cast: CastPassage[],
  claims: CastPassage[],
  calendar: Calendar,
): BookedDay | null {
  const sentences = new Set(claims.map(({ sentence }) => sentence));
  const hasOwnDay = claims.some(({ days }) => days.length > 0);
  const isSpokenToday = ({ days }: CastPassage) =>
    !hasDate(days) && resolveDay(days, calendar) === 0;
  const counts = (passage: CastPassage) =>
    isTimed(passage) ||
    standsAlone(passage) ||
    // "Today" turns up in all sorts of remarks.
    (isSpokenToday(passage)
      ? !hasOwnDay &&
        (sentences.has(passage.sentence) || isAboutAttending(passage))
      : sentences.has(passage.sentence) ||
        isAboutAttending(passage) ||
        !hasOwnDay ||
        hasDate(passage.days));

  let witnesses = cast.filter(
    passage =>
      passage.role === 'booking' && passage.days.length > 0 && counts(passage),
  );
  if (witnesses.length === 0) {
    // "Tomorrow's 2pm has moved to 4pm" keeps its day.
    witnesses = cast.filter(
      ({ role, sentence, days }) =>
        role === 'replaced' && days.length > 0 && sentences.has(sentence),
    );
  }

  const dated = witnesses.filter(({ days }) => hasDate(days));
  const anchor = dated[0] ?? witnesses.find(({ days }) => isAnchored(days));
  const daysAhead: DaysAhead = anchor
    ? resolveDay(anchor.days, calendar)
    : 'unknown';
  if (!anchor || daysAhead === 'unknown') {
    return null;
  }
  const concurs = (witness: CastPassage) => {
    if (!isAnchored(witness.days)) {
      return (
        resolveDay([...anchor.days, ...witness.days], calendar) === daysAhead
      );
    }
    const own = resolveDay(witness.days, calendar);
    // A message that says "tomorrow" beside today's date came yesterday.
    const isStale =
      hasDate(anchor.days) &&
      !hasDate(witness.days) &&
      own === daysAhead + 1 &&
      (!isTimed(witness) || witness.sentence === anchor.sentence);
    return own === daysAhead || isStale;
  };
  const shown = claims.find(({ days }) => days.length > 0)?.days ?? [];
  return witnesses.every(concurs)
    ? { daysAhead, mentions: [...anchor.days, ...shown] }
    : null;
}
