import type { TextSpan } from './text/spans';

export interface PasteContext {
  /** Epoch milliseconds. */
  now: number;
  timeZone: string;
  /** Decides whether 1/7 is in January or July. */
  locale: string;
}

export interface PasteResult {
  rawText: string;
  address: string | null;
  /** Epoch milliseconds: still to come, and today or tomorrow. */
  time: number | null;
  /** The day of `time`, so 'none' whenever the time is blank. */
  dayMatched: 'today' | 'tomorrow' | 'none';
  /** A place name to search for, only when there is no address. */
  searchLine: string | null;
  /** Addresses to offer, best first, `address` among them. */
  addressChoices: string[];
  /** Times to offer, best first, `time` among them: ahead, within 7 days. */
  timeChoices: number[];
  /** What was used, as sorted spans of `rawText` that never overlap. */
  highlights: TextSpan[];
  /** Over the length limit, so nothing was parsed. */
  isTooLong: boolean;
}
