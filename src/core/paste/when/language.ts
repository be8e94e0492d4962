import { anyOf, anyWordOf, LETTER } from '../text/patterns';

const ENGLISH = new RegExp(
  anyWordOf(`
    the your you at is for and with on to of our we please today tonight tomorrow
    date time when where appointment booking order pickup ready [ap]m(?<=\\d_?..)`),
  'g',
);
// None of these is common in the name of an English-speaking town or venue.
const FOREIGN_WORD = anyOf(`
  votre vous est(?<![m\\d]_est) pour avant jusqu'au à die und um uhr bis ihr ihre sie
  wir termin su para por hasta antes cita alle ore entro het een uw om uur voor às
  sua não até kl klo och og godz`);
const OTHER_SCRIPT = String.raw`[\u0370-\u1dff\u3040-\ud7af]{1,8}`;
const FOREIGN = new RegExp(
  `(?<![${LETTER}'])${FOREIGN_WORD}(?![${LETTER}'])|${OTHER_SCRIPT}`,
  'g',
);

/** The cues are English, so in another language a cut-off reads as a booking. */
export function isForeign(text: string, locale: string): boolean {
  const phoneIsForeign = !locale.toLowerCase().startsWith('en');
  const doubts = (text.match(FOREIGN)?.length ?? 0) + (phoneIsForeign ? 1 : 0);
  return doubts > 0 && doubts >= (text.match(ENGLISH)?.length ?? 0);
}
