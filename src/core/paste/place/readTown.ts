import { anyOf, matcher, regex, type TextMatch } from '../text/patterns';
import { MONTH, STATE_NAMES, WEEKDAY } from '../text/vocabulary';
import { readName } from './readName';

const MAX_TOWN_WORDS = 6;

const SEPARATOR = String.raw`(?: [|·•] |\.?,\s?|\.?\s)`;
const LINKING_WORD = anyOf('at, on, for, is, and, with, today, tomorrow');
const PHRASE_END = String.raw`(?=$|[\n.,;!?)]| [^a-z\d]| ${LINKING_WORD}\b)`;
const BRITISH = String.raw`[a-z]{1,2}\d[a-z\d]? ?\d(?!am|pm)[a-z]{2}`;
const CANADIAN = String.raw`[a-z]\d[a-z] ?\d[a-z]\d`;
const ZIP = String.raw`\d{5}(?:-?\d{4})?|\d{4}(?![ -]\d{3})`;
const STATE_AND_CODE = `([a-z]+)${SEPARATOR}(?:${ZIP}|${CANADIAN})`;

const separatorAt = matcher`${SEPARATOR}`;
const phraseEndAt = matcher`${PHRASE_END}`;
const postcodeAt = matcher`${SEPARATOR}(?:${BRITISH}|${STATE_AND_CODE})\b`;
// It has to end the phrase, since "in", "or" and "on" are states too.
const stateAt = matcher`,? ([a-z]+)${PHRASE_END}`;
/** Words in brackets, or a short line above one that has a postcode. */
const remarkAt = matcher`,?\s\([^()\n]{1,60}\),?(?=\s)|\n[^\d\n]{0,40}(?=\n\D{3,30}\d)`;
const NO_TOWN = regex`\d|^(?:${MONTH}|${WEEKDAY}|the|and|dr|mrs?|ms)$`;

const isProof = (match: TextMatch | null) =>
  match?.groups.every(state => !state || STATE_NAMES.has(state));

/** Where the town after an offset ends, if a state or a postcode proves it. */
export function provenTownEnd(text: string, from: number): number | undefined {
  // Up to three parts, such as a district, a town and a county. Last word first.
  const ends: number[] = [];
  for (let part = 0; part < 3 && ends.length < MAX_TOWN_WORDS; part++) {
    const gap = separatorAt(text, ends[0] ?? from);
    if (gap) ends.unshift(...readName(text, gap.end).ends.reverse());
  }
  const code = [from, ...ends].map(at => postcodeAt(text, at)).find(isProof);
  return (code ?? ends.map(at => stateAt(text, at)).find(isProof))?.end;
}

/** As `provenTownEnd`, for a short name that merely ends the phrase. */
export function plainTownEnd(text: string, from: number, maxWords: number) {
  const gap = separatorAt(text, from);
  if (!gap || /^\.\s|[|·•]/.test(text.slice(from, gap.end))) return undefined;
  const { words, end } = readName(text, gap.end);
  const isShort = words.length > 0 && words.length <= maxWords;
  const isName = !words.some(word => NO_TOWN.test(word));
  return isShort && isName && phraseEndAt(text, end) ? end : undefined;
}

/** The town after a street. It starts later than `from` if a remark is in the way. */
export function readTown(text: string, from: number) {
  const proven = provenTownEnd(text, from);
  const remark = proven ? null : remarkAt(text, from);
  const beyond = remark && provenTownEnd(text, remark.end);
  if (beyond) return { start: remark.end + 1, end: beyond, isProven: false };
  const end = proven ?? plainTownEnd(text, from, 3);
  return end ? { start: from, end, isProven: end === proven } : null;
}
