import fc from 'fast-check';
import { parseConfirmation } from '..';
import { DAY } from '../../time/units';
import { localDayAt } from '../../time/zone';
import { SAMPLES } from './confirmations';
import { contextOf } from './sample';

const sampleTexts = SAMPLES.map(([, text]) => text);
const anyString = fc.string({ unit: 'binary', maxLength: 12 });
const fragment = fc.oneof(
  fc.constantFrom(...sampleTexts.flatMap(text => text.split(' '))),
  fc.constantFrom(
    'today',
    'tomorrow',
    '11:59pm',
    '0:00',
    '24:00',
    '2/29',
    'İ',
    'constructor time',
    'America/Nowhere',
  ),
  fc.nat(2400).map(String),
  anyString,
);
const gap = fc.constantFrom(' ', ' ', ' at ', '', '\r\n', ', ', '  ', '\u200b');
const wordSalad = fc
  .array(fc.tuple(fragment, gap), { maxLength: 14 })
  .map(pairs => pairs.flat().join(''));
const damagedSample = fc
  .tuple(fc.constantFrom(...sampleTexts), fc.nat(150), fc.nat(6), fragment)
  .map(
    ([text, at, cut, added]) =>
      text.slice(0, at) + added + text.slice(at + cut),
  );

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  wordSalad,
  damagedSample,
);
const anyContext = fc.oneof(
  fc.constantFrom(contextOf('us'), contextOf('gb')),
  fc.record({
    now: fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) }),
    timeZone: fc.constantFrom(
      'America/Santiago',
      'America/St_Johns',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
      'UTC',
    ),
    locale: fc.constantFrom('en-US', 'en_GB', 'en-CA', 'zh-Hans-CN', 'en', ''),
  }),
);
const RUNS = { seed: 20270608, numRuns: 5000 };

test('no text throws, or gives a time that is past or beyond tomorrow', () => {
  let timesFound = 0;
  fc.assert(
    fc.property(anyText, anyContext, (text, context) => {
      const { time, dayMatched } = parseConfirmation(text, context);
      if (time === null) {
        return dayMatched === 'none';
      }
      timesFound++;
      const { now, timeZone } = context;
      const daysAhead = localDayAt(time, timeZone) - localDayAt(now, timeZone);
      return time > now && ['today', 'tomorrow'][daysAhead] === dayMatched;
    }),
    RUNS,
  );
  expect(timesFound).toBeGreaterThan(200);
});

test('choices are few, distinct, within the week, and hold what was chosen', () => {
  fc.assert(
    fc.property(anyText, anyContext, (text, context) => {
      const result = parseConfirmation(text, context);
      const fields = [
        [result.address, result.addressChoices],
        [result.time, result.timeChoices],
      ] as const;
      for (const [chosen, choices] of fields) {
        expect(choices.length).toBeLessThanOrEqual(6);
        expect(new Set<unknown>(choices).size).toBe(choices.length);
        expect([null, choices[0]]).toContain(chosen);
      }
      return result.timeChoices.every(
        time => time > context.now && time <= context.now + 7 * DAY,
      );
    }),
    RUNS,
  );
});

test('highlights are sorted, apart, inside the text, and there for each find', () => {
  fc.assert(
    fc.property(anyText, anyContext, (text, context) => {
      const { highlights, address, searchLine, time } = parseConfirmation(
        text,
        context,
      );
      let previousEnd = 0;
      for (const { start, end } of highlights) {
        expect(start).toBeGreaterThanOrEqual(previousEnd);
        expect(end).toBeGreaterThan(start);
        previousEnd = end;
      }
      expect(previousEnd).toBeLessThanOrEqual(text.length);
      expect(highlights.length > 0).toBe(
        (address ?? searchLine ?? time) !== null,
      );
    }),
    RUNS,
  );
});

test('a search line is short, has no contact details, and never joins an address', () => {
  fc.assert(
    fc.property(anyText, text => {
      const { address, searchLine } = parseConfirmation(
        `Location: ${text}`,
        contextOf('us'),
      );
      if (searchLine !== null) {
        expect(address).toBeNull();
        expect(searchLine.length).toBeLessThanOrEqual(100);
        expect(searchLine).not.toMatch(/[@\n]|(?<! [a-z]{2} )\d{5}/i);
      }
    }),
    RUNS,
  );
});
