import { anyOf, finder, matcher, regex, wordSet } from '../text/patterns';
import { leadOf, type TextSpan } from '../text/spans';
import { MONTH, VENUE_TYPES, WEEKDAY } from '../text/vocabulary';
import { readName } from './readName';
import { plainTownEnd, provenTownEnd } from './readTown';

const MAX_LENGTH = 100;
const MAX_NAMES = 200;

const PLACE = anyOf(`
  location, where, venue, place, destination, meeting point, site, branch,
  clinic, centre, center, campus, hospital, store, restaurant, pick[- ]?up`);
export const PLACE_LABEL = String.raw`(?:\b${PLACE} ?:|(?:^|\n|this )${PLACE}(?:\n| -)|📍)`;
const findLabels = finder`(?:${PLACE_LABEL}|(?:^|\n)address:)\s*`;
const findAts = finder`(?:\bat| @) (?=[^\d\s])`;
const findPhraseStarts = finder`^\s*|\n+|[.!,] |\b(?:in|from|to|with) `;
const BOOKING = regex`\b${anyOf(`
  appointment, appt, booking, booked, reservation, reserved, confirmed, session,
  table, class, visit, meet, meeting, arrive, see you, pick ?up, today,
  tomorrow, [ap]m, your(?: [a-z-]+){1,3} at`)}\b`;

/** After a label, these are part of the name: "Inn on the Green". */
const LABELLED_WORDS = wordSet(`
  the of and & a on at in by off it our my all time bring get go just next`);
// The name goes to Maps, so it stops before a person, a phone number or a code.
const TITLE = String.raw`(?:dr|doctor|mrs?|ms|miss|prof)\b`;
const SHORT_FIGURE = String.raw`(?:\d{1,3}|[a-z]\d)\b(?![ -]\d| ?[ap]\.?m| hour| min)`;
const DAY = String.raw`${MONTH}\.? \d|\d+ ${MONTH}\b|${WEEKDAY},? (?:at|\d|${MONTH})`;
const nameStopAt = matcher`${TITLE}|(?!${SHORT_FIGURE})\S{0,24}\d|${DAY}`;
/** One name and its region or postcode. MD and PA may follow a person. */
const REGION = String.raw`(?:, [a-z ]+)?(?: \d{4,5}|\d\w? \d\w\w)?(?<! md| pa)`;
const JUST_A_TOWN = regex`^, (?!${TITLE})[^\d,\n]+${REGION}$`;
const NO_DESTINATION = regex`^(?:(?:at|in|on|the|our|my) )*${anyOf(`
  online, virtual, remote, video, zoom, (?:microsoft |ms )?teams, google meet,
  skype, webex, telephone, person, tb[acd], mine, least, latest, once, no, same,
  check-?(?:in|out), (?:front )?(?:desk|door), reception, counter, room, link,
  (?:home|office|gate|entrance|end)$, .*'s (?:house|place|flat|office)`)}\b`;
const FOREIGN_STREET = /^(?:via|calle) |(?:stra(?:ß|ss)e|weg|platz) \d/;
const foreignTownAt = matcher`(?<=\d), \d{4,5} (?:[a-z]{2} )?[a-zß-ž]{3,20}`;

export const namesVenue = (words: string) =>
  words.split(/[\s,]/).some(word => VENUE_TYPES.has(word));

/** The name at an offset. `isPlace` if it shows by itself that it is one. */
function nameAt(text: string, start: number, isLabelled: boolean) {
  const joining = isLabelled ? LABELLED_WORDS : undefined;
  const name = readName(text, start, nameStopAt, joining);
  const wording = name.words.join(' ');
  if (!/[a-z]{2}/.test(wording) || NO_DESTINATION.test(wording)) return [];

  const hasComma = text[name.end] === ',';
  const proven = (hasComma && provenTownEnd(text, name.end)) || name.end;
  const townEnd = JUST_A_TOWN.test(text.slice(name.end, proven))
    ? proven
    : foreignTownAt(text, name.end)?.end;
  // One word after the comma is a town, but two may be a person.
  const wordEnd = hasComma && isLabelled && plainTownEnd(text, name.end, 1);
  const end = townEnd || wordEnd || name.end;
  const isVenue = / [a-z]/.test(wording) && namesVenue(wording);
  const isPlace = isVenue || Boolean(townEnd) || FOREIGN_STREET.test(wording);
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
