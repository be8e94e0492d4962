import { regex } from './patterns';

/** Offsets into a text. The end is exclusive. */
export type TextSpan = { start: number; end: number };

/** No rule looks further from its candidate, which keeps the work linear. */
const REACH = 160;

const FULL_STOP = String.raw`\. (?<!\b(?:dr|mrs?|ms|st|appt|no|[a-z])\. )`;
const STOP_AFTER_PM = String.raw`\. (?<=[ap]\.m\. )(?!at |on |in |with |§)`;
const NEW_CLAUSE = ', (?=and |but |so |your |we )';
const BREAK = regex`\n|[!?;] |${FULL_STOP}|${STOP_AFTER_PM}|${NEW_CLAUSE}`;
const UP_TO_LAST_BREAK = regex`^[\s\S]*(?:${BREAK.source})`;

export const textBefore = (text: string, { start }: TextSpan) =>
  text.slice(Math.max(0, start - REACH), start);

/** What lies between two spans, or three line ends if they are out of reach. */
export function textBetween(text: string, a: TextSpan, b: TextSpan): string {
  const [from, to] = [Math.min(a.end, b.end), Math.max(a.start, b.start)];
  return to - from > REACH ? '\n\n\n' : text.slice(from, to);
}

export const inOneSentence = (text: string, a: TextSpan, b: TextSpan) =>
  !BREAK.test(textBetween(text, a, b));

/** The words that introduce the span: its sentence so far, or the line above. */
export function leadOf(text: string, span: TextSpan): string {
  const before = textBefore(text, span);
  if (!before.endsWith('\n')) return before.replace(UP_TO_LAST_BREAK, '');
  return `${before.trimEnd().replace(UP_TO_LAST_BREAK, '')}\n`;
}

/** The rest of the span's sentence. */
export function trailOf(text: string, { end }: TextSpan): string {
  const after = `${text.slice(end, end + REACH)}\n`;
  return after.slice(0, after.search(BREAK));
}

/** In text order. Of two that overlap, the earlier stays, or else the longer. */
export function withoutOverlaps<T extends TextSpan>(spans: T[]): T[] {
  const sorted = [...spans].sort((a, b) => a.start - b.start || b.end - a.end);
  const kept: T[] = [];
  for (const span of sorted) {
    if (span.start >= (kept.at(-1)?.end ?? 0)) kept.push(span);
  }
  return kept;
}

/** Overwrites addresses with ¤ or days with §, so that nothing is read twice. */
export function maskSpans(text: string, sorted: TextSpan[], mask: '¤' | '§') {
  let masked = '';
  for (const { start, end } of sorted) {
    masked += text.slice(masked.length, start) + mask.repeat(end - start);
  }
  return masked + text.slice(masked.length);
}
