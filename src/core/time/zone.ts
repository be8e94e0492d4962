import { DAY, MINUTE, startOfMinute } from './units';

/** What a clock and calendar on the wall show. January is month 1. */
export interface WallTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
}

type OffsetReader = (instant: number) => number;

function memoized<Key, Value>(compute: (key: Key) => Value) {
  const values = new Map<Key, Value>();
  return (key: Key) => {
    let value = values.get(key);
    if (value === undefined) values.set(key, (value = compute(key)));
    return value;
  };
}

const asUtc = ({ year, month, day, hour, minute }: WallTime) =>
  Date.UTC(year, month - 1, day, hour, minute);

function measureOffset(
  formatter: Intl.DateTimeFormat,
  instant: number,
): number {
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
  return wall - startOfMinute(instant);
}

/** Intl is slow, and its answers for a zone never change. */
function namedZoneReader(timeZone: string): OffsetReader {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const atStartOf = memoized((utcDay: number) =>
    measureOffset(formatter, utcDay * DAY),
  );
  return instant => {
    const utcDay = Math.floor(instant / DAY);
    const offset = atStartOf(utcDay);
    const clocksChange = offset !== atStartOf(utcDay + 1);
    return clocksChange ? measureOffset(formatter, instant) : offset;
  };
}

/** iOS names a zone that is only an offset like GMT+0530, and Intl refuses that. */
const readerFor = memoized((timeZone: string): OffsetReader => {
  const [, sign, hours, minutes] =
    /^GMT([+-])(\d\d)(\d\d)$/.exec(timeZone) ?? [];
  if (!sign) return namedZoneReader(timeZone);
  const size = (Number(hours) * 60 + Number(minutes)) * MINUTE;
  return () => (sign === '-' ? -size : size);
});

/** Date's own getters are no use: Hermes keeps the zone that it started in. */
export const offsetAt = (instant: number, timeZone: string) =>
  readerFor(timeZone)(instant);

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
  const before = offsetAt(utc - DAY, timeZone);
  const after = offsetAt(utc + DAY, timeZone);
  if (before === after) return [utc - before];
  return [utc - before, utc - after].filter(
    instant => instant + offsetAt(instant, timeZone) === utc,
  );
}
