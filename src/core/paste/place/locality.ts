import { MONTH, WEEKDAY } from '../text/calendarWords';
import { matchAt } from '../text/patterns';
import {
  COMPASS_POINTS,
  COUNTED_THINGS,
  LETTERED_POSTCODE,
  REGION,
  SENTENCE_WORDS,
  UNIT_TYPES,
} from './vocabulary';
import {
  endsPhrase,
  followsOn,
  hasDigit,
  startsSentence,
  wordAfter,
  type Word,
} from './words';

const MOST_WORDS_TO_POSTCODE = 10;
const MOST_TOWN_WORDS = 3;

const NUMBER_ENDS = String.raw`(?![\w:]|[-. ]\d{3})`;
const ZIP = String.raw`\d{4,5}(?:-?\d{4})?(?![\w:]|[-.]\d)`;
const POSTCODE = new RegExp(
  String.raw`(?:${REGION}\.?,?[ \n])?${LETTERED_POSTCODE}\b|${REGION}\.?,?[ \n]${ZIP}`,
  'y',
);
const BARE_POSTCODE = new RegExp(String.raw`\d{4,5}${NUMBER_ENDS}`, 'y');
const LONE_REGION = new RegExp(String.raw`${REGION}(?![\w'-])`, 'y');
const UNIT_TYPE = `(?:${[...UNIT_TYPES].join('|')})`;
const UNIT = new RegExp(
  String.raw`\.?,?[ \n](?:(?:${UNIT_TYPE}\.? #?|# ?)(?:[a-z]?\d{1,6}[a-z]{0,2}|[a-z])|(?:\d{1,2}(?:st|nd|rd|th)|ground|first|second) floor)(?![\w:-])`,
  'y',
);
const DAY_NAME = new RegExp(`^(?:${MONTH}|${WEEKDAY})$`);
const TOWN_LINKS = /^(?:upon|on|of|the)$/;
const FOLLOWS_TOWN = /^(?:at|on|for|and|today|tomorrow|tonight)$/;
const IN_TOWN = / in(?= )/y;

const isProse = (word: string) =>
  SENTENCE_WORDS.has(word) || COUNTED_THINGS.has(word) || DAY_NAME.test(word);

function endOfMatch(sticky: RegExp, text: string, offset: number) {
  const match = matchAt(sticky, text, offset);
  return match && offset + match[0].length;
}

/** A state with no postcode after it, or a postcode with no state before. */
function loneRegionEnd(text: string, word: Word): number | null {
  const end =
    (word.gap === ' ' ? endOfMatch(BARE_POSTCODE, text, word.start) : null) ??
    endOfMatch(LONE_REGION, text, word.start);
  if (end === null || endsPhrase(text, end)) {
    return end;
  }
  // "Salem, OR." ends on a state, and "Salem or at" does not.
  const next = wordAfter(text, end);
  return next && isProse(next.text) && !isProse(word.text) ? end : null;
}

/** Where the postcode or state ends, if only a town leads up to one. */
export function postalEnd(
  text: string,
  streetEnd: number,
  lastStreetWord: string,
): number | null {
  let regionEnd: number | null = null;
  let previous = lastStreetWord;
  let offset = streetEnd;
  for (let count = 0; count < MOST_WORDS_TO_POSTCODE; count++) {
    const word = wordAfter(text, offset);
    if (!word || startsSentence(word, previous)) {
      break;
    }
    const postcodeEnd = endOfMatch(POSTCODE, text, word.start);
    if (postcodeEnd !== null) {
      return postcodeEnd;
    }
    const isUnit = UNIT_TYPES.has(previous) || previous === '#';
    if (count > 0 && !isUnit && !hasDigit(previous)) {
      regionEnd = loneRegionEnd(text, word) ?? regionEnd;
    }
    const linksTown =
      count > 0 && TOWN_LINKS.test(word.text) && word.gap === ' ';
    if (isProse(word.text) && !isUnit && !linksTown) {
      break;
    }
    previous = word.text;
    offset = word.end;
  }
  return regionEnd;
}

function compassEnd(text: string, offset: number): number {
  const word = wordAfter(text, offset);
  const isCompass = word?.gap === ' ' && COMPASS_POINTS.has(word.text);
  return isCompass ? word.end : offset;
}

/** With no postcode to vouch for it, a town is a few words that stand alone. */
function townEnd(text: string, offset: number, mayBeNextLine: boolean): number {
  let end = endOfMatch(IN_TOWN, text, offset) ?? offset;
  let previous = '';
  for (let count = 0; count < MOST_TOWN_WORDS; count++) {
    const word = wordAfter(text, end);
    if (!word) {
      break;
    }
    if (isProse(word.text) || hasDigit(word.text)) {
      return count > 0 && FOLLOWS_TOWN.test(word.text) ? end : offset;
    }
    const isJoined =
      count > 0
        ? followsOn(word, previous)
        : /^(?:\.?,)? $/.test(word.gap) ||
          (mayBeNextLine && word.gap.endsWith('\n'));
    if (!isJoined) {
      break;
    }
    end = word.end;
    previous = word.text;
    if (endsPhrase(text, end) && !/^(?:st|mt|ft)$/.test(previous)) {
      return end;
    }
  }
  return offset;
}

/** Where an address with no postcode ends: after its unit and town, if any. */
export function plainEnd(
  text: string,
  streetEnd: number,
  startsLine: boolean,
): number {
  const afterCompass = compassEnd(text, streetEnd);
  const afterUnit = endOfMatch(UNIT, text, afterCompass) ?? afterCompass;
  return townEnd(text, afterUnit, startsLine);
}
