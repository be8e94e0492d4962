import { MONTH } from '../text/calendarWords';
import {
  COMPASS_POINTS,
  COUNTED_THINGS,
  EVERYDAY_STREET_TYPES,
  LEADING_STREET_TYPES,
  LONE_STREET_NAMES,
  ROUTE_TYPES,
  SENTENCE_WORDS,
  SURE_STREET_TYPES,
  UNIT_TYPES,
} from './vocabulary';
import { followsOn, hasDigit, wordAfter, type Word } from './words';

export interface StreetName {
  end: number;
  lastWord: string;
  /** How much the words alone say that this is a street. */
  evidence: 'sure' | 'likely' | 'slight' | 'none';
}

const MOST_NAME_WORDS = 6;
const MONTH_NAME = new RegExp(`^${MONTH}$`);
const ORDINAL = /^\d{1,3}(?:st|nd|rd|th)$/;
const SHORT_NUMBER = /^\d{1,4}[a-z]?$/;
const MEASURE = /^\d+-[a-z]/;

const isStreetType = (word: string) =>
  SURE_STREET_TYPES.has(word) || EVERYDAY_STREET_TYPES.has(word);

function belongsInName(word: string, before: Word[]): boolean {
  const first = before[0]?.text;
  if (hasDigit(word)) {
    return ORDINAL.test(word) || SHORT_NUMBER.test(word);
  }
  if (first === undefined) {
    const mayOpenName = word === 'the' || word === 'via' || word === 'a';
    return (
      mayOpenName || !(SENTENCE_WORDS.has(word) || COUNTED_THINGS.has(word))
    );
  }
  if (word === 'of' || word === 'the') {
    const last = before[before.length - 1]?.text ?? '';
    return last === 'of' || (word === 'of' && before.length === 1);
  }
  return !(
    SENTENCE_WORDS.has(word) ||
    UNIT_TYPES.has(word) ||
    MEASURE.test(word) ||
    /^(?:min|mins|minutes?|hours?|miles|seats?|tickets?|car)$/.test(word)
  );
}

function nameWords(text: string, offset: number): Word[] {
  const words: Word[] = [];
  let word = wordAfter(text, offset);
  while (word && words.length < MOST_NAME_WORDS) {
    const previous = words[words.length - 1];
    const isJoined = !previous || followsOn(word, previous.text);
    if (!isJoined || !belongsInName(word.text, words)) {
      break;
    }
    words.push(word);
    word = wordAfter(text, word.end);
  }
  return words;
}

const endingAt = (
  word: Word,
  evidence: StreetName['evidence'],
): StreetName => ({ end: word.end, lastWord: word.text, evidence });

/** "Highway 116" and "County Road D". */
function routeName(words: Word[]): StreetName | null {
  const label = words.find((word, index) => {
    const type = words[index - 1]?.text ?? '';
    const isCountyRoad =
      /^(?:road|rd)$/.test(type) &&
      /^(?:county|country|state|farm|ranch)$/.test(
        words[index - 2]?.text ?? '',
      );
    return SHORT_NUMBER.test(word.text)
      ? ROUTE_TYPES.has(type) || isCountyRoad
      : isCountyRoad && word.text.length <= 2;
  });
  return label ? endingAt(label, 'sure') : null;
}

/** A name and then a type, the most common shape. */
function typedName(words: Word[]): StreetName | null {
  let everyday: Word | null = null;
  for (const [index, word] of words.entries()) {
    const next = words[index + 1];
    const isPlainNumber = SHORT_NUMBER.test(word.text);
    // "17 Ave" and "W 42 St" are numbered streets. Other numbers start afresh.
    const afterCompass = COMPASS_POINTS.has(words[index - 1]?.text ?? '');
    const namesStreet =
      (index === 0 || afterCompass) &&
      (isStreetType(next?.text ?? '') || COMPASS_POINTS.has(next?.text ?? ''));
    if ((isPlainNumber && !namesStreet) || (everyday && word.gap !== ' ')) {
      break;
    }
    if (index > 0 && SURE_STREET_TYPES.has(word.text)) {
      const hasSecondType =
        next?.gap === ' ' && /^(?:pl|ct|cir|dr|rd|road)$/.test(next.text);
      return endingAt(hasSecondType ? next : word, 'sure');
    }
    if (index > 0 && EVERYDAY_STREET_TYPES.has(word.text)) {
      everyday = word;
    }
  }
  return everyday && endingAt(everyday, 'likely');
}

function untypedName(words: Word[]): StreetName | null {
  const numberIndex = words.findIndex(word => SHORT_NUMBER.test(word.text));
  const named = numberIndex < 0 ? words : words.slice(0, numberIndex);
  const [first, second] = named;
  const last = named[named.length - 1];
  if (!first || !last || first.text === 'a') {
    return null;
  }
  const hasPrefix = first.text === 'the' || COMPASS_POINTS.has(first.text);
  const core = hasPrefix ? second : first;
  if (!core) {
    return null;
  }
  if (LEADING_STREET_TYPES.has(core.text) && last !== core) {
    return endingAt(last, 'likely');
  }
  if (LONE_STREET_NAMES.has(core.text)) {
    return endingAt(core, 'likely');
  }
  const looksLikeStreet = hasPrefix || /(?:gate|way|side)$/.test(core.text);
  return endingAt(core, looksLikeStreet ? 'slight' : 'none');
}

/** Reads the street name that follows a house number. */
export function readStreetName(
  text: string,
  offset: number,
): StreetName | null {
  const words = nameWords(text, offset);
  const [first, second] = words;
  if (!first) {
    return null;
  }
  // "14 May Street" is a street, and "14 May High Street Clinic" is a date.
  const needsTypeNext = MONTH_NAME.test(first.text) || first.text === 'a';
  if (needsTypeNext && !isStreetType(second?.text ?? '')) {
    return null;
  }
  if (first.text === 'mile' && second?.text !== 'end') {
    return null;
  }
  const name = routeName(words) ?? typedName(words) ?? untypedName(words);
  // After a comma the number usually belongs to what came before.
  return first.gap === ' ' || name?.evidence === 'sure' ? name : null;
}
