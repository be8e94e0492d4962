import { anyOf, matcher, regex } from '../text/patterns';
import {
  COMPASS_POINTS,
  COUNTED_THINGS,
  EVERYDAY_STREET_TYPES,
  MONTH,
  STREET_TYPES,
} from '../text/vocabulary';
import { readName } from './readName';

const COMPASS = anyOf('[nsew], north, south, east, west');
const ROUTE = anyOf(`
  (?:us |state )?(?:highway|hwy|route|rte), (?:county|state) road, interstate,
  ih?, us, fm, [cs]r`);
/** "S. IH-35", "US Highway 278" */
const routeAt = matcher`(?:${COMPASS}\.? )?${ROUTE}[ -]\d{1,4}(?: ${COMPASS})?\b(?![:.]\d)`;
/** "E 400 S", "A Street" */
const gridStreetAt = matcher`${COMPASS}\.? \d{1,5} ${COMPASS}\b|a st(?:reet)?\b`;
const LEADING_TYPE = /^(?:avenue|ave|boulevard|rue|via|calle|camino|paseo)$/;
const ONE_WORD_STREET = /^(?:[a-z]{4,}gate|(?:broad|kings|queens)way|strand)$/;
/** "9 June", or the 4 of "Store 4 12 High St". */
const DATE_OR_NUMBER = regex`^(?:${MONTH}|\d+)$`;

export const isStreetType = (word = '') =>
  STREET_TYPES.has(word) || EVERYDAY_STREET_TYPES.has(word);
const goesOn = (word = '') => isStreetType(word) || COMPASS_POINTS.has(word);

/** The index of the street's last word, or -1 if nothing marks it as a street. */
function lastStreetWord(words: string[]): number {
  const indexIn = (types: Set<string>) =>
    words.findIndex((word, index) => index > 0 && types.has(word));
  let last = indexIn(STREET_TYPES);
  last = last > 0 ? last : indexIn(EVERYDAY_STREET_TYPES);
  if (last > 0 && !words.slice(0, last).includes('and')) {
    return last;
  }
  const first = COMPASS_POINTS.has(words[0] ?? '') ? 1 : 0;
  if (LEADING_TYPE.test(words[first] ?? '') && words[first + 1]) {
    return words.length - 1;
  }
  return ONE_WORD_STREET.test(words[first] ?? '') ? first : -1;
}

/** The street after a house number. A name with no type needs its town as proof. */
export function readStreet(text: string, from: number) {
  const numbered = routeAt(text, from) ?? gridStreetAt(text, from);
  if (numbered) {
    return { end: numbered.end, needsTown: false };
  }
  const { words, ends } = readName(text, from);
  const [first = '', second] = words;
  const isFigure = DATE_OR_NUMBER.test(first) && !isStreetType(second);
  const isCount = first === 'of' || COUNTED_THINGS.has(first);
  let last = lastStreetWord(words);
  // "Orchard Hill Drive West", but not "Main St. Park behind it".
  while (last > 0 && goesOn(words[last + 1]) && text[ends[last] ?? 0] === ' ') {
    last++;
  }
  const end = ends[Math.max(0, last)];
  return end && !isFigure && !isCount ? { end, needsTown: last < 0 } : null;
}
