import { MONTH } from '../text/calendarWords';
import {
  anyWordOf,
  either,
  forEachMatch,
  LETTER,
  MOST_MATCHES,
} from '../text/patterns';
import { spanOf, textBefore } from '../text/spans';
import type { TextSpan } from '../types';
import { plainEnd, postalEnd } from './locality';
import { readStreetName, type StreetName } from './streetName';
import { endsPhrase } from './words';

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

const MOST_STREETS = 100;
const LEAD_LENGTH = 24;
const NUMBERS_SOMETHING_ELSE = either(
  `${anyWordOf(`
    room rm suite ste floor level gate door bay berth table row seat
    platform terminal stand lane court pitch screen studio order ref reference code
    pin id ext reply text press dial party_of table_for flight year grade exit
    junction`)}[.:]? $`,
  String.raw`(?<!\d(?:st|nd|rd|th)? (?:of )?)\b${MONTH}\.? $`,
);
const OPENS_PHRASE = /(?:^|[\n,(] ?)$/;
const INTRODUCES_PLACE =
  /(?:\b(?:at|to|from|outside|address(?: is)?:?|location:|venue:|where:)|@|\ud83d\udccd)[ \n]$/;

function isConvincing(
  text: string,
  name: StreetName,
  lead: string,
  end: number,
): boolean {
  const isIntroduced = INTRODUCES_PLACE.test(lead);
  const hasTown = end > name.end && text[name.end] === ',';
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

function mayBeHouseNumber(
  { start, end }: TextSpan,
  name: StreetName,
  lead: string,
): boolean {
  if (
    name.evidence === 'none' &&
    !OPENS_PHRASE.test(lead) &&
    !INTRODUCES_PLACE.test(lead)
  ) {
    return false;
  }
  const isBeyondDoubt = name.evidence === 'sure' && end - start >= 3;
  return isBeyondDoubt || !NUMBERS_SOMETHING_ELSE.test(lead);
}

function readStreet(text: string, houseNumber: TextSpan): TextSpan | null {
  const { start } = houseNumber;
  const name = readStreetName(text, houseNumber.end);
  const lead = textBefore(text, start, LEAD_LENGTH);
  if (!name || !mayBeHouseNumber(houseNumber, name, lead)) {
    return null;
  }
  // A state or a postcode vouches for any street name.
  const postal = postalEnd(text, name.end, name.lastWord);
  if (postal !== null) {
    return { start, end: postal };
  }
  const end = plainEnd(text, name.end, start === 0 || lead.endsWith('\n'));
  return isConvincing(text, name, lead, end) ? { start, end } : null;
}

/** Every street address in the text, in order. */
export function findStreets(text: string): TextSpan[] {
  const streets: TextSpan[] = [];
  forEachMatch(
    STREET_START,
    text,
    match => {
      const street = readStreet(text, spanOf(match));
      if (street) {
        streets.push(street);
        STREET_START.lastIndex =
          streets.length < MOST_STREETS ? street.end : text.length;
      }
    },
    MOST_MATCHES,
  );
  if (streets.length === 0 && NUMBER_LAST_HINT.test(text)) {
    forEachMatch(
      NUMBER_LAST_STREET,
      text,
      match => {
        streets.push(spanOf(match));
      },
      MOST_STREETS,
    );
  }
  return streets;
}
