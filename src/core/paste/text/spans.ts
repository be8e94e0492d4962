import type { TextSpan } from '../types';

/** Stands in for text that has been read, so no other rule reads it again. */
export const BLANK = '\u2588';

export const spanOf = (match: RegExpExecArray): TextSpan => ({
  start: match.index,
  end: match.index + match[0].length,
});

export const byStart = (a: TextSpan, b: TextSpan) => a.start - b.start;

export const textBefore = (text: string, offset: number, length: number) =>
  text.slice(Math.max(0, offset - length), offset);

export function mergeSpans(spans: TextSpan[]): TextSpan[] {
  const merged: TextSpan[] = [];
  for (const { start, end } of [...spans].sort(byStart)) {
    const last = merged[merged.length - 1];
    if (last && start <= last.end) {
      last.end = Math.max(last.end, end);
    } else {
      merged.push({ start, end });
    }
  }
  return merged;
}

/** Overwrites sorted spans that don't overlap, and keeps every offset. */
export function blankOut(text: string, spans: TextSpan[]): string {
  const pieces: string[] = [];
  let copied = 0;
  for (const { start, end } of spans) {
    pieces.push(text.slice(copied, start), BLANK.repeat(end - start));
    copied = end;
  }
  return pieces.join('') + text.slice(copied);
}
