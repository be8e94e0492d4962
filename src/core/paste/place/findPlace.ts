import { anyOf, anyWordOf, either } from '../text/patterns';
import { textBefore } from '../text/spans';
import type { TextSpan } from '../types';
import { findStreets } from './streets';
import { findLabelledVenue, findMentionedVenue } from './venue';

export interface PlaceSpans {
  address: TextSpan | null;
  /** A place name, only when there is no address. */
  venue: TextSpan | null;
  /** Every address seen, chosen or not. */
  streets: TextSpan[];
}

/** How likely an address is to be the destination. */
const RANK = { never: 0, signature: 1, plain: 2, introduced: 3, labelled: 4 };

const LEAD_LENGTH = 110;
const TRAIL_LENGTH = 90;
// The rest of the sentence, or a label's value after at most one name line.
const UP_TO_ADDRESS = String.raw`(?:[^\n.!?;]{0,45}|:?\n{1,2}(?:[^\n:]{1,40}\n)?|:[^\n:]{1,40}\n)$`;

const NOT_THE_DESTINATION = new RegExp(
  anyWordOf(`
    (?:old|former|previous|billing|mailing|postal|shipping|registered|corporate|head|home|customer|patient|delivery)_(?:address|office|location|rooms|premises|site|clinic|shop|store)
    (?:bill|billed|ship|shipped|sold|remit|write)_to (?:payments?|checks|cheques)_to
    formerly previously used_to_be no_longer registered_in headquarters hq your_address
    (?:moved|relocated|moving)_from instead_of not_(?:go_to|come_to|at) not(?=_$)
    sent_(?:by|for|on_behalf) powered_by copyright`) + UP_TO_ADDRESS,
);
const TAKES_IT_BACK = new RegExp(
  `${anyWordOf('new now (?:moved|relocated).{0,40}_to instead(?!_of) but')}[^\\n.!?;]{0,35}$`,
);
const SECOND_STOP = new RegExp(
  anyWordOf('drop[-_]?off return(?:ing)? parking park_at car_park') +
    UP_TO_ADDRESS,
);
const LABELLED = new RegExp(
  `(?:(?:^|\\n|[.!] )${anyOf(`
    location where venue address site place (?:pick[-_]?up|collection|meeting)(?:_[a-z]+)?`)}(?=[:\\n])|\\ud83d\\udccd|\\bnew ${anyOf(
    'address location clinic office premises rooms home',
  )})${UP_TO_ADDRESS}`,
);
const INTRODUCED = /(?:\b(?:at|to|from|outside)|@) (?:[^\n.!?;]{1,40}[,(] ?)?$/;
const LEGAL_SMALL_PRINT = either(
  String.raw`\u00a9|\(c\) 20`,
  anyWordOf(`
    (?<!stop_to_)unsubscribe all_rights_reserved privacy_policy
    (?:e-?mail|message)_was_sent (?:manage|email)_preferences`),
);
const SIGN_OFF = either(
  String.raw`\n(?:-{2,}|_{2,})\n`,
  String.raw`\n(?:[a-z]+ )?(?:regards|wishes|sincerely),?\n`,
  String.raw`\b(?:inc|llc|ltd|plc|corp)\b[.,| \n-]{1,4}$`,
);
const IS_SHUT = /^[^\n.!?;]{0,12}\b(?:is|are|has|have) (?:now )?closed/;

function rankOf(text: string, street: TextSpan, previousEnd: number): number {
  const leadLength = Math.min(LEAD_LENGTH, street.start - previousEnd);
  const lead = textBefore(text, street.start, leadLength);
  const trail = text.slice(street.end, street.end + TRAIL_LENGTH);
  const warning = NOT_THE_DESTINATION.exec(lead)?.[0];
  if ((warning && !TAKES_IT_BACK.test(warning)) || IS_SHUT.test(trail)) {
    return RANK.never;
  }
  if (SECOND_STOP.test(lead)) {
    return RANK.signature;
  }
  if (LABELLED.test(lead)) {
    return RANK.labelled;
  }
  if (INTRODUCED.test(lead)) {
    return RANK.introduced;
  }
  const paragraphLead = lead.slice(lead.lastIndexOf('\n\n') + 1);
  const [paragraphTrail = ''] = trail.split('\n\n', 1);
  if (LEGAL_SMALL_PRINT.test(`${paragraphLead} ${paragraphTrail}`)) {
    return RANK.never;
  }
  return SIGN_OFF.test(lead) ? RANK.signature : RANK.plain;
}

/** Picks the destination: the first of the best-ranked addresses, or a venue. */
export function findPlace(text: string): PlaceSpans {
  const streets = findStreets(text);
  let best: TextSpan | null = null;
  let bestRank = RANK.never;
  for (const [index, street] of streets.entries()) {
    const rank = rankOf(text, street, streets[index - 1]?.end ?? 0);
    if (rank > bestRank) {
      best = street;
      bestRank = rank;
    }
  }

  const labelledVenue =
    bestRank <= RANK.signature ? findLabelledVenue(text) : null;
  if (best && !labelledVenue) {
    return { address: best, venue: null, streets };
  }
  const venue = labelledVenue ?? findMentionedVenue(text);
  return { address: null, venue, streets };
}
