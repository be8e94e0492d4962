import { forEachMatch } from '../text/patterns';
import type { Moment } from './moments';

/** A moment with the wording around it. */
export interface Passage extends Moment {
  /** These count up through the text, so equal numbers mean the same one. */
  sentence: number;
  paragraph: number;
  /** Back to the sentence's start or the moment before, on one line. */
  lead: string;
  /** The short line above, when the moment stands alone on its own. */
  heading: string;
  wording: string;
  /** On to the sentence's end or the next moment. */
  trail: string;
}

const LEAD_LENGTH = 90;
const TRAIL_LENGTH = 70;
const ABBREVIATION = String.raw`\b(?:dr|mr|mrs|ms|st|ave|rd|no|appt|approx|[a-z])`;
// A line that stops on a small word was wrapped, and its sentence goes on.
const WRAPPED = String.raw`\b(?:at|on|by|for|from|to|until|before|is|was|the|your|and|of|between|been|has|cancel)`;
const SENTENCE_END = new RegExp(
  String.raw`\n\n|\n(?<!${WRAPPED}\n)|[!?;]|\.(?<!${ABBREVIATION}\.)(?= )|\.(?<=[ap]\.m\.)(?= (?!(?:on|at|to|and|until|today|tomorrow|tonight|in|for|[a-z]{1,2}[sd]?t|[a-z]*day)\b)[a-z])`,
  'g',
);
const HEADING = /(?:^|\n)([^\n.!?]{2,32})\n{1,2}$/;
const BARE_LEAD = /^\W*(?:(?:date|time|date (?:and|&) time)\W*)?$/;

/** The offset at which each sentence after the first starts. */
function sentenceStarts(text: string): number[] {
  const starts: number[] = [];
  forEachMatch(SENTENCE_END, text, match =>
    starts.push(match.index + match[0].length),
  );
  return starts;
}

export function passagesOf(text: string, moments: Moment[]): Passage[] {
  const starts = sentenceStarts(text);
  const nextStart = () => starts[passed] ?? Infinity;
  let passed = 0;
  let sentence = 0;
  let paragraph = 0;

  return moments.map(({ start, end, days, clock }, index) => {
    for (; nextStart() <= start; passed++) {
      sentence++;
      paragraph += text.startsWith('\n\n', nextStart() - 2) ? 1 : 0;
    }
    const floor = Math.max(moments[index - 1]?.end ?? 0, start - LEAD_LENGTH);
    const leadStart = Math.max(floor, starts[passed - 1] ?? 0);
    const lead = text.slice(leadStart, start).replace(/\n/g, ' ');
    const above =
      leadStart > floor && BARE_LEAD.test(lead)
        ? text.slice(floor, leadStart)
        : '';
    // A break inside a moment, as between its date and time lines, is none.
    while (nextStart() < end) {
      passed++;
    }
    const trailEnd = Math.min(
      nextStart(),
      moments[index + 1]?.start ?? Infinity,
      end + TRAIL_LENGTH,
    );
    return {
      start,
      end,
      days,
      clock,
      sentence,
      paragraph,
      lead,
      heading: HEADING.exec(above)?.[1] ?? '',
      wording: text.slice(start, end),
      trail: text.slice(end, trailEnd),
    };
  });
}

export const fullLead = ({ heading, lead }: Passage) =>
  heading ? `${heading}: ${lead}` : lead;

export const standsAlone = ({ lead, trail }: Passage) =>
  !/[a-z]/.test(lead + trail);
