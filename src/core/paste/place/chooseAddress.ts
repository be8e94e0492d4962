import { rankBySigns } from '../rankBySigns';
import { anyOf, regex } from '../text/patterns';
import type { TextSpan } from '../text/spans';
import { inOneSentence, leadOf, textBefore, textBetween } from '../text/spans';
import type { AddressCandidate } from './findAddresses';
import { namesVenue, PLACE_LABEL } from './findPlaceName';

const PERSON = anyOf('patient, customer, client, guest');
const OWN = anyOf(`
  your, home, billing, shipping, delivery, mailing, personal, ${PERSON}(?:'s)?`);
const OWN_LABEL = anyOf(`
  ${OWN} address, address on file, (?:bill|billed|ship|deliver) to`);
const OWN_HEADING = anyOf(`${OWN} (?:details|info|information), ${PERSON}`);
const CONTACT = anyOf('dob, date of birth, phone, mobile, tel, e-?mail');
/** A name or two may stand between a label and its address. */
const NAME_LINES = String.raw`\s*(?:[^\n:]+\n){0,2}[^\n:]*$`;

const UNDER_PLACE_LABEL = regex`${PLACE_LABEL}${NAME_LINES}`;
const UNDER_OWN_LABEL = regex`\b${OWN_LABEL}[:\n]${NAME_LINES}|\bhome: $`;
const UNDER_A_PERSON = [
  regex`(?:^|\n)${OWN_HEADING}:?\n+(?:(?!date:|time:).+\n){0,5}(?:address:\s?)?$`,
  regex`(?:${PERSON}|name):.*\n(?:${CONTACT}:.*\n)*address:\s$`,
  /^\s*(?:mrs?|ms|miss)\b.*\n$/,
];
const NEVER_THE_PLACE = regex`©|\b${anyOf(`
  ${OWN_LABEL}, moved from, used to be, (?:not|don't) (?:go|come) to, our old,
  (?:old|previous) (?:address|location), no longer at, copyright,
  (?:in an|case of|for) emergenc(?:y|ies), registered (?:office|address)`)}\b`;
const SELDOM_THE_PLACE = regex`\b${anyOf(`
  parking, car park, park at, park in, if, nearest, (?:of|after) hours,
  head office, write to, inc`)}\b`;

function isReadersOwn(above: string): boolean {
  const blocks = UNDER_A_PERSON.flatMap(cue => cue.exec(above) ?? []);
  return UNDER_OWN_LABEL.test(above) || !blocks.every(namesVenue);
}

/** Picks the address to drive to, given where the booking's time stands. */
export function chooseAddress(
  text: string,
  addresses: AddressCandidate[],
  time: TextSpan | null,
) {
  // The previous address's label is no label of this one.
  const own = (words: string) => words.split('¤').pop() ?? '';
  const lead = (span: TextSpan) => own(leadOf(text, span));
  const above = (span: TextSpan) => own(textBefore(text, span));
  const gap = (span: TextSpan) => (time ? textBetween(text, span, time) : '');
  const isWithTime = (span: TextSpan) =>
    time !== null && inOneSentence(text, span, time);
  const isInFooter = (span: TextSpan) =>
    /\n\n.*\binc[., ]*$/.test(above(span)) && text.includes('unsubscribe');

  const rivals = addresses
    .filter(address => !NEVER_THE_PLACE.test(lead(address)))
    .filter(address => !isInFooter(address))
    .filter(address => !isReadersOwn(above(address)) || isWithTime(address));
  const { ranked, best } = rankBySigns(rivals, address => [
    !SELDOM_THE_PLACE.test(lead(address)),
    UNDER_PLACE_LABEL.test(above(address)),
    isWithTime(address),
    !gap(address).includes('\n\n'),
    /\baddress\b/.test(lead(address)),
    isWithTime(address) || !/¤|\n{3}/.test(gap(address)),
  ]);

  // An address may be given twice, and only once with its town.
  const fullest = ({ key }: AddressCandidate) =>
    addresses
      .filter(address => address.key === key)
      .reduce((a, b) => (b.wording.length > a.wording.length ? b : a));
  const [first] = best;
  const isSettled = first && best.every(({ key }) => key === first.key);
  return {
    hasCandidate: rivals.length > 0,
    chosen: isSettled ? fullest(first) : null,
    // The excluded come last, in case the wording misled.
    choices: [...ranked, ...addresses].map(each => fullest(each).wording),
  };
}
