import { type FoldedText, foldText, wordingOf } from '../text/foldText';
import { anyOf, finder, matcher } from '../text/patterns';
import { withoutOverlaps } from '../text/spans';
import { COMPASS_POINTS, MONTH } from '../text/vocabulary';
import type { TextSpan } from '../types';
import { isStreetType, readStreet } from './readStreet';
import { plainTownEnd, provenTownEnd } from './readTown';

export interface AddressCandidate extends TextSpan {
  wording: string;
  /** The same for "4 N Elm St" and "4 North Elm Street, Ely". */
  key: string;
  /** Two when a remark stands between the street and the town. */
  spans: TextSpan[];
}

const MAX_ADDRESSES = 100;

const UNIT = anyOf(`
  suite, ste, unit, apt, apartment, flat, floor, level, room, building, bldg`);
const NUMBERED_THING = anyOf(String.raw`
  ${UNIT}, box, order, code, ref, terminal, gate, party of, table for, copyright,
  ${MONTH}, ${MONTH} \d\d?,?(?= 20\d\d)`);
const findHouseNumbers = finder`\b(?=[1-9])(?<![$£€#/+]|\w-|\d[:.,]|© |\b${NUMBERED_THING} )\d{1,5}[a-z]?(?:[-/]\d{1,5}[a-z]?)? `;
const unitAt = matcher`\.?,?\s(?:(?:${UNIT}\.? #?|# ?)(?:[a-z]?-?\d[\w-]{0,6}|[a-z])|\d\d?[a-z]{2} floor)\b`;
const remarkAt = matcher`,?\s\([^()\n]{1,60}\),?(?=\s)`;
const findMapQueries = finder`(?:=|/place/)\d+[a-z]?(?:\+|%20)(?<=\bmaps\b\S{1,200})[^&/\s>)]{5,200}`;

const keyOf = (street: string) =>
  street
    .split(/[. ]+/)
    .filter((word, index) => index < 2 || !isStreetType(word))
    .map(word => (COMPASS_POINTS.has(word) ? word[0] : word))
    .join(' ');

function readAddress(folded: FoldedText, number: TextSpan) {
  const text = folded.lower;
  const street = readStreet(text, number.end);
  if (!street) {
    return null;
  }
  const unit = unitAt(text, street.end) ?? street;
  const unitEnd = (unitAt(text, unit.end) ?? unit).end;
  const remark = remarkAt(text, unitEnd);
  const townEnd = provenTownEnd(text, remark?.end ?? unitEnd);
  if (street.needsTown && !townEnd) {
    return null;
  }
  const { start } = number;
  const end = townEnd ?? plainTownEnd(text, unitEnd, 3) ?? unitEnd;
  const spans = [{ start, end: remark ? unitEnd : end }];
  if (remark && townEnd) {
    spans.push({ start: remark.end + 1, end });
  }
  const wording = spans.map(span => wordingOf(folded, span)).join(', ');
  const key = keyOf(text.slice(start, street.end));
  return { start, end, spans, wording, key };
}

function writtenAddresses(folded: FoldedText): AddressCandidate[] {
  const found: AddressCandidate[] = [];
  for (const number of findHouseNumbers(folded.lower)) {
    const address = readAddress(folded, number);
    if (address && found.push(address) === MAX_ADDRESSES) {
      break;
    }
  }
  return found;
}

function linkedAddress(folded: FoldedText, { start, end }: TextSpan) {
  const query = folded.cased.slice(start, end).replace(/^\D+|\+/g, ' ');
  try {
    const [address] = writtenAddresses(foldText(decodeURIComponent(query)));
    return address ? { ...address, start, end, spans: [{ start, end }] } : [];
  } catch {
    // The link was cut off in the middle of an escape.
    return [];
  }
}

/** Every street address, written out or in a map link, in text order. */
export function findAddresses(folded: FoldedText): AddressCandidate[] {
  const queries = findMapQueries(folded.lower).slice(0, MAX_ADDRESSES);
  const linked = queries.flatMap(query => linkedAddress(folded, query));
  return withoutOverlaps([...writtenAddresses(folded), ...linked]);
}
