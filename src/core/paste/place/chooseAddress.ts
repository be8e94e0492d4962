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
const FOOTER = /\n\n.*\binc[., ]*$/;

function isReadersOwn(above: string): boolean {
  const blocks = UNDER_A_PERSON.flatMap(cue => cue.exec(above) ?? []);
  return UNDER_OWN_LABEL.test(above) || !blocks.every(namesVenue);
}

const inContext = (text: string, span: TextSpan, time: TextSpan | null) => ({
  // The previous address's label is no label of this one.
  lead: leadOf(text, span).split('¤').pop() ?? '',
  above: textBefore(text, span).split('¤').pop() ?? '',
  gapToTime: time ? textBetween(text, span, time) : '',
  isWithTime: time !== null && inOneSentence(text, span, time),
});

/** Picks the address to drive to, given where the booking's time stands. */
export function chooseAddress(
  text: string,
  addresses: AddressCandidate[],
  time: TextSpan | null,
) {
  const rivals = addresses
    .map(address => ({ key: address.key, ...inContext(text, address, time) }))
    .filter(({ lead }) => !NEVER_THE_PLACE.test(lead))
    .filter(({ above }) => !(FOOTER.test(above) && /unsubscribe/.test(text)))
    .filter(({ above, isWithTime }) => isWithTime || !isReadersOwn(above));
  const { ranked, best } = rankBySigns(rivals, rival => [
    !SELDOM_THE_PLACE.test(rival.lead),
    UNDER_PLACE_LABEL.test(rival.above),
    rival.isWithTime,
    !rival.gapToTime.includes('\n\n'),
    rival.lead.includes('address'),
    rival.isWithTime || !/¤|\n{3}/.test(rival.gapToTime),
  ]);

  // An address may be given twice, and only once with its town.
  const fullest = ({ key }: { key: string }) =>
    addresses
      .filter(address => address.key === key)
      .reduce((a, b) => (b.wording.length > a.wording.length ? b : a));
  const [first] = best;
  const isSettled = first && best.every(({ key }) => key === first.key);
  const chosen = isSettled ? fullest(first) : null;
  // The excluded come last, in case the wording misled.
  const choices = [...ranked, ...addresses].map(each => fullest(each).wording);
  return { chosen, choices, hasCandidate: rivals.length > 0 };
}
