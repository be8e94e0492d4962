const CONTEXT_LENGTH = 60;
const SHORTEST_CUT = 3 * CONTEXT_LENGTH;

/** Every date, time and street number has one of these, with the rest of it close by. */
const DETAIL =
  /(\d+|\b(?:today|tonight|tomorrow|noon|midday|midnight|next week|(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?)\b)/i;

const shortened = (prose: string) =>
  prose.length > SHORTEST_CUT
    ? `${prose.slice(0, CONTEXT_LENGTH)} … ${prose.slice(-CONTEXT_LENGTH)}`
    : prose;

/** A pasted text without its blank lines and long stretches of prose, which would bury the details. */
export const pasteExcerpt = (text: string) =>
  text
    .replace(/\s+/g, gap => (/[\r\n]/.test(gap) ? '\n' : ' '))
    .split(DETAIL)
    .map(shortened)
    .join('');
