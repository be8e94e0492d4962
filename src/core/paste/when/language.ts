import { anyOf, anyWordOf, LETTER } from '../text/patterns';

const ENGLISH = new RegExp(
  anyWordOf(
    'the your you at is for and with on to of our we please today tomorrow date time appointment booking',
  ),
  'g',
);
const FOREIGN = new RegExp(
  `(?<![${LETTER}'])${anyOf(`
    le les du des au aux votre vous est pour avant jusqu'au à der die das und um
    uhr bis ihr ihre sie wir termin el los las su para con por hasta cita il alle
    ore della entro het een uw om uur voor tot às sua não até kl och og din na
    godz`)}(?![${LETTER}'])|[\\u0370-\\u1dff\\u3040-\\ud7af]{1,8}`,
  'g',
);

/** The cues are English, so in another language a cut-off reads as a booking. */
export function isForeign(text: string): boolean {
  const foreign = text.match(FOREIGN)?.length ?? 0;
  return foreign > 0 && foreign >= (text.match(ENGLISH)?.length ?? 0);
}
