import type { TextSpan } from '../types';
import { regex } from './patterns';

/** No rule looks further from its candidate, which keeps the work linear. */
const REACH = 160;

const FULL_STOP = String.raw`\. (?<!\b(?:dr|mrs?|ms|st|appt|no|[a-z])\. )`;
const STOP_AFTER_PM = String.raw`\. (?<=[ap]\.m\. )(?!at |on |in |with |§)`;
const NEW_CLAUSE = ', (?=and |but |so |your |we )';
const BREAK = regex`\n|[!?;] |${FULL_STOP}|${STOP_AFTER_PM}|${NEW_CLAUSE}`;
const UP_TO_LAST_BREAK = regex`^[\s\S]*(?:${BREAK.source})`;

export const textBefore = (text: string, { start }: TextSpan) =>
  text.slice(Math.max(0, start - REACH), start);

/** What lies between two spans, or blank lines if they are far apart. */
export function textBetween(text: string, a: TextSpan, b: TextSpan): string {
  const [from, to] = [Math.min(a.end, b.end), Math.max(a.start, b.start)];
  return to - from > REACH ? '\n\n\n' : text.slice(from, to);
}

export const inOneSentence = (text: string, a: TextSpan, b: TextSpan) =>
  !BREAK.test(textBetween(text, a, b));

/** The words that introduce the span: its sentence so far, or the line above. */
export function leadOf(text: string, span: TextSpan): string {
  const before = textBefore(text, span);
  const startsLine = before.endsWith('\n');
  const words = startsLine ? before.trimEnd() : before;
  return words.replace(UP_TO_LAST_BREAK, '') + (startsLine ? '\n' : '');
}

/** The rest of the span's sentence. */
export function trailOf(text: string, { end }: TextSpan): string {
  const after = `${text.slice(end, end + REACH)}\n`;
  return after.slice(0, after.search(BREAK));
}
