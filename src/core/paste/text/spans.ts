import type { TextSpan } from '../types';

// Patterns write these marks to mean "an address" and "a day".
export const ADDRESS_MASK = '¤';
export const DAY_MASK = '§';

const inTextOrder = (a: TextSpan, b: TextSpan) =>
  a.start - b.start || b.end - a.end;

/** In text order. Of two that overlap, the earlier stays, or else the longer. */
export function withoutOverlaps<T extends TextSpan>(spans: T[]): T[] {
  const kept: T[] = [];
  for (const span of [...spans].sort(inTextOrder)) {
    if (span.start >= (kept[kept.length - 1]?.end ?? 0)) {
      kept.push(span);
    }
  }
  return kept;
}

/** Overwrites sorted spans, so that nothing is read twice and offsets hold. */
export function maskSpans(text: string, spans: TextSpan[], mask: string) {
  let masked = '';
  for (const { start, end } of spans) {
    masked += text.slice(masked.length, start) + mask.repeat(end - start);
  }
  return masked + text.slice(masked.length);
}
