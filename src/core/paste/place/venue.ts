import { MONTH, WEEKDAY } from '../text/calendarWords';
import {
  anyOf,
  LETTER,
  matchAt,
  MOST_MATCHES,
  wordSet,
} from '../text/patterns';
import type { TextSpan } from '../types';
import {
  COUNTED_THINGS,
  LETTERED_POSTCODE,
  SENTENCE_WORDS,
  VENUE_TYPES,
} from './vocabulary';
import {
  endsPhrase,
  hasDigit,
  startsSentence,
  wordAfter,
  type Word,
} from './words';

// What is found here goes to Maps, so it is built only from words that pass.
const MOST_WORDS = 9;
const MOST_CHARACTERS = 80;

const LABEL = new RegExp(
  String.raw`(?:(?:^|\n|[.!] )${anyOf(`
    location where venue address place meet(?:ing)?_(?:point|place)
    (?:pick[-_]?up|collection)_(?:location|point|address) store branch`)}(?: ?:[ \n]?| - |\n)|\ud83d\udccd ?)`,
  'g',
);
const PREPOSITION = /(?:\b(?:at|outside)| @) (?=[a-z])/g;
const LINE_START = new RegExp(`(?:^|\\n)(?=[${LETTER}])`, 'g');
const AFTER_BOOKING = new RegExp(
  `${anyOf(String.raw`
    appointment appt booking reservation table booked reserved confirmed dinner
    lunch meet today tomorrow tonight \d_?[ap]m \d:\d\d for_\d`)},? (?:at|outside|@) $`,
);
const POSTCODE = new RegExp(`${LETTERED_POSTCODE}\\b`, 'y');
const DAY_NAME = new RegExp(`^(?:${MONTH}|${WEEKDAY})$`);

const NEVER_SEARCHED = wordSet(`
  dr mr mrs ms miss mx prof doctor attn name guest host customer patient online
  virtual zoom teams skype webex google video remote tbd tba tbc none https http
  www home work reception desk front least once midday midnight half quarter
  checkout no meeting conference room pin pnr id locator number passcode password welcome good sent reminder`);
const NAME_LINKS = wordSet('the of upon');
const ALSO_SURNAMES = wordSet(`
  hall park church temple lodge house lane street beach pool tower marina kitchen`);

interface Phrase extends TextSpan {
  words: string[];
  hasPostcode: boolean;
}

function fitsInName(word: Word, previous: string): boolean {
  if (hasDigit(word.text)) {
    return (
      /^(?:terminal|pier|hall|studio)$/.test(previous) && word.text.length <= 2
    );
  }
  return (
    NAME_LINKS.has(word.text) ||
    !(
      SENTENCE_WORDS.has(word.text) ||
      COUNTED_THINGS.has(word.text) ||
      NEVER_SEARCHED.has(word.text) ||
      DAY_NAME.test(word.text)
    )
  );
}

/** The longest run of name-like words from the offset, on one line. */
function readPhrase(text: string, start: number): Phrase | null {
  const words: string[] = [];
  let end = start;
  let offset = start;
  while (words.length < MOST_WORDS) {
    const previous = words[words.length - 1] ?? '';
    const word = wordAfter(text, offset);
    if (!word || word.gap.includes('\n') || startsSentence(word, previous)) {
      break;
    }
    const postcode = matchAt(POSTCODE, text, word.start);
    if (postcode && end > start) {
      return {
        start,
        end: word.start + postcode[0].length,
        words,
        hasPostcode: true,
      };
    }
    if (!fitsInName(word, previous) || word.end - start > MOST_CHARACTERS) {
      break;
    }
    words.push(word.text);
    end = NAME_LINKS.has(word.text) ? end : word.end;
    offset = word.end + (text.startsWith(' & ', word.end) ? ' &'.length : 0);
  }
  return end > start ? { start, end, words, hasPostcode: false } : null;
}

/** "The clinic" names no place, and "the Riverside Clinic" does. */
const namesVenue = ({ words, hasPostcode }: Phrase) =>
  hasPostcode ||
  (words.some(word => VENUE_TYPES.has(word)) &&
    words.filter(word => !NAME_LINKS.has(word)).length > 1);

function firstPhraseAfter(
  opener: RegExp,
  text: string,
  isPlace: (phrase: Phrase) => boolean,
): TextSpan | null {
  opener.lastIndex = 0;
  for (let tries = 0; tries < MOST_MATCHES; tries++) {
    const match = opener.exec(text);
    if (!match) {
      break;
    }
    const start = match.index + match[0].length;
    opener.lastIndex = Math.max(start, match.index + 1);
    const phrase = readPhrase(text, start);
    if (phrase && isPlace(phrase)) {
      return phrase;
    }
  }
  return null;
}

/** The place named after a label such as "Location:". */
export const findLabelledVenue = (text: string) =>
  firstPhraseAfter(
    LABEL,
    text,
    ({ words, end }) => words.length > 1 || endsPhrase(text, end),
  );

/** A place named after "at", or on a line of its own. */
export function findMentionedVenue(text: string): TextSpan | null {
  const followsBooking = ({ start, words }: Phrase) =>
    words[0] !== 'the' &&
    AFTER_BOOKING.test(text.slice(Math.max(0, start - 24), start));
  // A person can be called Hall or Park, so such a line needs more to it.
  const isVenueLine = (phrase: Phrase) =>
    namesVenue(phrase) &&
    /^(?:$|\n|:| -|\.(?:\n|$))/.test(text.slice(phrase.end, phrase.end + 2)) &&
    (phrase.hasPostcode ||
      phrase.words.some(
        word => VENUE_TYPES.has(word) && !ALSO_SURNAMES.has(word),
      ));
  return (
    firstPhraseAfter(
      PREPOSITION,
      text,
      phrase => namesVenue(phrase) || followsBooking(phrase),
    ) ?? firstPhraseAfter(LINE_START, text, isVenueLine)
  );
}
