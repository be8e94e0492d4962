import { anyOf, finder, regex } from '../text/patterns';
import { leadOf, trailOf } from '../text/spans';

const findCancelled = finder`\b${anyOf(`
  cancell?ed, declined, rejected, denied, called off, turned down,
  unsuccessful, fully booked`)}`;
const findRefusals = finder`\b${anyOf(`
  (?:unable to|cannot|can't|could not|couldn't) (?:confirm|accommodate|accept) your,
  (?:was not|could not be) (?:accepted|approved|confirmed),
  (?:had|we have|we need) to (?:cancel|decline),
  cancellation(?: confirm[a-z]+|: your| of your)`)}`;
const STATEMENT = /\b(?:been|was|is|are|have|ve|we|you)(?: now|\s\w+ly)? $/;
const HEADING = /(?:^\W*|\n|[:-] )(?:[a-z]+ ){0,2}(?<!\b(?:or|be|already) )$/;
const CONDITION = regex`\b${anyOf(`
  if, when, where, unless, once, any, should, in the event, in case,
  (?:that|which) (?:is|are|was), not been`)}\b`;
const POLICY = /^ (?:late|after|within|if|(?:with )?less)\b/;

/** Whether the text says that the booking is off, and not just what if it were. */
export function isCalledOff(text: string): boolean {
  const claims = findCancelled(text).filter(word => {
    const lead = leadOf(text, word);
    const trail = trailOf(text, word);
    const isHeading = HEADING.test(lead) && !/^ (?!event)\w/.test(trail);
    const isStated = STATEMENT.test(lead) || trail.startsWith(' your ');
    const isPolicy = /(?:is|are) $/.test(lead) && POLICY.test(trail);
    return isHeading || (isStated && !isPolicy);
  });
  return [...claims, ...findRefusals(text)].some(
    claim => !CONDITION.test(leadOf(text, claim)),
  );
}
