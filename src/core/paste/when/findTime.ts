import { instantsShowing, wallTimeAt } from '../../time/zone';
import type { PasteContext, TextSpan } from '../types';
import {
  calendarOf,
  dateAt,
  hasDate,
  resolveDay,
  type Calendar,
} from './calendar';
import { CALLED_OFF } from './cues';
import { isForeign } from './language';
import { minuteOfDay } from './minuteOfDay';
import { findMoments } from './moments';
import { bookedDay, claimants } from './pairing';
import { passagesOf } from './passages';
import { castPassages, type CastPassage } from './roles';
import { declaredZones, isPhoneZone } from './zoneNames';

export interface FoundTime {
  instant: number;
  day: 'today' | 'tomorrow';
  spans: TextSpan[];
}

const minuteOf = ({ clock, heading, lead, wording, trail }: CastPassage) =>
  clock && minuteOfDay(clock, `${heading} ${lead}`, wording, trail);

/** Chats and mail apps stamp a message with a time alone on its line. */
function markBareStamps(
  cast: CastPassage[],
  calendar: Calendar,
  { now, timeZone }: PasteContext,
) {
  const { hour, minute } = wallTimeAt(now, timeZone);
  for (const passage of cast) {
    const { role, lead, trail, days, clock } = passage;
    if (
      role !== 'booking' ||
      !clock ||
      /[a-z]/.test(lead + trail) ||
      passage !== cast[0]
    ) {
      continue;
    }
    const day = resolveDay(days, calendar);
    const isEarlierToday =
      day === 0 && (minuteOf(passage) ?? clock.hour * 60) <= hour * 60 + minute;
    if (isEarlierToday || (day !== 'unknown' && day < 0)) {
      passage.role = 'sent';
    }
  }
}

/** The minute that every claim gives. "10:30" may repeat "10:30am". */
function agreedMinute(claims: CastPassage[]): number | null {
  const minutes = claims.map(minuteOf);
  const agreed = minutes.find(minute => minute !== null) ?? null;
  const repeatsIt = ({ clock }: CastPassage) =>
    agreed !== null &&
    (clock?.half === 'open' || clock?.half === 'bare') &&
    (clock.hour % 12) * 60 + clock.minute === agreed % (12 * 60);
  return claims.every(
    (claim, index) =>
      minutes[index] === agreed ||
      (minutes[index] === null && repeatsIt(claim)),
  )
    ? agreed
    : null;
}

/**
 * The time to be there, if it is today or tomorrow. Every time that isn't
 * explained as something else must agree with it: any doubt gives null.
 */
export function findTime(
  text: string,
  context: PasteContext,
): FoundTime | null {
  const moments = findMoments(text);
  if (
    !moments.some(({ clock }) => clock) ||
    !moments.some(({ days }) => days.length > 0)
  ) {
    return null;
  }
  const calendar = calendarOf(context);
  const cast = castPassages(text, passagesOf(text, moments));
  markBareStamps(cast, calendar, context);
  if (cast.some(({ role }) => role === 'unclear')) {
    return null;
  }

  const claims = claimants(cast.filter(({ role }) => role === 'booking'));
  const minute = agreedMinute(claims);
  const day = minute === null ? null : bookedDay(cast, claims, calendar);
  if (minute === null || !day || (day.daysAhead !== 0 && day.daysAhead !== 1)) {
    return null;
  }
  // "Tomorrow" in a message from another day is not tomorrow.
  const isStale =
    !hasDate(day.mentions) &&
    cast.some(
      ({ role, days }) =>
        role === 'sent' && days.length > 0 && resolveDay(days, calendar) !== 0,
    );
  if (isStale || CALLED_OFF.test(text) || isForeign(text)) {
    return null;
  }

  const wall = {
    ...dateAt(calendar, day.daysAhead),
    hour: Math.floor(minute / 60),
    minute: minute % 60,
  };
  // Clocks skip or repeat an hour when daylight saving changes.
  const [instant, repeat] = instantsShowing(wall, context.timeZone);
  if (instant === undefined || repeat !== undefined || instant <= context.now) {
    return null;
  }
  const zones = new Set([
    ...claims.flatMap(({ clock }) => clock?.zone ?? []),
    ...declaredZones(text),
  ]);
  if (![...zones].every(zone => isPhoneZone(zone, instant, context.timeZone))) {
    return null;
  }

  const shown = claims.find(({ days }) => days.length > 0) ?? claims[0];
  return {
    instant,
    day: day.daysAhead === 0 ? 'today' : 'tomorrow',
    spans: [...(shown ? [shown] : []), ...day.mentions],
  };
}
