import { pasteExcerpt } from '../pasteExcerpt';

const prose = length => 'x'.repeat(length);
const amidProse = text => pasteExcerpt(`${prose(300)} ${text} ${prose(300)}`);

test.each([
  ['a \r\n\r\n b \t c', 'a\nb c'],
  [prose(180), prose(180)],
  [`a${prose(179)}z`, `a${prose(59)} … ${prose(59)}z`],
])('blank lines and long prose are cut (%#)', (text, expected) => {
  expect(pasteExcerpt(text)).toBe(expected);
});

test.each([
  ...[
    'September 24th',
    '7 March',
    'Today',
    'tonight',
    'TOMORROW',
    'noon',
    'next week',
  ],
  ...[
    'Mon',
    'Tue',
    'Tuesday',
    'Wed',
    'Wednesday',
    'Thu',
    'Thur',
    'Thursday',
    'Sat',
    'Saturday',
  ],
])('%j is never cut', detail => {
  expect(amidProse(detail)).toContain(`x ${detail} x`);
});

test.each(['monitor', 'salmon'])('%j is no day', word => {
  expect(amidProse(word)).not.toContain(word);
});
