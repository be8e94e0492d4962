import { MAX_PASTE_LENGTH, parseConfirmation } from '..';
import { contextOf, instantOf } from './sample';

const parse = (text: string) => parseConfirmation(text, contextOf('us'));
const highlighted = (text: string) =>
  parse(text).highlights.map(({ start, end }) => text.slice(start, end));
const timeAt = (now: string, timeZone: string, text: string) =>
  parseConfirmation(text, { now: Date.parse(now), timeZone, locale: 'en-US' })
    .time;

describe('spellings', () => {
  test.each([
    'June 9',
    'Jun. 9th',
    '9 June',
    '9th of June 2027',
    'Wed, Jun 9, 2027',
    '9-Jun-27',
    '09JUN2027',
    '6/9',
    '06/09/27',
    '6-9-2027',
    '6.9.2027',
    '2027-06-09',
    '2027/6/9',
    'tomorrow, Wednesday the 9th',
  ])('the date %s', date => {
    expect(parse(`See you ${date} at 2:30 PM.`).time).toBe(
      instantOf('us', 'tomorrow 14:30'),
    );
  });

  test.each([
    '2:30pm',
    '2.30 p.m.',
    '02:30 PM',
    '2:30:00 PM',
    '230pm',
    '2:30p',
    '14:30',
    '14.30',
    '14h30',
    '1430 hrs',
    '2:30-3:15pm',
    '2:30 in the afternoon',
    '2:30 PM CST',
    '2:30 PM Central Time',
    '14:30 UTC-5',
  ])('the time %s', time => {
    expect(parse(`See you tomorrow at ${time}`).time).toBe(
      instantOf('us', 'tomorrow 14:30'),
    );
  });

  test('an ISO time counts only in the zone of the phone', () => {
    expect(parse('Start: 2027-06-09T14:30:00-05:00').time).toBe(
      instantOf('us', 'tomorrow 14:30'),
    );
    expect(parse('Start: 2027-06-09T14:30:00Z').time).toBeNull();
  });

  test.each([
    'tomorrow at 5',
    'tomorrow at midnight',
    'tomorrow at 12am',
    'tomorrow at ten to 3pm',
    'tomorrow at 14:30 am',
    'tomorrow at 2pm Tokyo time',
    'tomorrow at 2pm ET sharp',
    'today at 8am',
    'June 31 at 2pm',
    'tomorrow the 10th at 2pm',
    'today or tomorrow at 2pm',
  ])('%s stays blank', when => {
    expect(parse(`See you ${when}.`)).toMatchObject({
      time: null,
      dayMatched: 'none',
    });
  });
});

describe('the calendar', () => {
  test('a date with no year crosses into the next', () => {
    expect(
      timeAt('2027-12-31T22:00-06:00', 'America/Chicago', 'Jan 1, 9am'),
    ).toBe(Date.parse('2028-01-01T09:00-06:00'));
  });

  test('a time after the clocks change has the new offset', () => {
    expect(
      timeAt('2027-03-13T23:30-06:00', 'America/Chicago', 'tomorrow 9am'),
    ).toBe(Date.parse('2027-03-14T09:00-05:00'));
  });

  test.each([
    ['skipped', '2027-03-13T12:00-06:00', 'tomorrow 2:30am'],
    ['repeated', '2027-11-06T12:00-05:00', 'tomorrow 1:30am'],
  ])('a %s hour stays blank', (_, now, text) => {
    expect(timeAt(now, 'America/Chicago', text)).toBeNull();
  });
});

