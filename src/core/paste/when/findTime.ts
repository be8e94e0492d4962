import type { PasteContext, TextSpan } from '../types';

export interface FoundTime {
  instant: number;
  day: 'today' | 'tomorrow';
  spans: TextSpan[];
}

export function findTime(
  _text: string,
  _context: PasteContext,
): FoundTime | null {
  return null;
}
