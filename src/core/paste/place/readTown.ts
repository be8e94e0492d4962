import { matcher, regex, type TextMatch } from '../text/patterns';
import { MONTH, STATE_NAMES, WEEKDAY } from '../text/vocabulary';
import { readName } from './readName';

const MAX_TOWN_WORDS = 6;

const SEPARATOR = String.raw`(?:\.?,\s?|\.?\s)`;
const PHRASE_END = String.raw`(?=$|[\n.,;!?)]| [^a-z\d]| (?:at|on|for|is|and|with|today|tomorrow)\b)`;
const BRITISH = String.raw`[a-z]{1,2}\d[a-z\d]? ?\d(?!am|pm)[a-z]{2}`;
const CANADIAN = String.raw`[a-z]\d[a-z] ?\d[a-z]\d`;
const ZIP = String.raw`\d{5}(?:-?\d{4})?|\d{4}(?![ -]\d{3})`;

const separatorAt = matcher`${SEPARATOR}`;
const phraseEndAt = matcher`${PHRASE_END}`;
const britishAt = matcher`${SEPARATOR}${BRITISH}\b`;
const stateAndCodeAt = matcher`${SEPARATOR}([a-z]+)${SEPARATOR}(?:${ZIP}|${CANADIAN})\b`;
// It has to end the phrase, since "in", "or" and "on" are states too.
const stateAt = matcher`,? ([a-z]+)${PHRASE_END}`;
const NO_TOWN = regex`\d|^(?:${MONTH}|${WEEKDAY}|the|and|dr|mrs?|ms)$`;

/** Where the town after an offset ends, if a state or a postcode proves it. */
export function provenTownEnd(text: string, from: number): number | undefined {
  // Up to three parts, such as a district, a town and a county. Last word first.
  const ends: number[] = [];
  for (let part = 0; part < 3; part++) {
    const separator = separatorAt(text, ends[0] ?? from);
    if (separator && ends.length < MAX_TOWN_WORDS) {
      ends.unshift(...readName(text, separator.end).ends.reverse());
    }
  }
  const isProof = (match: TextMatch | null) =>
    match?.groups.every(state => STATE_NAMES.has(state ?? ''));
  return [
    ...[from, ...ends].map(
      at => britishAt(text, at) ?? stateAndCodeAt(text, at),
    ),
    ...ends.map(at => stateAt(text, at)),
  ].find(isProof)?.end;
}

/** As `provenTownEnd`, for a short name that merely ends the phrase. */
export function plainTownEnd(text: string, from: number, maxWords: number) {
  const separator = separatorAt(text, from);
  if (!separator || /^\.\s/.test(text.slice(from, separator.end))) {
    return undefined;
  }
  const { words, end } = readName(text, separator.end);
  const isShort = words.length > 0 && words.length <= maxWords;
  const isName = !words.some(word => NO_TOWN.test(word));
  return isShort && isName && phraseEndAt(text, end) ? end : undefined;
}
