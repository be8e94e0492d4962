import { anyOf, finder, matcher, regex } from '../text/patterns';
import { leadOf } from '../text/sentences';
import { MONTH, VENUE_TYPES, WEEKDAY } from '../text/vocabulary';
import type { TextSpan } from '../types';
import { readName } from './readName';
import { plainTownEnd, provenTownEnd } from './readTown';

const MAX_LENGTH = 100;
const MAX_NAMES = 200;

const PLACE = anyOf(`
  location, where, venue, place, destination, meeting point, site, branch,
  clinic, store, restaurant, pick[- ]?up`);
export const PLACE_LABEL = String.raw`(?:\b${PLACE} ?:|(?:^|\n)${PLACE}(?:\n| -)|📍)`;
const findLabels = finder`(?:${PLACE_LABEL}|(?:^|\n)address:)\s*`;
const findAts = finder`(?:\bat| @) (?=[^\d\s])`;
const findPhraseStarts = finder`^\s*|\n+|[.!,] |\b(?:in|from|to|with) `;
const BOOKING = regex`\b${anyOf(`
  appointment, appt, booking, booked, reservation, reserved, confirmed, session,
  table, class, visit, meet, meeting, see you, pick ?up, today, tomorrow, [ap]m`)}\b`;

// The name goes to Maps, so it stops before a person, a phone number or a code.
const TITLE = String.raw`(?:dr|doctor|mrs?|ms|miss|prof)\b`;
const LONG_FIGURE = String.raw`(?!\d\d?\b(?![ -]\d| ?[ap]\.?m))\S{0,24}\d`;
const DAY = String.raw`${MONTH}\.? \d|\d+ ${MONTH}\b|${WEEKDAY}(?:(?<=day)|,? (?:at|\d|${MONTH}))`;
const nameStopAt = matcher`${TITLE}|${LONG_FIGURE}|${DAY}`;
/** One name and its region or postcode. MD and PA may follow a person. */
const JUST_A_TOWN = regex`^, (?!${TITLE})[^\d,\n]+(?:, [a-z ]+)?(?: \d{4,5}|\d\w? \d\w\w)?$(?<! md| pa)`;
const NO_DESTINATION = regex`^(?:the )?${anyOf(`
  online, virtual, remote, video, zoom, (?:microsoft |ms )?teams, google meet,
  skype, webex, telephone, tb[acd], home, mine, least, most, once, no, some,
  check-?(?:in|out), (?:front )?(?:desk|door), reception, counter, office, room,
  .*'s (?:house|place|flat|apartment|office)`)}\b`;
const FOREIGN_STREET =
  /^(?:via|calle|rua) |(?:stra(?:ß|ss)e|weg|platz|straat) \d/;
const foreignTownAt = matcher`, \d{4,5} [a-zß-ž]{3,20}`;

/** The name at an offset. `isPlace` if it shows by itself that it is one. */
function nameAt(text: string, start: number, isLabelled: boolean) {
  const name = readName(text, start, at => nameStopAt(text, at) !== null);
  const wording = name.words.join(' ');
  if (!/[a-z]{2}/.test(wording) || NO_DESTINATION.test(wording)) {
    return [];
  }
  const hasComma = text[name.end] === ',';
  const proven = (hasComma && provenTownEnd(text, name.end)) || name.end;
  const townEnd = JUST_A_TOWN.test(text.slice(name.end, proven)) && proven;
  // One word after the comma is a town, but two may be a person.
  const wordEnd = hasComma && isLabelled && plainTownEnd(text, name.end, 1);
  const isForeign = FOREIGN_STREET.test(wording);
  const foreignEnd = isForeign && foreignTownAt(text, name.end)?.end;
  const end = townEnd || foreignEnd || wordEnd || name.end;
  const isVenue = name.words[1] && name.words.some(w => VENUE_TYPES.has(w));
  const isPlace = Boolean(isVenue || townEnd || isForeign);
  return end - start > MAX_LENGTH ? [] : [{ start, end, isPlace }];
}

/** A labelled place, or one after "at", or else the first phrase that names one. */
export function findPlaceName(text: string): TextSpan | null {
  const namesAfter = (find: typeof findLabels) =>
    find(text)
      .slice(0, MAX_NAMES)
      .flatMap(({ end }) => nameAt(text, end, find === findLabels));
  const goesOn = ({ end }: TextSpan) => /^ \w/.test(text.slice(end, end + 2));
  const isBookedAt = (name: TextSpan) => BOOKING.test(leadOf(text, name));
  return (
    namesAfter(findLabels).find(name => text[name.end] !== ':') ??
    namesAfter(findAts).find(name => name.isPlace || isBookedAt(name)) ??
    namesAfter(findPhraseStarts).find(name => name.isPlace && !goesOn(name)) ??
    null
  );
}
