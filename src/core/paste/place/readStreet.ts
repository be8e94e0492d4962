import { anyOf, matcher, regex, wordSet } from '../text/patterns';
import { MONTH } from '../text/vocabulary';
import { readName } from './readName';

/** After a number and a name, these can hardly be anything but a street. */
const STREET_TYPES = wordSet(`
  street st road rd avenue ave av boulevard blvd lane ln crescent cres terrace
  ter tce parkway pkwy highway hwy freeway fwy expressway expy turnpike tpke
  causeway cswy mews pde cct cir trl plz pl ct cl sq gdns esplanade`);

/** Street types that are also everyday words: "2 way call", "5 min walk". */
const EVERYDAY_TYPES = wordSet(`
  drive dr way court place close square circle circuit parade gardens grove
  trail loop pike plaza park hill row walk yard wharf quay market green gate
  rise view vale alley path run crossing point ridge cove heights landing
  common commons mall promenade approach embankment circus arcade passage`);

/** What a number counts when it is no house number. */
const COUNTED_THINGS = wordSet(`
  min mins minute minutes hr hrs hour hours day days night nights week weeks
  month months year years mile miles km metres meters ft feet blocks people
  person guest guests adult adults child children kids players seat seats ticket
  tickets item items bags space spaces rooms bed bedroom car cars hole holes
  course courses points o'clock provider wheel star more other free all`);

const COMPASS_POINTS = wordSet(`
  n s e w ne nw se sw north south east west northeast northwest southeast
  southwest`);
const COMPASS = anyOf('[nsew], north, south, east, west');
const ROUTE = anyOf(String.raw`
  (?:us |u\.s\. |state |old )?(?:highway|hwy|route|rte), interstate,
  (?:county|state) (?:road|rd), ih?, us, fm, [cs]r`);
/** "S. IH-35", "US Highway 278" */
const routeAt = matcher`(?:${COMPASS}\.? )?${ROUTE}[ -]\d{1,4}(?: ${COMPASS})?\b(?![:.]\d)`;
/** "E 400 S", "A Street" */
const gridStreetAt = matcher`${COMPASS}\.? \d{1,5} ${COMPASS}\b|a st(?:reet)?\b`;
const LEADING_TYPE = /^(?:avenue|ave|boulevard|rue|via|calle|camino|paseo)$/;
const ONE_WORD_STREET = /^(?:[a-z]{4,}gate|(?:broad|kings|queens)way|strand)$/;
/** "9 June", or the 4 of "Store 4 12 High St". */
const DATE_OR_NUMBER = regex`^(?:${MONTH}|\d+)$`;

const isSuffix = (word = '') =>
  [STREET_TYPES, EVERYDAY_TYPES, COMPASS_POINTS].some(set => set.has(word));

/** The index of the street's last word, or -1 if nothing marks it as a street. */
function lastStreetWord(words: string[]): number {
  const indexIn = (types: Set<string>) =>
    words.findIndex((word, index) => index > 0 && types.has(word));
  let last = indexIn(STREET_TYPES);
  last = last > 0 ? last : indexIn(EVERYDAY_TYPES);
  if (last > 0 && !words.slice(0, last).includes('and')) return last;
  const first = COMPASS_POINTS.has(words[0] ?? '') ? 1 : 0;
  const [name = '', more] = words.slice(first);
  if (more && LEADING_TYPE.test(name)) return words.length - 1;
  return ONE_WORD_STREET.test(name) ? first : -1;
}

/** The street after a house number. A name with no type needs its town as proof. */
export function readStreet(text: string, from: number) {
  const numbered = routeAt(text, from) ?? gridStreetAt(text, from);
  if (numbered) return { end: numbered.end, needsTown: false };
  const { words, ends } = readName(text, from);
  const [first = '', second] = words;
  const isFigure = DATE_OR_NUMBER.test(first) && !isSuffix(second);
  let last = lastStreetWord(words);
  // "Orchard Hill Drive West", but not "Main St. Park behind it".
  const spaceFollows = (index: number) => text[ends[index] ?? 0] === ' ';
  while (last > 0 && spaceFollows(last) && isSuffix(words[last + 1])) last++;
  const end = ends[Math.max(0, last)] ?? 0;
  // "12 Mile End Road, London", but not "10 mile road race".
  const isWhole = STREET_TYPES.has(words[last] ?? '') && text[end] !== ' ';
  const isCount = first === 'of' || (COUNTED_THINGS.has(first) && !isWhole);
  return end && !isFigure && !isCount ? { end, needsTown: last < 0 } : null;
}
