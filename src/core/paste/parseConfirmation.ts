import { chooseAddress } from './place/chooseAddress';
import { findAddresses } from './place/findAddresses';
import { findPlaceName } from './place/findPlaceName';
import { foldText, rawSpanOf, wordingOf } from './text/foldText';
import { maskSpans, withoutOverlaps } from './text/spans';
import { chooseTime } from './time/chooseTime';
import { findTimes } from './time/findTimes';
import type { PasteContext, PasteResult } from './types';

export const MAX_PASTE_LENGTH = 200_000;
const MAX_CHOICES = 6;

const shortlist = <T>(choices: T[]) =>
  [...new Set(choices)].slice(0, MAX_CHOICES);

/**
 * Reads the place and the time out of a copied booking confirmation. It finds
 * every candidate and then chooses: a lone one wins unless it is plainly
 * something else, a few signs decide between rivals, and a tie stays blank.
 * Every rule reads folded text, which has one case and one kind of spacing.
 */
export function parseConfirmation(
  rawText: string,
  context: PasteContext,
): PasteResult {
  const isTooLong = rawText.length > MAX_PASTE_LENGTH;
  const folded = foldText(isTooLong ? '' : rawText);

  const addresses = findAddresses(folded);
  // Masked with ¤, so that "12 May Street" is neither a date nor a place name.
  const addressSpans = addresses.flatMap(({ spans }) => spans);
  const text = maskSpans(folded.lower, addressSpans, '¤');

  const when = chooseTime(findTimes(text, context), context);
  const where = chooseAddress(text, addresses, when.likeliest);
  const place = where.hasCandidate ? null : findPlaceName(text);

  const placeSpans = place ? [place] : (where.chosen?.spans ?? []);
  const used = withoutOverlaps([...placeSpans, ...(when.chosen?.spans ?? [])]);
  return {
    rawText,
    address: where.chosen?.wording ?? null,
    time: when.chosen?.instant ?? null,
    dayMatched: when.chosen?.day ?? 'none',
    searchLine: place && wordingOf(folded, place),
    addressChoices: shortlist(where.choices),
    timeChoices: shortlist(when.choices),
    highlights: used.map(span => rawSpanOf(folded, span)),
    isTooLong,
  };
}
