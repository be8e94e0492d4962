import { matcher } from '../text/patterns';
import { SENTENCE_WORDS } from '../text/vocabulary';

const LETTER = '[a-zß-öø-ž0-9]';
/** A full stop ends a name, except in "N. Elm" or "St. Mary". */
const GAP = String.raw`(?: |(?<=\b(?:[a-z]|[ns][ew]|st|dr|mt|ft|jr))\. )?`;
/** Refuses the first part of a time, a link or an e-mail address. */
const WORD_END = String.raw`(?!${LETTER}|[@_]|[-'.:/][a-z\d/])`;
const wordAt = matcher`${GAP}(${LETTER}{1,24}(?:['-]${LETTER}{1,24}){0,3}|&)${WORD_END}`;
const JOINING_WORD = /^(?:the|of|and|&)$/;
const MAX_WORDS = 7;

/** The words from an offset that could make one name, and where each ends. */
export function readName(
  text: string,
  from: number,
  stopsAt?: (offset: number) => boolean,
) {
  const words: string[] = [];
  const ends: number[] = [];
  let match = wordAt(text, from);
  while (match && words.length < MAX_WORDS) {
    const [word = ''] = match.groups;
    const isProse = SENTENCE_WORDS.has(word) && !JOINING_WORD.test(word);
    if (isProse || stopsAt?.(match.end - word.length)) {
      break;
    }
    words.push(word);
    ends.push(match.end);
    match = wordAt(text, match.end);
  }
  while (JOINING_WORD.test(words[words.length - 1] ?? '')) {
    words.pop();
    ends.pop();
  }
  return { words, ends, end: ends[ends.length - 1] ?? from };
}
