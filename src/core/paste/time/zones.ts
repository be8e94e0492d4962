import { DAY, HOUR, MINUTE } from '../../time/units';
import { offsetAt } from '../../time/zone';
import { finder, matcher, wordSet } from '../text/patterns';

/** People write EST all year round, so a name stands for its region. */
const ZONES = Object.entries({
  'America/New_York': 'eastern|et|est|edt',
  'America/Chicago': 'central|ct|cst|cdt',
  'America/Denver': 'mountain|mt|mst|mdt',
  'America/Phoenix': 'arizona|mst',
  'America/Los_Angeles': 'pacific|pt|pst|pdt',
  'America/Halifax': 'atlantic|ast|adt',
  'America/Anchorage': 'akst|akdt',
  'Pacific/Honolulu': 'hst',
  UTC: 'utc|gmt|z',
  'Europe/London': 'uk|british|bst',
  'Europe/Paris': 'central european|cet|cest',
  'Asia/Kolkata': 'india|ist',
  'Asia/Singapore': 'sgt|hkt|awst',
  'Australia/Adelaide': 'acst|acdt',
  'Australia/Sydney': 'australian eastern|aest|aedt',
  'Australia/Brisbane': 'aest',
  'Pacific/Auckland': 'nzt|nzst|nzdt',
}).map(([id, names]) => ({ id, names: names.split('|') }));
const zonesNamed = (name: string) =>
  ZONES.filter(z => z.names.includes(name) || z.id.toLowerCase() === name);
/** Known only to be zones, which is enough to leave their times blank. */
const OTHER_NAMES = wordSet('nst ndt eet eest msk gst sast jst kst');

const GAP = String.raw`(?:(?<=\.m)\.)?,? ?\(?`;
const OFFSET = String.raw`[+-]\d[\d:]*\b`;
/** Calendars write "(UTC-06:00) Central Time", or a list of cities. */
const REGION = String.raw`\) (?:[a-z ]{2,25} time|\w+, [\w, ]+|london)`;
const FROM_UTC = `(?:utc|gmt) ?${OFFSET}(?:${REGION})?`;
const ISO_OFFSET = String.raw`(?<=:\d\d:\d\d|\.000|\d(?=\+))[+-]\d\d:?\d\d(?!:)`;
const IANA = '(?:america|europe|asia|africa|australia|pacific)/[a-z_/]+';
const formalZoneAt = matcher`${GAP}(${FROM_UTC}|${ISO_OFFSET}|${IANA})`;
const TIME = String.raw`(?: standard| daylight| summer)? time\b(?!:)`;
const NAME = '(?:new |australian )?[a-z]+(?: european)?';
const wordAt = matcher`${GAP}(?!ct scan|pt (?:session|app))(${NAME})(${TIME})?`;
const NO_CITY = /^(?:local|start|arrival|appointment|your|the|on|this|any)$/;
const ZONE_LINE = String.raw`[(\n](?=[a-z ]{2,25} time\b|utc|gmt|\w+/)`;
const findZoneNotes = finder`\btime ?zone:?\s|\btimes (?:are |shown |in )*|${ZONE_LINE}`;

/** The zone written at an offset. "Tokyo time" counts, though it is not known. */
export function zoneAt(text: string, offset: number) {
  const formal = formalZoneAt(text, offset);
  const { end = offset, groups = [] } = formal ?? wordAt(text, offset) ?? {};
  const [name = '', saysTime] = groups;
  const isKnown = formal || zonesNamed(name)[0] || OTHER_NAMES.has(name);
  // "2pm Central Library" names no zone.
  const goesOn = /^ (?!at |on )[a-z]/.test(text.slice(end, end + 4));
  const isZone = isKnown
    ? formal || saysTime || name.length <= 4 || !goesOn
    : saysTime && !goesOn && !NO_CITY.test(name);
  return isZone ? { name, end, isKnown: Boolean(isKnown) } : null;
}

/** The zone that the text declares for all of its times. */
export const declaredZone = (text: string) =>
  findZoneNotes(text)
    .map(note => zoneAt(text, note.end))
    .find(zone => zone?.isKnown)?.name;

/** How far the phone's clock is ahead of a written zone's, or null if unknown. */
export function shiftFrom(zone: string, instant: number, phoneZone: string) {
  const own = offsetAt(instant, phoneZone);
  // Calendars print the winter offset all year, so the name after it counts.
  const name = zone.replace(/^.*\) |( standard| daylight| summer)? time$/g, '');
  const city = phoneZone.toLowerCase().replace(/^.*\//, '');
  const offsets = zonesNamed(name).map(({ id }) => offsetAt(instant, id));
  const [, sign, hours, minutes = 0] =
    /([+-])(\d\d?):?(\d\d)?/.exec(zone) ?? [];
  const isWinter = own <= offsetAt(instant + 182 * DAY, phoneZone);
  if (sign && (name === zone || isWinter)) {
    const size = Number(hours) * HOUR + Number(minutes) * MINUTE;
    offsets.push(sign === '-' ? -size : size);
  }
  if (offsets.includes(own) || name.replace(/ /g, '_').includes(city)) {
    return 0;
  }
  return offsets[0] === undefined ? null : own - offsets[0];
}
