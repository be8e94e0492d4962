import type { TextSpan } from './spans';

/** The text with one spelling of each space, line end, dash and apostrophe. */
export interface FoldedText {
  cased: string;
  /** The same offsets as `cased`. Rules read only this, so case never counts. */
  lower: string;
  /** From the folded offset `at` on, the raw text is `shift` characters ahead. */
  cuts: { at: number; shift: number }[];
}

const INVISIBLE = String.raw`\u00ad\u034f\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff`;
// Asterisks are emphasis or bullets in copied mail.
const SPACING = String.raw`[\s\u0085*${INVISIBLE}]`;
const AND_QUOTE_MARKS = String.raw`(?:${SPACING}|(?<=[\r\n> ])>)*`;
const UNTIDY_SPACING = new RegExp(`(?! \\w)${SPACING}${AND_QUOTE_MARKS}`, 'g');
const ONLY_INVISIBLE = new RegExp(`^[${INVISIBLE}]+$`);
const LINE_END = /\r\n?|[\n\v\f\u0085\u2028\u2029]/g;

function tidy(spacing: string): string {
  const lineEnds = Math.min(2, spacing.match(LINE_END)?.length ?? 0);
  return '\n'.repeat(lineEnds) || (ONLY_INVISIBLE.test(spacing) ? '' : ' ');
}

export function foldText(raw: string): FoldedText {
  const cuts: FoldedText['cuts'] = [];
  let shift = 0;
  const cased = raw
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2018\u2019\u02bc]/g, "'")
    .replace(UNTIDY_SPACING, (spacing: string, index: number) => {
      const kept = tidy(spacing);
      const at = index - shift + kept.length;
      shift += spacing.length - kept.length;
      cuts.push({ at, shift });
      return kept;
    });
  // İ is the one letter whose lower case is longer than itself.
  return { cased, lower: cased.replace(/İ/g, 'i').toLowerCase(), cuts };
}

export function rawSpanOf({ cuts }: FoldedText, span: TextSpan): TextSpan {
  const inRaw = (offset: number) =>
    offset + (cuts.filter(({ at }) => at <= offset).pop()?.shift ?? 0);
  return { start: inRaw(span.start), end: inRaw(span.end - 1) + 1 };
}

/** The span as it was written, on one line. */
export const wordingOf = (text: FoldedText, span: TextSpan) =>
  text.cased.slice(span.start, span.end).replace(/,?\n+/g, ', ');