describe('the line for place search', () => {
  test.each([
    [
      'Hi there,\nLocation: Riverside Community Center\nTomorrow at 3pm',
      'Riverside Community Center',
    ],
    ['Where: The Blue Door, Elgin, call 555-0100', 'The Blue Door, Elgin'],
    [
      'Venue:\nTown Hall, Ware SG12 0AA\nRef AB12CD',
      'Town Hall, Ware SG12 0AA',
    ],
    ['Location: Central Library, PNR QWERTY', 'Central Library'],
    ['Your table at Salt & Ember is booked. Code X7K2.', 'Salt & Ember'],
    [
      'Northside Animal Hospital\nConfirmation: 88213',
      'Northside Animal Hospital',
    ],
    ['Meet at Heathrow Terminal 5 tomorrow', 'Heathrow Terminal 5'],
    ['📍 Gateway Arch\n⏰ today 4pm', 'Gateway Arch'],
    ['Your session at Bluestem Reiki is tomorrow.', 'Bluestem Reiki'],
    ['Hello, this is Sam from Elm Dental!', 'Elm Dental'],
    ['Venue: Hare and Hounds', 'Hare and Hounds'],
    ['Praxis, Gartenweg 4, 50667 Köln', 'Gartenweg 4, 50667 Köln'],
    ['See you at Riverside Clinic, Sam!', 'Riverside Clinic'],
    ['Location: Riverside Clinic Dr Okoro', 'Riverside Clinic'],
    ['Location: Riverside Clinic, Sam Okoro', 'Riverside Clinic'],
    ['Location: Riverside Clinic 02 5550 1234', 'Riverside Clinic'],
    ['Location: Riverside Clinic QX7781', 'Riverside Clinic'],
    ["Meet at Sam Okoro's house tomorrow", null],
    ['See you tomorrow at 3pm.\nSam Park', null],
    ['Dear Ms Hall,\nSee you tomorrow at 3pm.\nRegards,\nReception', null],
    ['Location: Elm Park, Elgin, IL 60120', 'Elm Park, Elgin, IL 60120'],
    ['Location: Elm Clinic, Sam Okoro, MD', 'Elm Clinic'],
    ['Location: Elm Clinic, 555-0100, Elgin IL', 'Elm Clinic'],
    ['Location: Elm Clinic, AB12CD', 'Elm Clinic'],
    ['Location: Zoom', null],
    ['Location: https://meet.example/abc', null],
    ['Address: desk@clinic.example', null],
    ['Address: front.desk@clinic.example', null],
    ['Location: main.st@clinic.example', null],
    ['Where: 555-0100', null],
    ['See you at 3pm at the front desk.', null],
    ['Location: Town Hall, 5 Main St', null],
  ])('%j', (text, searchLine) => {
    expect(parse(text).searchLine).toBe(searchLine);
  });
});

describe('highlights', () => {
  test('cover the raw text of what was used, and nothing else', () => {
    const text =
      'Sent:  6/8/27 8:01 AM\r\n\r\n\r\nCome  tomorrow at 3\u202fPM to 4 Ivy\u00a0Ln\r\n  Elgin, IL 60120.';
    expect(highlighted(text)).toEqual([
      'tomorrow at 3\u202fPM',
      '4 Ivy\u00a0Ln\r\n  Elgin, IL 60120',
    ]);
  });

  test('cover the venue, and a day that stands apart from its time', () => {
    expect(
      highlighted('It is tomorrow.\nVenue: Elm Park\nStarts: 3pm'),
    ).toEqual(['tomorrow', 'Elm Park', '3pm']);
  });

  test('leave out a time that was not taken', () => {
    expect(highlighted('June 20 at 3pm, 4 Ivy Ln')).toEqual(['4 Ivy Ln']);
  });
});

describe('length', () => {
  const booking = '\n\nTomorrow at 3pm, 4 Ivy Ln';

  test('a text at the limit is read to its end', () => {
    expect(
      parse(booking.padStart(MAX_PASTE_LENGTH, 'Small print. ')),
    ).toMatchObject({
      address: '4 Ivy Ln',
      dayMatched: 'tomorrow',
      isTooLong: false,
    });
  });

  test('a longer one is refused', () => {
    const rawText = booking.padEnd(MAX_PASTE_LENGTH + 1);
    expect(parse(rawText)).toEqual({
      rawText,
      address: null,
      time: null,
      dayMatched: 'none',
      searchLine: null,
      addressChoices: [],
      timeChoices: [],
      highlights: [],
      isTooLong: true,
    });
  });

  test.each(['1', ' ', '\n', '1/1 ', '1pm ', 'today ', '1 a st, '])(
    'a flood of %j gives no time',
    unit => {
      expect(parse(''.padEnd(MAX_PASTE_LENGTH, unit)).time).toBeNull();
    },
  );
});
