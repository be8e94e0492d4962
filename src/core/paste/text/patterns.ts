import type { TextSpan } from './spans';

export interface TextMatch extends TextSpan {
  groups: (string | undefined)[];
}

/** Bounds the work on a text that is nothing but figures. */
export const MAX_MATCHES = 3000;

export const wordSet = (words: string) => new Set(words.trim().split(/\s+/));

/** A pattern for any phrase of a comma-separated list, up to a word's end. */
export const anyOf = (phrases: string) =>
  `(?:(?:${phrases.trim().replace(/,\s+/g, '|')})(?![a-z]))`;

// Three template tags, which build patterns from parts without doubled backslashes.
type Template = [TemplateStringsArray, ...string[]];

export const regex = (...source: Template) => new RegExp(String.raw(...source));

/** Makes a function that matches at exactly one offset. */
export function matcher(...source: Template) {
  const pattern = new RegExp(String.raw(...source), 'y');
  return (text: string, offset: number) => run(pattern, text, offset);
}

/** Makes a function that finds every match, up to `MAX_MATCHES`. */
export function finder(...source: Template) {
  const pattern = new RegExp(String.raw(...source), 'g');
  return (text: string) => {
    const matches: TextMatch[] = [];
    let match = run(pattern, text, 0);
    while (match && matches.push(match) < MAX_MATCHES) {
      match = run(pattern, text, Math.max(match.end, match.start + 1));
    }
    return matches;
  };
}

function run(pattern: RegExp, text: string, offset: number): TextMatch | null {
  pattern.lastIndex = offset;
  const match = pattern.exec(text);
  const end = pattern.lastIndex;
  return match && { start: match.index, end, groups: match.slice(1) };
}
