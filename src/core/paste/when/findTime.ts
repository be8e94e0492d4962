import { instantsShowing } from '../../time/zone';
import type { PasteContext, TextSpan } from '../types';
import { calendarOf, dateAt, hasDate } from './calendar';
import { CALLED_OFF } from './cues';
import { isForeign } from './language';
import { agreedMinute } from './minuteOfDay';
import { findMoments } from './moments';
import { bookedDay, claimsAmong } from './pairing';
import { passagesOf, type Passage } from './passages';
import { castPassages } from './roles';
import { markStamps, wasSentAnotherDay } from './stamps';
import { declaredZones, isPhoneZone } from './zoneNames';

export interface FoundTime {
  instant: number;
  day: 'today' | 'tomorrow';
  spans: TextSpan[];
}

function zonesNamed(text: string, claims: Passage[]): string[] {
  const beside = claims.flatMap(({ clock }) => clock?.zone ?? []);
  return [...new Set([...beside, ...declaredZones(text)])];
}

/**
 * The time to be there, if it is today or tomorrow. Every time that isn't
 * explained as something else must agree with it: any doubt gives null.
 */
export function findTime(
  text: string,
  context: PasteContext,
): FoundTime | null {
  const { now, timeZone, locale } = context;
  const moments = findMoments(text);
  if (moments.length === 0) {
    return null;
  }
  const calendar = calendarOf(context);
  const cast = castPassages(text, passagesOf(text, moments));
  markStamps(cast, calendar);

  const claims = claimsAmong(cast);
  const minute = agreedMinute(claims);
  const day = minute === null ? null : bookedDay(claims, cast, calendar);
  if (minute === null || !day || (day.daysAhead !== 0 && day.daysAhead !== 1)) {
    return null;
  }

  const [instant, repeat] = instantsShowing(
    {
      ...dateAt(calendar, day.daysAhead),
      hour: Math.floor(minute / 60),
      minute: minute % 60,
    },
    timeZone,
  );
  // Clocks skip or repeat an hour when daylight saving changes.
  if (instant === undefined || repeat !== undefined || instant <= now) {
    return null;
  }

  const isInDoubt =
    cast.some(({ role }) => role === 'unclear') ||
    (!hasDate(day.mentions) && wasSentAnotherDay(cast, calendar)) ||
    CALLED_OFF.test(text) ||
    isForeign(text, locale) ||
    !zonesNamed(text, claims).every(zone =>
      isPhoneZone(zone, instant, timeZone),
    );
  if (isInDoubt) {
    return null;
  }

  const shown = claims.find(({ days }) => days.length > 0) ?? claims[0] ?? [];
  return {
    instant,
    day: day.daysAhead === 0 ? 'today' : 'tomorrow',
    spans: [shown, day.mentions].flat(),
  };
}
