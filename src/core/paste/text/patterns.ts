const entriesOf = (list: string) => list.trim().split(/\s+/);

/** A set from a list of words with spaces between them. */
export const wordSet = (list: string): ReadonlySet<string> =>
  new Set(entriesOf(list));

/** A pattern for any entry of a list. In an entry, `_` stands for a space. */
export const anyOf = (list: string) =>
  `(?:${entriesOf(list).join('|').replace(/_/g, ' ')})`;

/** As `anyOf`, for whole words only. */
export const anyWordOf = (list: string) => `\\b${anyOf(list)}\\b`;

/** A pattern that matches wherever one of the parts does. */
export const either = (...parts: string[]) => new RegExp(parts.join('|'));

/** Runs a sticky pattern at one offset. */
export function matchAt(sticky: RegExp, text: string, offset: number) {
  sticky.lastIndex = offset;
  return sticky.exec(text);
}

/** Far more dates, times or numbers than any confirmation holds. */
export const MOST_MATCHES = 3000;

/**
 * Visits the matches of a global pattern, without the copy `matchAll` makes.
 * Returns false if it gave up because there were more than `most`.
 */
export function forEachMatch(
  global: RegExp,
  text: string,
  visit: (match: RegExpExecArray) => void,
  most = Infinity,
): boolean {
  global.lastIndex = 0;
  let count = 0;
  for (let match = global.exec(text); match; match = global.exec(text)) {
    if (++count > most) {
      return false;
    }
    visit(match);
  }
  return true;
}

/** Latin letters, accented ones too, for use inside a character class. */
export const LETTER = 'a-z\\u00df-\\u00f6\\u00f8-\\u024f\\u0300-\\u036f';
