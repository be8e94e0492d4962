import { finder, matcher, regex, type TextMatch } from '../text/patterns';
import type { TextSpan } from '../text/spans';
import { leadOf, textBetween, withoutOverlaps } from '../text/spans';
import { MOVED_FROM } from './roleOf';
import { zoneAt } from './zones';

export interface ClockMention extends TextSpan {
  /** Minutes after midnight: morning then evening, when it doesn't say which. */
  minutes: number[];
  zone: string | undefined;
  /** Offered, but never filled in. */
  isDoubtful: boolean;
  isRange?: boolean;
}

const NOON = 12 * 60;

const IN_WORDS = '(?:past|half|(?:quarter|five|ten|twenty) to) ';
/** Inside a price, a longer figure, a zone's offset or "ten to 3". */
const noClockAt = matcher`(?<=[$£€#+]|\d[:.]|(?:utc|gmt) ?-|party of |${IN_WORDS})`;
const INTRO = String.raw`(?:\b(?:at|by|for|from|between|time:?|when:)|@|§[,:]?| -)\s?`;
const PHRASE_END = String.raw`(?=$|[\n!?;)]|[.,](?!\d)| §| (?:at|on|in|with|for|sharp)\b)`;
const UP_TO = String.raw`(?: ?- ?|\s(?:to:?|until|till|and) )`;

/** Each captures the hour, then the minutes and "a" or "p" if it has them. */
const FORMS = [
  // 2:30pm, 2.30 p.m., 230pm
  finder`\b(\d\d?)(?:[:.]?(\d\d)(?::\d\d)?)?\s?([ap])(?:\. ?)?m\b`,
  // 14:30, 14:30:00, 2:30p, 14h30
  finder`\b(\d\d?)(?::|(?<=\d\d)h)(\d\d)(?::\d\d(?:\.000)?)?(?:([ap])\b| ?hrs\b)?(?!\d)`,
  // 1430 hrs
  finder`\b(\d\d)\.?(\d\d) ?(?:hrs|hours|h)\b`,
  // 14.30, where the words before or after show that it is no price
  finder`\b(\d\d?)\.(\d\d)\b(?<=(?:${INTRO}|\d-)[\d.]+)(?![.,]\d|%| each| per)`,
  finder`\b(\d\d?)\.(\d\d)(?= §| on §|${UP_TO}\d)`,
  // at 5, at 1430
  finder`\b(\d\d?)(?<=(?:\bat |arrive by |@ ?)\d+)((?<=\d\d)\d\d)?${PHRASE_END}`,
  // 5 o'clock, and the 5 of 5-6pm
  finder`\b(\d\d?)(?: ?o'?clock|(?=${UP_TO}[\d:.]{1,5} ?[ap]\.?m\b))`,
  finder`\b(?:12(?:[:.]00)? ?)?(?:noon|midday)\b`,
];
const RANGE_GAP = regex`^\.?${UP_TO}(?:(?:the )?§[§, ]*)?$`;
const OPENS_RANGE = regex`${INTRO}$`;

function readClock(text: string, { start, end, groups }: TextMatch) {
  const [figure = '12', minute = '0', half] = groups;
  const hour = Number(figure);
  const morning = (hour % 12) * 60 + Number(minute);
  let minutes = [morning, morning + NOON];
  if (half === 'p' || hour > 12 || (hour === 12 && !half)) {
    minutes = [morning + NOON];
  } else if (half === 'a' || /^0[05-9]?$/.test(figure)) {
    // "02:30" is left open: it is more often a padded afternoon than night.
    minutes = [morning];
  }
  // "12am" is often meant as noon, or as the end of the day named.
  const isDoubtful = minutes[0] === 0 || (half === 'a' && hour > 12);
  const suffix = zoneAt(text, end);
  const zone = suffix?.name;
  const clock = { start, end: suffix?.end ?? end, minutes, zone, isDoubtful };
  return hour < 24 && Number(minute) < 60 ? clock : null;
}

/** The start of the range that two clocks make, or null if they make none. */
function readRange(text: string, from: ClockMention, to: ClockMention) {
  const gap = textBetween(text, from, to);
  if (!RANGE_GAP.test(gap)) return null;
  const lead = leadOf(text, from);
  const isList = gap.includes('and') && !lead.endsWith('between ');
  if (isList || MOVED_FROM.test(lead)) return null;
  const range = { ...from, end: to.end, isRange: true };
  range.zone ??= to.zone;
  const [finish = 0] = to.minutes;
  const earlier = from.minutes.filter(minute => minute < finish);
  if (!to.minutes[1] && earlier.length > 0) range.minutes = earlier.slice(-1);
  // The 2 of "Bay 2 - 4pm" may be no hour.
  if (from.end - from.start <= 2 && gap === ' - ' && !OPENS_RANGE.test(lead)) {
    return { ...range, minutes: [finish, ...range.minutes], isDoubtful: true };
  }
  return range;
}

/** Every time of day, in a text whose days are masked. A range gives its start. */
export function findClocks(text: string): ClockMention[] {
  const found = FORMS.flatMap(find => find(text));
  const matches = withoutOverlaps(found.filter(m => !noClockAt(text, m.start)));
  const clocks: ClockMention[] = [];
  for (const match of matches) {
    const clock = readClock(text, match);
    const last = clocks.at(-1);
    if (!clock || clock.start < (last?.end ?? 0)) continue;
    const range = last && readRange(text, last, clock);
    if (range) clocks.pop();
    clocks.push(range ?? clock);
  }
  return clocks;
}
