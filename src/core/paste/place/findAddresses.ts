import { type FoldedText, foldText, wordingOf } from '../text/foldText';
import { anyOf, finder, matcher, regex } from '../text/patterns';
import { type TextSpan, withoutOverlaps } from '../text/spans';
import { MONTH } from '../text/vocabulary';
import { readStreet } from './readStreet';
import { readTown } from './readTown';

export interface AddressCandidate extends TextSpan {
  wording: string;
  /** The same for "4 N Elm St" and "4 N. Elm Street, Ely". */
  key: string;
  /** Two when a remark stands between the street and the town. */
  spans: TextSpan[];
}

const MAX_ADDRESSES = 100;

const UNIT = anyOf(`
  suite, ste, unit, apt, apartment, flat, floor, level, room, building, bldg`);
const UNIT_NAME = String.raw`(?:${UNIT}\.? #?|# ?)(?:[a-z]?-?\d[\w-]{0,6}|[a-z])`;
const NUMBERED_THING = anyOf(String.raw`
  ${UNIT}, box, order, code, ref, terminal, gate, party of, table for,
  copyright, ${MONTH}(?: \d\d?,?(?= 20\d\d))?`);
const HOUSE_NUMBER = String.raw`\d{1,5}[a-z]?(?:[-/]\d{1,5}[a-z]?| 1/2)?`;
const findNumbers = finder`\b(?=[1-9])(?<![$£€#/+]|\w-|\d[:.,]|© )${HOUSE_NUMBER} `;
const NO_HOUSE = regex`\b${NUMBERED_THING} \S+ $`;
const unitsAt = matcher`(?:\.?,?\s(?:${UNIT_NAME}|\d\d?[a-z]{2} floor)\b){1,2}`;
const findMapLinks = finder`\bmaps[./?]\S{1,400}`;

function readAddress(folded: FoldedText, number: TextSpan) {
  const text = folded.lower;
  const { start } = number;
  const upToStreet = text.slice(Math.max(0, start - 20), number.end);
  const street = !NO_HOUSE.test(upToStreet) && readStreet(text, number.end);
  if (!street) return null;
  const unitEnd = (unitsAt(text, street.end) ?? street).end;
  const town = readTown(text, unitEnd);
  if (street.needsTown && !town?.isProven) return null;

  const end = town?.end ?? unitEnd;
  const hasRemark = town && town.start > unitEnd;
  const spans = hasRemark ? [{ start, end: unitEnd }, town] : [{ start, end }];
  const wording = spans.map(span => wordingOf(folded, span)).join(', ');
  const key = text.slice(start, street.end).replace(/\.| \S+$/g, '');
  return { start, end, spans, wording, key };
}

function writtenAddresses(folded: FoldedText): AddressCandidate[] {
  const found: AddressCandidate[] = [];
  for (const number of findNumbers(folded.lower)) {
    const address = readAddress(folded, number);
    if (address) found.push(address);
    if (found.length === MAX_ADDRESSES) break;
  }
  return found;
}

function linkedAddress(folded: FoldedText, { start, end }: TextSpan) {
  const link = folded.cased.slice(start, end);
  const parts = link.replace(/\+/g, ' ').replace(/[=&/]/g, '; ');
  try {
    const [address] = writtenAddresses(foldText(decodeURIComponent(parts)));
    return address ? { ...address, start, end, spans: [{ start, end }] } : [];
  } catch {
    // The link was cut off in the middle of an escape.
    return [];
  }
}

/** Every street address, written out or in a map link, in text order. */
export function findAddresses(folded: FoldedText): AddressCandidate[] {
  const links = findMapLinks(folded.lower).slice(0, MAX_ADDRESSES);
  const linked = links.flatMap(link => linkedAddress(folded, link));
  return withoutOverlaps([...writtenAddresses(folded), ...linked]);
}
