import { DAY, MINUTE } from './units';

/** What a clock and calendar on the wall show. January is month 1. */
export interface WallTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
}

interface ZoneMemo {
  formatter: Intl.DateTimeFormat;
  offsetByUtcDay: Map<number, number>;
}

// Intl is slow, and its answers for a zone never change.
const zoneMemos = new Map<string, ZoneMemo>();

function memoFor(timeZone: string): ZoneMemo {
  let memo = zoneMemos.get(timeZone);
  if (!memo) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    memo = { formatter, offsetByUtcDay: new Map() };
    zoneMemos.set(timeZone, memo);
  }
  return memo;
}

const asUtc = ({ year, month, day, hour, minute }: WallTime) =>
  Date.UTC(year, month - 1, day, hour, minute);

function measureOffset({ formatter }: ZoneMemo, instant: number): number {
  const text = formatter.format(instant);
  const [month = 0, day = 0, year = 0, shownHour = 0, minute = 0] = (
    text.match(/\d+/g) ?? []
  ).map(Number);
  // On iOS the phone's 12/24-hour switch can override the locale's pattern.
  const half = /([AP])M/i.exec(text)?.[1]?.toUpperCase();
  const hour = half
    ? (shownHour % 12) + (half === 'P' ? 12 : 0)
    : shownHour % 24;
  const wall = asUtc({ year, month, day, hour, minute });
  return wall - Math.floor(instant / MINUTE) * MINUTE;
}

function offsetAtStartOf(memo: ZoneMemo, utcDay: number): number {
  let offset = memo.offsetByUtcDay.get(utcDay);
  if (offset === undefined) {
    offset = measureOffset(memo, utcDay * DAY);
    memo.offsetByUtcDay.set(utcDay, offset);
  }
  return offset;
}

/** iOS names a zone that is only an offset like GMT+0530, and Intl refuses that. */
function fixedOffsetOf(timeZone: string): number | null {
  const [, sign, hours, minutes] =
    /^GMT([+-])(\d\d)(\d\d)$/.exec(timeZone) ?? [];
  if (!sign) return null;
  return (
    (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE
  );
}

/** Date's own getters are no use: Hermes keeps the zone that it started in. */
export function offsetAt(instant: number, timeZone: string): number {
  const fixedOffset = fixedOffsetOf(timeZone);
  if (fixedOffset !== null) return fixedOffset;
  const memo = memoFor(timeZone);
  const utcDay = Math.floor(instant / DAY);
  const offset = offsetAtStartOf(memo, utcDay);
  const clocksChange = offset !== offsetAtStartOf(memo, utcDay + 1);
  return clocksChange ? measureOffset(memo, instant) : offset;
}

export function wallTimeAt(instant: number, timeZone: string): WallTime {
  const shifted = new Date(instant + offsetAt(instant, timeZone));
  return {
    year: shifted.getUTCFullYear(),
    month: shifted.getUTCMonth() + 1,
    day: shifted.getUTCDate(),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/** Calendar days since 1970 in the zone, so that tomorrow is always one more. */
export const localDayAt = (instant: number, timeZone: string) =>
  Math.floor((instant + offsetAt(instant, timeZone)) / DAY);

/**
 * When the zone's clocks show this time, earliest first: never if they skip
 * it, twice if they repeat it. A day past the month's end rolls over.
 */
export function instantsShowing(wall: WallTime, timeZone: string): number[] {
  const utc = asUtc(wall);
  const offsets = new Set([
    offsetAt(utc - DAY, timeZone),
    offsetAt(utc + DAY, timeZone),
  ]);
  return [...offsets]
    .map(offset => utc - offset)
    .filter(instant => instant + offsetAt(instant, timeZone) === utc);
}
