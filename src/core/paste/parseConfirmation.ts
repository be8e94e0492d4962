import { findPlace } from './place/findPlace';
import { foldText, rawSpanOf, wordingOf } from './text/foldText';
import { blankOut, mergeSpans } from './text/spans';
import type { PasteContext, PasteResult } from './types';
import { findTime } from './when/findTime';

export const MAX_PASTE_LENGTH = 200_000;

/** Reads the place and the time out of a copied booking confirmation. */
export function parseConfirmation(
  text: string,
  context: PasteContext,
): PasteResult {
  if (text.length > MAX_PASTE_LENGTH) {
    return {
      rawText: text,
      address: null,
      time: null,
      dayMatched: 'none',
      searchLine: null,
      highlights: [],
      isTooLong: true,
    };
  }

  const folded = foldText(text);
  const { address, venue, streets } = findPlace(folded.lower);
  // "12 May Street" and "5 Sunday Drive" are no dates.
  const when = findTime(blankOut(folded.lower, streets), context);
  const used = [address ?? venue ?? [], when?.spans ?? []].flat();

  return {
    rawText: text,
    address: address && wordingOf(folded, address),
    time: when?.instant ?? null,
    dayMatched: when?.day ?? 'none',
    searchLine: venue && wordingOf(folded, venue),
    highlights: mergeSpans(used).map(span => rawSpanOf(folded, span)),
    isTooLong: false,
  };
}
