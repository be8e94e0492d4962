import { instantsShowing, localDayAt } from '../../time/zone';
import { MAX_MATCHES } from '../text/patterns';
import { leadOf, textBefore, trailOf } from '../text/sentences';
import { DAY_MASK, maskSpans } from '../text/spans';
import type { PasteContext, TextSpan } from '../types';
import { findClocks } from './findClocks';
import { type DayMention, findDays, resolveDay } from './findDays';
import { pairWithDays } from './pairWithDays';
import { readHour } from './readHour';
import { isCalledOff, roleOf, type TimeRole } from './roleOf';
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

/** Every time in the text, with its day. */
export function findTimes(source: string, context: PasteContext) {
  const { now, timeZone, locale } = context;
  const today = localDayAt(now, timeZone);
  const allDays = findDays(source, today, locale);
  const text = maskSpans(source, allDays, DAY_MASK);
  const clocks = findClocks(text);
  if (!clocks[0] || Math.max(allDays.length, clocks.length) >= MAX_MATCHES) {
    return [];
  }
  const { phrases, stated } = pairWithDays(text, clocks, allDays);
  const isOff = isCalledOff(text);
  const textZone = declaredZone(text);
  const statedDays = resolveDay(stated).readings;
  const sentOn = allDays
    .filter(({ readings }) => readings.every(days => days < 0))
    .find(day => HEADS_MESSAGE.test(textBefore(text, day)))?.readings[0];

  /** "Tomorrow" is in doubt if the message is old, or states another day. */
  function readDay(mentions: DayMention[]) {
    const day = resolveDay(mentions);
    const [said = 0] = day.readings;
    const others = sentOn ? [sentOn + said] : statedDays;
    if (day.isSure && !day.isDated && others.length && !others.includes(said)) {
      return { readings: [...others, said], isSure: false };
    }
    return mentions[0] ? day : { readings: [0, 1], isSure: false };
  }

  const instantsAt = (daysAhead: number, minute: number) =>
    instantsShowing(
      { year: 1970, month: 1, day: 1 + today + daysAhead, hour: 0, minute },
      timeZone,
    );

  const roles = phrases.map(phrase => roleOf(text, phrase, isOff));
  // "Please arrive by 2:15" is on the day of the booking before it, or the first.
  const first = phrases.find((p, i) => p.days[0] && roles[i] !== 'excluded');
  let bookingDays = first?.days ?? stated;
  return phrases.flatMap((phrase, index): TimeCandidate[] => {
    const { start, end, clock } = phrase;
    const role = roles[index] ?? 'bare';
    const hasOwnDay = phrase.days.length > 0;
    if (role === 'excluded' && !hasOwnDay) {
      return [];
    }
    const borrowed = role === 'arrival' ? bookingDays : stated;
    const days = hasOwnDay ? phrase.days : borrowed;
    bookingDays = hasOwnDay && role !== 'excluded' ? days : bookingDays;

    const day = readDay(days);
    const hour = readHour(clock, {
      day: days.map(each => source.slice(each.start, each.end)).join(' '),
      before: leadOf(text, phrase),
      after: trailOf(text, clock),
    });
    const readings = day.readings.flatMap(daysAhead =>
      hour.minutes.map(minute => instantsAt(daysAhead, minute)),
    );
    const zone = clock.zone ?? textZone;
    const shift = zone ? shiftFrom(zone, readings[0]?.[0] ?? now, timeZone) : 0;
    // Also as written, since senders often have the wrong zone set.
    const written = readings.flat();
    const instants = [
      ...(shift ? written.map(t => t + shift) : []),
      ...written,
    ];
    // Daylight saving skips one hour and repeats another.
    const isLocal = shift === 0 && readings[0]?.length === 1;
    const hasDay = day.isSure && (hasOwnDay || role !== 'bare');
    const isSure = hasDay && hour.isSure && isLocal;
    const spans = [{ start, end }, ...days];
    return [{ start, end, role, instants, isSure, hasOwnDay, spans }];
  });
}
