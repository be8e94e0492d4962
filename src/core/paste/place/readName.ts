import { matcher, wordSet } from '../text/patterns';
import { SENTENCE_WORDS } from '../text/vocabulary';

const MAX_WORDS = 7;

const LETTER = '[a-zß-öø-ž0-9]';
const WORD = `${LETTER}{1,24}(?:['-]${LETTER}{1,24}){0,3}`;
/** A full stop ends a name, except in "N. Elm" or "St. Mary". */
const GAP = String.raw`(?:'? |(?<=\b(?:[a-z]|[ns][ew]|st|dr|mt|ft|jr))\. )?`;
/** Refuses the first part of a time, a link or an e-mail address. */
const WORD_END = String.raw`(?!${LETTER}|[@_]|[-'./][a-z\d]|:[\d/])`;
const wordAt = matcher`${GAP}(${WORD}|&)${WORD_END}`;
const JOINING_WORDS = wordSet('the of and &');

/**
 * The words from an offset that could make one name, and where each ends.
 * Sentence words end it, apart from the `joining` ones.
 */
export function readName(
  text: string,
  from: number,
  stopAt?: typeof wordAt,
  joining = JOINING_WORDS,
) {
  const words: string[] = [];
  const ends: number[] = [];
  let match = wordAt(text, from);
  while (match && words.length < MAX_WORDS) {
    const [word = ''] = match.groups;
    const isProse = SENTENCE_WORDS.has(word) && !joining.has(word);
    if (isProse || stopAt?.(text, match.end - word.length)) break;
    words.push(word);
    ends.push(match.end);
    match = wordAt(text, match.end);
  }
  while (joining.has(words.at(-1) ?? '')) {
    words.pop();
    ends.pop();
  }
  return { words, ends, end: ends.at(-1) ?? from };
}
