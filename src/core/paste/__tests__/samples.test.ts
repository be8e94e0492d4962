import { parseConfirmation } from '..';
import { SAMPLES } from './confirmations';
import { contextOf, instantOf } from './sample';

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
  for (const [phone, text] of SAMPLES) {
    const read = (spelling: string) => {
      const result = parseConfirmation(spelling, contextOf(phone));
      const values = { ...result, rawText: text, highlights: [] };
      return JSON.stringify(values).toLowerCase();
    };
    expect(read(respell(text))).toBe(read(text));
  }
});
