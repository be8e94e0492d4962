import { rankBySigns } from '../rankBySigns';
import { anyOf, regex } from '../text/patterns';
import * as sentences from '../text/sentences';
import { ADDRESS_MASK } from '../text/spans';
import type { TextSpan } from '../types';
import type { AddressCandidate } from './findAddresses';
import { PLACE_LABEL } from './findPlaceName';

const READER = anyOf(`
  your, home, billing, shipping, delivery, mailing, personal,
  (?:patient|customer|client|guest)(?:'s)?`);
const OWN_LABEL = anyOf(`${READER} address, (?:bill|billed|ship|deliver) to`);
/** A name or two may stand between a label and its address. */
const NAME_LINES = String.raw`\s*(?:[^\n:]+\n){0,2}[^\n:]*$`;
const UNDER_OWN_LABEL = regex`\b${OWN_LABEL}[:\n]${NAME_LINES}`;
const UNDER_OWN_DETAILS = regex`(?:^|\n)${READER} (?:details|info\w*):?\n+(?:.+\n){0,3}(?:address:\s?)?$`;
const UNDER_OWN_NAME = /(?:^|\n)name:.*\n(?:(?:phone|email):.*\n)*address: $/;
const OWN_HEADINGS = [UNDER_OWN_LABEL, UNDER_OWN_DETAILS, UNDER_OWN_NAME];
const UNDER_PLACE_LABEL = regex`${PLACE_LABEL}${NAME_LINES}`;
const SOMEWHERE_ELSE = regex`©|\b${anyOf(`
  ${OWN_LABEL}, moved from, used to be, (?:not|don't) (?:go|come) to,
  our old, (?:old|previous) (?:address|location), no longer at,
  (?:in an|case of|for) emergenc(?:y|ies), registered office, copyright`)}\b`;
const COMPANY_FOOTER = /\n\n(?:.*\n)?.*\binc\b\W*$/;

/** Picks the address to drive to, given where the booking's time stands. */
export function chooseAddress(
  text: string,
  addresses: AddressCandidate[],
  time: TextSpan | null,
) {
  // The previous address's label is no label of this one.
  const own = (words: string) => words.split(ADDRESS_MASK).pop() ?? '';
  const lead = (span: TextSpan) => own(sentences.leadOf(text, span));
  const above = (span: TextSpan) => own(sentences.textBefore(text, span));
  const isWithTime = (span: TextSpan) =>
    time !== null && sentences.inOneSentence(text, span, time);
  const isReaders = (span: TextSpan) =>
    OWN_HEADINGS.some(cue => cue.test(above(span)));
  const isInFooter = (span: TextSpan) =>
    COMPANY_FOOTER.test(above(span)) && text.includes('unsubscribe');

  const rivals = addresses
    .filter(address => !SOMEWHERE_ELSE.test(lead(address)))
    .filter(address => !isInFooter(address))
    .filter(address => !isReaders(address) || isWithTime(address));
  const { ranked, best } = rankBySigns(rivals, address => [
    !/\bpark(?:ing\b| at | in )/.test(lead(address)),
    UNDER_PLACE_LABEL.test(above(address)),
    isWithTime(address),
    time !== null && !/\n\n/.test(sentences.textBetween(text, address, time)),
    /\baddress\b/.test(lead(address)),
    /\bat\s$/.test(lead(address)),
  ]);

  // An address may be given twice, and only once with its town.
  const fullest = ({ key }: AddressCandidate) =>
    addresses
      .filter(address => address.key === key)
      .reduce((a, b) => (b.wording.length > a.wording.length ? b : a));
  const [first] = best;
  const isSettled = first && best.every(({ key }) => key === first.key);
  return {
    chosen: isSettled ? fullest(first) : null,
    // The excluded come last, in case the wording misled.
    choices: [...ranked, ...addresses].map(each => fullest(each).wording),
  };
}
