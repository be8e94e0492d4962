import { MONTH, WEEKDAY } from '../text/calendarWords';
import { anyWordOf, either, forEachMatch, LETTER } from '../text/patterns';
import { spanOf, textBefore } from '../text/spans';
import type { TextSpan } from '../types';
import { plainEnd, postalEnd } from './locality';
import { readStreetName, type StreetName } from './streetName';
import { endsPhrase } from './words';

export interface Street extends TextSpan {
  /** Where the street's name ends. The unit, town and postcode run to `end`. */
  nameEnd: number;
  hasPostcode: boolean;
}

const HOUSE_NUMBER = String.raw`(?:\d{1,4}[a-z]?[-/])?\d{1,6}[a-z]?(?: 1/2)?`;
const NOT_WITHIN_A_FIGURE = String.raw`(?<![\w$\u00a3\u20ac#/+-]|\d[:.,])`;
const NAME_FOLLOWS = String.raw`(?=,? (?:[${LETTER}]|\d{1,3}(?:st|nd|rd|th)? [a-z]|\d{1,3}(?:st|nd|rd|th)))`;
const STREET_START = new RegExp(
  `${NOT_WITHIN_A_FIGURE}${HOUSE_NUMBER}${NAME_FOLLOWS}`,
  'g',
);
const NUMBER_LAST_STREET = new RegExp(
  String.raw`(?<![${LETTER}-])[${LETTER}-]{3,25}(?:stra\u00dfe|strasse|str\.|weg|platz|gasse|allee|straat|gracht|gatan) \d{1,4}[a-z]?\b(?:, \d{4,5} [${LETTER}]{2,25})?`,
  'g',
);
const NUMBER_LAST_HINT =
  /(?:\u00dfe|sse|str\.|weg|platz|allee|aat|acht|gatan) \d/;

const LEAD_LENGTH = 24;
const NUMBERS_SOMETHING_ELSE = either(
  `${anyWordOf(`
    room rm suite ste unit flat apt floor level gate door bay berth table row seat
    platform terminal stand lane court pitch screen studio order ref reference code
    pin id ext reply text press dial party_of table_for flight year grade exit
    junction`)}[.:]? $`,
  String.raw`(?<!\d(?:st|nd|rd|th)? (?:of )?)\b${MONTH}\.? $`,
  String.raw`\b${WEEKDAY},? $`,
);
const INTRODUCES_PLACE =
  /(?:\b(?:at|to|from|outside|address(?: is)?:?|location:|venue:|where:)|@|\ud83d\udccd)[ \n]$/;

function isConvincing(
  text: string,
  name: StreetName,
  lead: string,
  hasTown: boolean,
): boolean {
  const isIntroduced = INTRODUCES_PLACE.test(lead);
  switch (name.evidence) {
    case 'sure':
      return true;
    case 'likely':
      return isIntroduced || hasTown || endsPhrase(text, name.end);
    case 'slight':
      return isIntroduced && endsPhrase(text, name.end);
    case 'none':
      return false;
  }
}

function readStreet(text: string, houseNumber: TextSpan): Street | null {
  const name = readStreetName(text, houseNumber.end);
  if (!name) {
    return null;
  }
  const { start } = houseNumber;
  const lead = textBefore(text, start, LEAD_LENGTH);
  if (houseNumber.end - start < 3 && NUMBERS_SOMETHING_ELSE.test(lead)) {
    return null;
  }
  const startsLine = start === 0 || lead.endsWith('\n');
  const postal = postalEnd(text, name.end, name.lastWord);
  const end = postal ?? plainEnd(text, name.end, startsLine);
  const isVouchedFor =
    postal !== null &&
    (name.evidence !== 'none' ||
      /(?:^|[\n,(] ?)$/.test(lead) ||
      INTRODUCES_PLACE.test(lead));
  const hasTown = end > name.end && text[name.end] === ',';
  if (!isVouchedFor && !isConvincing(text, name, lead, hasTown)) {
    return null;
  }
  if (name.evidence !== 'sure' && NUMBERS_SOMETHING_ELSE.test(lead)) {
    return null;
  }
  return { start, end, nameEnd: name.end, hasPostcode: postal !== null };
}

/** Every street address in the text, in order. */
export function findStreets(text: string): Street[] {
  const streets: Street[] = [];
  forEachMatch(STREET_START, text, match => {
    const street = readStreet(text, spanOf(match));
    if (street) {
      streets.push(street);
      STREET_START.lastIndex = street.end;
    }
  });
  if (streets.length === 0 && NUMBER_LAST_HINT.test(text)) {
    forEachMatch(NUMBER_LAST_STREET, text, match => {
      const span = spanOf(match);
      streets.push({ ...span, nameEnd: span.end, hasPostcode: false });
    });
  }
  return streets;
}
