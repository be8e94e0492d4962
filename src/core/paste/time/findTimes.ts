import { instantsShowing, localDayAt } from '../../time/zone';
import { MAX_MATCHES } from '../text/patterns';
import { maskSpans, textBefore, type TextSpan } from '../text/spans';
import type { PasteContext } from '../types';
import { findClocks } from './findClocks';
import { type DayMention, findDays } from './findDays';
import { isCalledOff } from './isCalledOff';
import { pairWithDays } from './pairWithDays';
import { readDay } from './readDay';
import { readHour } from './readHour';
import { roleOf, type TimeRole } from './roleOf';
import { declaredZone, shiftFrom } from './zones';

export interface TimeCandidate extends TextSpan {
  role: TimeRole;
  /** Every moment that it could mean, likeliest first. */
  instants: number[];
  /** The day, the hour and the zone leave no doubt that it is the first. */
  isSure: boolean;
  hasOwnDay: boolean;
  spans: TextSpan[];
}

const HEADS_MESSAGE = /(?:^|\n)[^\w\n]*(?:(?:sent|received|date|on)\W+){0,2}$/;

const isOldDate = ({ kind, readings }: DayMention) =>
  kind === 'date' && readings.every(days => days <= 0);

const instantsAt = (days: number, minute: number, zone: string) =>
  instantsShowing(
    { year: 1970, month: 1, day: 1 + days, hour: 0, minute },
    zone,
  );

/** Every time in the text, with its day. */
export function findTimes(source: string, context: PasteContext) {
  const { now, timeZone, locale } = context;
  const today = localDayAt(now, timeZone);
  const allDays = findDays(source, today, locale);
  const text = maskSpans(source, allDays, '§');
  const clocks = findClocks(text);
  if (Math.max(allDays.length, clocks.length) >= MAX_MATCHES) return [];

  const { phrases, stated } = pairWithDays(text, clocks, allDays);
  const isOff = isCalledOff(text);
  const times = phrases
    .map(phrase => ({ phrase, role: roleOf(text, phrase, isOff) }))
    .filter(({ phrase, role }) => phrase.days[0] || role !== 'excluded');
  // "Please arrive by 2:15" is on the day of the booking.
  const booking = times.find(t => t.phrase.days[0] && t.role !== 'excluded');
  const bookingDays = booking?.phrase.days ?? stated;
  const stamp = allDays
    .filter(({ readings }) => readings.every(days => days < 0))
    .find(day => HEADS_MESSAGE.test(textBefore(text, day)));
  const textZone = declaredZone(text);

  return times.map(({ phrase, role }): TimeCandidate => {
    const { start, end, clock } = phrase;
    const hasOwnDay = phrase.days.length > 0;
    const borrowed = role === 'arrival' ? bookingDays : stated;
    const days = hasOwnDay ? phrase.days : borrowed;
    const rivals = stated.filter(
      other => other.start > end && (role === 'bare' || isOldDate(other)),
    );
    const day = readDay(days, stamp, rivals);
    const dayWords = days.map(each => source.slice(each.start, each.end));
    const hour = readHour(text, clock, dayWords.join(' '));
    const written = day.readings.flatMap(ahead =>
      hour.minutes.flatMap(m => instantsAt(today + ahead, m, timeZone)),
    );

    const zone = clock.zone ?? textZone;
    const shift = zone ? shiftFrom(zone, written[0] ?? now, timeZone) : 0;
    const converted = shift ? written.map(instant => instant + shift) : [];
    // Also as written, since senders often have the wrong zone set.
    const instants = [...converted, ...written];
    // Daylight saving skips one hour and repeats another.
    const isLocal = shift === 0 && written.length === hour.minutes.length;
    const hasDay = day.isSure && (hasOwnDay || role !== 'bare');
    const isSure = hasDay && hour.isSure && isLocal;
    const spans = [{ start, end }, ...days];
    return { start, end, role, instants, isSure, hasOwnDay, spans };
  });
}
