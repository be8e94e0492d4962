import { hasDate, isAnchored, resolveDay, type Calendar } from './calendar';
import { ATTENDANCE, CONFIRMS_THE_DAY, STATES_THE_DAY } from './cues';
import type { DayMention } from './dayMentions';
import { fullLead, standsAlone, type Passage } from './passages';
import type { CastPassage } from './roles';

export interface BookedDay {
  daysAhead: number;
  mentions: DayMention[];
}

const MOST_ASKED = 10;
const INTRODUCES_TIME = /(?:\b(?:at|your)|@) $/;
const SETS_TIME_APART = /(?:\b(?:to|from|between|is)|[,(|-]) ?$/;

const isAboutAttending = (passage: Passage) =>
  ATTENDANCE.test(`${fullLead(passage)} ${passage.trail}`);
const namesDay = ({ days }: Passage) => days.length > 0;

/** A time with no day beside it needs some other sign of being the booking's. */
function mayBorrowDay(passage: Passage, dayHolders: Passage[]): boolean {
  const isListed = (holder: Passage) =>
    standsAlone(holder) || holder.lead.endsWith(': ');
  if (standsAlone(passage) && dayHolders.some(isListed)) {
    return true;
  }
  const sharesSentence = dayHolders.some(
    ({ sentence }) => sentence === passage.sentence,
  );
  return (
    isAboutAttending(passage) ||
    INTRODUCES_TIME.test(passage.lead) ||
    passage.trail.startsWith(' at ') ||
    (sharesSentence && SETS_TIME_APART.test(passage.lead))
  );
}

/** The times that claim to be the booking. A remark far from it makes no claim. */
export function claimsAmong(cast: CastPassage[]): Passage[] {
  const timed = cast.filter(({ role, clock }) => role === 'booking' && clock);
  const datedParagraphs = new Set(
    timed.filter(namesDay).map(({ paragraph }) => paragraph),
  );
  if (datedParagraphs.size > 0) {
    return timed.filter(
      passage =>
        datedParagraphs.has(passage.paragraph) || isAboutAttending(passage),
    );
  }
  // Every claim must agree, so the first few are enough to ask.
  const dayHolders = cast.filter(
    passage =>
      namesDay(passage) &&
      (passage.role === 'booking' || passage.role === 'replaced'),
  );
  const isVouchedFor = timed
    .slice(0, MOST_ASKED)
    .some(passage => mayBorrowDay(passage, dayHolders));
  return isVouchedFor ? timed : [];
}

/** The passages that have a say in which day the claims are on. */
function witnessesTo(
  claims: Passage[],
  cast: CastPassage[],
  calendar: Calendar,
): Passage[] {
  const sentences = new Set(claims.map(({ sentence }) => sentence));
  const claimHasDay = claims.some(({ days }) => isAnchored(days));
  const claimHasDate = claims.some(({ days }) => hasDate(days));

  function hasSay(passage: Passage): boolean {
    const day = resolveDay(passage.days, calendar);
    const isDated = hasDate(passage.days);
    if (day === 0 && !isDated) {
      // "Today" turns up in all sorts of remarks.
      const isStated =
        standsAlone(passage) ||
        STATES_THE_DAY.test(passage.lead) ||
        CONFIRMS_THE_DAY.test(passage.trail);
      return !claimHasDay && (isStated || passage.wording !== 'today');
    }
    if (sentences.has(passage.sentence) || !claimHasDay) {
      return true;
    }
    if (claimHasDate) {
      // An earlier date is when the booking was made or the letter written.
      const isEarlier = day !== 'unknown' && day <= 0;
      return !isEarlier && (standsAlone(passage) || isAboutAttending(passage));
    }
    return isDated || standsAlone(passage) || isAboutAttending(passage);
  }

  const named = cast.filter(namesDay);
  const witnesses = named.filter(
    passage => passage.role === 'booking' && (passage.clock || hasSay(passage)),
  );
  // "Tomorrow's 2pm has moved to 4pm" keeps its day.
  return witnesses.length > 0
    ? witnesses
    : named.filter(
        ({ role, sentence }) => role === 'replaced' && sentences.has(sentence),
      );
}

/** The one day that every witness agrees on. */
export function bookedDay(
  claims: Passage[],
  cast: CastPassage[],
  calendar: Calendar,
): BookedDay | null {
  const witnesses = witnessesTo(claims, cast, calendar);
  const anchor =
    witnesses.find(({ days }) => hasDate(days)) ??
    witnesses.find(({ days }) => isAnchored(days));
  const daysAhead = anchor ? resolveDay(anchor.days, calendar) : 'unknown';
  if (!anchor || daysAhead === 'unknown') {
    return null;
  }
  const concurs = ({ days, clock, sentence }: Passage) => {
    if (!isAnchored(days)) {
      return resolveDay([...anchor.days, ...days], calendar) === daysAhead;
    }
    const day = resolveDay(days, calendar);
    // A message that calls today's date "tomorrow" came yesterday.
    const isStale =
      hasDate(anchor.days) &&
      !hasDate(days) &&
      day === daysAhead + 1 &&
      (!clock || sentence === anchor.sentence);
    return day === daysAhead || isStale;
  };
  return witnesses.every(concurs) ? { daysAhead, mentions: anchor.days } : null;
}
