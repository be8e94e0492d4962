import { parseConfirmation } from '..';
import { EVERYDAY_SAMPLES } from './everydaySamples';
import { FIGURE_SAMPLES } from './figureSamples';
import { MIXED_SAMPLES } from './mixedSamples';
import { contextOf, instantOf } from './sample';
import { ERRAND_SAMPLES } from './errandSamples';
import { TRICKY_SAMPLES } from './trickySamples';
import { WORDING_SAMPLES } from './wordingSamples';

const SAMPLES = [
  ...EVERYDAY_SAMPLES,
  ...TRICKY_SAMPLES,
  ...ERRAND_SAMPLES,
  ...MIXED_SAMPLES,
  ...WORDING_SAMPLES,
  ...FIGURE_SAMPLES,
];

const RESPELLINGS: Record<string, (text: string) => string> = {
  'upper case': text => text.toUpperCase(),
  'lower case': text => text.toLowerCase(),
  'Windows line ends': text => text.replace(/\n/g, '\r\n'),
  'carriage returns': text => text.replace(/\n/g, '\r'),
  'non-breaking spaces': text => text.replace(/ /g, '\u00a0'),
  'narrow spaces': text => text.replace(/ /g, '\u202f'),
  'doubled spaces and padded lines': text =>
    text.replace(/ /g, ' \t').replace(/\n/g, ' \n  '),
  'invisible marks': text => `\ufeff${text.replace(/\d/g, '$&\u200c')}`,
  'typographic marks': text =>
    text.replace(/-/g, '\u2013').replace(/'/g, '\u2019'),
  'blank lines around it': text => `\n\n${text}\n\n`,
};

test.each(SAMPLES)('%s: %j', (phone, text, address, when) => {
  expect(parseConfirmation(text, contextOf(phone))).toMatchObject({
    rawText: text,
    address,
    time: instantOf(phone, when),
    dayMatched: when?.split(' ')[0] ?? 'none',
    isTooLong: false,
  });
});

test.each(Object.entries(RESPELLINGS))('%s change nothing', (_, respell) => {
  for (const [phone, text, address, when] of SAMPLES) {
    const result = parseConfirmation(respell(text), contextOf(phone));
    expect([text, result.address?.toLowerCase(), result.time]).toEqual([
      text,
      address?.toLowerCase(),
      instantOf(phone, when),
    ]);
  }
});
