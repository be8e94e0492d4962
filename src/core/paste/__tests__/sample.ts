import type { PasteContext } from '../types';

/** Each phone reads 8:30 in the morning on Tuesday 8 June 2027. */
export const PHONES = {
  us: { locale: 'en-US', timeZone: 'America/Chicago', offset: '-05:00' },
  gb: { locale: 'en-GB', timeZone: 'Europe/London', offset: '+01:00' },
  au: { locale: 'en-AU', timeZone: 'Australia/Sydney', offset: '+10:00' },
  ca: { locale: 'en-CA', timeZone: 'America/Toronto', offset: '-04:00' },
};
export type Phone = keyof typeof PHONES;
export type When = `${'today' | 'tomorrow'} ${string}` | null;

/** Model-written and model-labelled: the phone, text, address and time. */
export type Sample = [Phone, string, string | null, When];

export function contextOf(phone: Phone): PasteContext {
  const { locale, timeZone, offset } = PHONES[phone];
  return { locale, timeZone, now: Date.parse(`2027-06-08T08:30${offset}`) };
}

export function instantOf(phone: Phone, when: When): number | null {
  if (when === null) {
    return null;
  }
  const [day, clock] = when.split(' ');
  const date = day === 'today' ? '2027-06-08' : '2027-06-09';
  return Date.parse(`${date}T${clock}${PHONES[phone].offset}`);
}
