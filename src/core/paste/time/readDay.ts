import type { DayMention } from './findDays';

const readingsOf = (mentions: DayMention[]) => [
  ...new Set(mentions.flatMap(({ readings }) => readings)),
];

/** A weekday or "the 9th" names no day by itself, but can refute one. */
const allows = ({ kind, readings }: DayMention, day: number) =>
  kind === 'weekday'
    ? readings.some(reading => (reading - day) % 7 === 0)
    : kind !== 'vague' || readings.includes(day);

/**
 * The days that the mentions could mean together. "Tomorrow" may have been
 * written days ago, so a date beside it beats it. An old stamp on the message,
 * or a rival day, puts it in doubt.
 */
export function readDay(
  mentions: DayMention[],
  stamp: DayMention | undefined,
  rivals: DayMention[],
): { readings: number[]; isSure: boolean } {
  if (mentions.length === 0) return { readings: [0, 1], isSure: false };
  const dates = mentions.filter(({ kind }) => kind === 'date');
  const words = mentions.filter(({ kind }) => kind === 'relative');
  const agreed = readingsOf(dates[0] ? dates : words).filter(day =>
    mentions.every(mention => allows(mention, day)),
  );
  if (!agreed.length) return { readings: readingsOf(mentions), isSure: false };
  const [said = 0] = agreed;
  const others = stamp?.readings.map(sent => sent + said) ?? readingsOf(rivals);
  const stands = dates.length > 0 || others.includes(said);
  const readings = stands ? agreed : [...others, ...agreed];
  return { readings, isSure: readings.length === 1 };
}
