import { LETTER, matchAt } from '../text/patterns';
import type { TextSpan } from '../types';
import { ABBREVIATIONS } from './vocabulary';

export interface Word extends TextSpan {
  text: string;
  /** The spacing and punctuation between this word and the one before. */
  gap: string;
}

const WORD = `[${LETTER}\\d#][${LETTER}\\d']{0,24}(?:-[${LETTER}\\d]{1,15}){0,2}`;
// A label, a clock time, a link or an e-mail address is never part of a place.
const WORD_END = `(?![${LETTER}\\d'@:/]|[.-]\\d|\\.[a-z]{3}|-[a-z]|[.+_-][\\w.+-]{0,40}@|_)`;
const GAP = String.raw`\.?(?: ?,)?[ \n]?`;
const NEXT_WORD = new RegExp(`(${GAP})(${WORD})${WORD_END}`, 'y');
const PHRASE_END = /$|[\n.,;!?)]| ?[-(|\u00b7\u2022]| [^\w\s&#]/y;

/** The word at or just after the offset, if only plain spacing is between. */
export function wordAfter(text: string, offset: number): Word | null {
  const match = matchAt(NEXT_WORD, text, offset);
  if (!match) {
    return null;
  }
  const gap = match[1] ?? '';
  const end = offset + match[0].length;
  return { text: match[2] ?? '', gap, start: offset + gap.length, end };
}

/** Whether a full stop before the word is the end of a sentence. */
export const startsSentence = (word: Word, previous: string) =>
  word.gap.startsWith('.') &&
  previous.length > 1 &&
  !ABBREVIATIONS.has(previous);

/** Whether the word follows on with no comma, line end or sentence end. */
export const followsOn = (word: Word, previous: string) =>
  word.gap === ' ' ||
  ((word.gap === '. ' || word.gap === '.') && !startsSentence(word, previous));

export const endsPhrase = (text: string, offset: number) =>
  matchAt(PHRASE_END, text, offset) !== null;

export const hasDigit = (word: string) => /\d/.test(word);
