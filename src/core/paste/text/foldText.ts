import type { TextSpan } from '../types';

/**
 * The text with one spelling of each space, line end, dash and apostrophe.
 * No run of spacing outlives folding, which keeps every later pattern bounded.
 */
export interface FoldedText {
  cased: string;
  /** The same offsets as `cased`. Rules read only this, so case never counts. */
  lower: string;
  cuts: Cut[];
}

/** From the folded offset `at` on, the raw text is `shift` characters ahead. */
interface Cut {
  at: number;
  shift: number;
}

const INVISIBLE = String.raw`\u00ad\u034f\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f\ufeff`;
// Asterisks are emphasis or bullets in copied mail.
const SPACING = String.raw`[\s\u0085*${INVISIBLE}]`;
const QUOTE_MARK = String.raw`(?<=[\r\n> ])>`;
const UNTIDY_SPACING = new RegExp(
  String.raw`(?! [!-)+-=?-~])${SPACING}(?:${SPACING}|${QUOTE_MARK})*`,
  'g',
);
const ONLY_INVISIBLE = new RegExp(`^[${INVISIBLE}]+$`);
const LINE_END = /\r\n?|[\n\v\f\u0085\u2028\u2029]/g;
const DASH = /[\u2010-\u2015\u2212]/g;
const APOSTROPHE = /[\u2018\u2019\u02bc]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_SHIFT = 0xfee0;
// The one letter whose lower case is longer than itself.
const DOTTED_CAPITAL_I = /\u0130/g;

function tidy(spacing: string): string {
  const lineEnds = spacing.match(LINE_END)?.length ?? 0;
  if (lineEnds > 0) {
    return lineEnds > 1 ? '\n\n' : '\n';
  }
  return ONLY_INVISIBLE.test(spacing) ? '' : ' ';
}

export function foldText(raw: string): FoldedText {
  const cuts: Cut[] = [];
  let shift = 0;
  const cased = raw
    .replace(FULL_WIDTH, wide =>
      String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_SHIFT),
    )
    .replace(DASH, '-')
    .replace(APOSTROPHE, "'")
    .replace(UNTIDY_SPACING, (spacing: string, index: number) => {
      const kept = tidy(spacing);
      if (kept.length < spacing.length) {
        const at = index - shift + kept.length;
        shift += spacing.length - kept.length;
        cuts.push({ at, shift });
      }
      return kept;
    });
  const lower = cased.replace(DOTTED_CAPITAL_I, 'i').toLowerCase();
  return { cased, lower, cuts };
}

function rawOffsetOf({ cuts }: FoldedText, offset: number): number {
  let shift = 0;
  for (const cut of cuts) {
    if (cut.at > offset) {
      break;
    }
    shift = cut.shift;
  }
  return offset + shift;
}

export const rawSpanOf = (text: FoldedText, span: TextSpan): TextSpan => ({
  start: rawOffsetOf(text, span.start),
  end: rawOffsetOf(text, span.end - 1) + 1,
});

/** The span as it was written, on one line. */
export const wordingOf = (text: FoldedText, span: TextSpan) =>
  text.cased.slice(span.start, span.end).replace(/,?\n+/g, ', ');
