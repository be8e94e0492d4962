import { offsetAt } from '../../time/zone';
import { DAY, HOUR } from '../../time/units';
import { anyOf, forEachMatch } from '../text/patterns';

/** Hours ahead of UTC outside daylight saving. Some names have several uses. */
const STANDARD_HOURS: Record<string, number[]> = {
  eastern: [-5, 10],
  central: [-6, 9.5],
  mountain: [-7],
  pacific: [-8],
  atlantic: [-4],
  alaska: [-9],
  hawaii: [-10],
  'central european': [1],
  'australian eastern': [10],
  uk: [0],
  london: [0],
  'new york': [-5],
  sydney: [10],
  et: [-5],
  est: [-5],
  ct: [-6],
  cst: [-6],
  mt: [-7],
  mst: [-7],
  pt: [-8],
  pst: [-8],
  ast: [-4],
  akst: [-9],
  hst: [-10],
  nst: [-3.5],
  cet: [1],
  eet: [2],
  ist: [0, 2, 5.5],
  aest: [10],
  acst: [9.5],
  awst: [8],
  nzst: [12],
  nzt: [12],
  sast: [2],
  sgt: [8],
  hkt: [8],
  jst: [9],
  kst: [9],
  msk: [3],
  gst: [4],
};

/** Hours ahead of UTC, for names that mean one offset all year. */
const FIXED_HOURS: Record<string, number> = {
  z: 0,
  utc: 0,
  gmt: 0,
  bst: 1,
  cest: 2,
  eest: 3,
  edt: -4,
  cdt: -5,
  mdt: -6,
  pdt: -7,
  adt: -3,
  akdt: -8,
  ndt: -2.5,
  aedt: 11,
  acdt: 10.5,
  nzdt: 13,
};

const longestFirst = (a: string, b: string) => b.length - a.length;
const NAMES = [
  ...Object.keys(STANDARD_HOURS),
  ...Object.keys(FIXED_HOURS),
].sort(longestFirst);
const SHORT_NAME = `(?:${NAMES.filter(name => name.length <= 4 && name !== 'uk').join('|')})`;
const LONG_NAME = `(?:${NAMES.filter(name => name.length > 4 || name === 'uk').join('|')})`;
const OFFSET = String.raw`(?:utc|gmt) ?[+-]\d{1,2}(?::?\d\d)?`;
const IANA_NAME = `${anyOf('america europe asia africa australia pacific atlantic')}/[a-z_]{3,20}(?:/[a-z_]{3,20})?`;
// "2pm Central Library" names no zone.
const SPELLED_OUT = String.raw`${LONG_NAME}(?=(?: standard| daylight| summer)? time\b|$|[\n.,;)]| (?:at|on|in|with|today|tomorrow)\b)`;
const ZONE = String.raw`${OFFSET}|${IANA_NAME}|${SPELLED_OUT}|${SHORT_NAME}\b`;

export const ZONE_AFTER_CLOCK = new RegExp(
  String.raw`(?:,? \(?|\()?(${ZONE}|(?<=\d)\+\d\d:?\d\d|(?<=:\d\d:\d\d)-\d\d:?\d\d|(?!(?:local|start|arrival|your|the|on|in|this|that|any|same)\b)[a-z]{3,12}(?= time(?:$|[\n.,;)])))(?:(?: standard| daylight| summer)? time\b)?`,
  'y',
);
const ZONE_NOTE = new RegExp(
  String.raw`\b(?:time ?zone:?\s|times? (?:are |is )?(?:shown |listed |given )?(?:are )?(?:in )?)\(?(${ZONE})|\b(${LONG_NAME})(?: standard| daylight)? time\b(?<=[(\n][a-z ]{7,32})|\((${OFFSET}|${IANA_NAME})\)`,
  'g',
);

/** The zones that the text declares for all of its times. */
export function declaredZones(text: string): string[] {
  const zones = new Set<string>();
  forEachMatch(ZONE_NOTE, text, match =>
    zones.add(match[1] ?? match[2] ?? match[3] ?? ''),
  );
  return [...zones];
}

const hoursAhead = (instant: number, timeZone: string) =>
  offsetAt(instant, timeZone) / HOUR;

function hoursOfIanaName(name: string, instant: number): number | null {
  try {
    return hoursAhead(
      instant,
      name.replace(/(?<![a-z])[a-z]/g, letter => letter.toUpperCase()),
    );
  } catch {
    return null;
  }
}

/** Whether clocks in the named zone and the phone's agree at the instant. */
export function isPhoneZone(
  name: string,
  instant: number,
  timeZone: string,
): boolean {
  const hours = hoursAhead(instant, timeZone);
  const offset = /([+-])(\d\d?)(?::?(\d\d))?$/.exec(name);
  if (offset) {
    const size = Number(offset[2]) + Number(offset[3] ?? 0) / 60;
    return hours === (offset[1] === '-' ? -size : size);
  }
  if (name.includes('/')) {
    return (
      name === timeZone.toLowerCase() ||
      hoursOfIanaName(name, instant) === hours
    );
  }
  if (!NAMES.includes(name)) {
    return false;
  }
  // People write EST all year round, so those names stand for the region.
  const standard = Math.min(hours, hoursAhead(instant + 182 * DAY, timeZone));
  return (
    STANDARD_HOURS[name]?.includes(standard) ?? FIXED_HOURS[name] === hours
  );
}
