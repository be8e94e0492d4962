import { parseConfirmation } from '..';
import { contextOf, instantOf } from './sample';

const parse = (text: string) => parseConfirmation(text, contextOf('us'));
const tomorrowAt = (clock: string) => instantOf('us', `tomorrow ${clock}`);

test.each([
  'Good evening! You are booked for tomorrow at 10:30.',
  'Your dinner jacket is ready tomorrow at 10:30.',
  'No drinks before the scan tomorrow at 10:30.',
  "Can't make tomorrow at 10:30? Call us.",
  'Tomorrow at 10:30 has not been cancelled.',
  'Tomorrow at 10:30. A table is cancelled after 15 minutes.',
  'Somebody has cancelled so we can fit you in tomorrow at 10:30.',
  'Your test is tomorrow at 10:30. Fast from 10pm tonight.',
  'See you tomorrow at 10:30. The next one is on July 20.',
  'Date: June 8, 2027\nWe expect you tomorrow at 10:30.',
  'Tomorrow at 10:30 CT scan',
  'Tomorrow at 10:30 at Night Owl Cafe',
  'Your Friday lesson is now tomorrow at 10:30.',
  'Today at 2pm has been re-scheduled on June 9 at 10:30.',
  'We moved your 2pm to tomorrow at 10:30.',
  'You are on the rota for the meeting on June 9.\n\nPlease arrive by 10:30.',
  'From: June 9 10:30 AM\nTo: June 9 11:30 AM',
  'The van is yours from June 9 10:30 to June 12 09:00.',
  'Pickup date & time: June 9, 10:30\nReturn date & time: June 9, 18:00',
])('%j is tomorrow at 10:30', text => {
  expect(parse(text).time).toBe(tomorrowAt('10:30'));
});

test.each([
  ['Please arrive for 2:15.', '14:15'],
  ['Plan on arriving by 2:15 PM.', '14:15'],
  ['Be at reception by 2:15 PM.', '14:15'],
  ['Sign in no later than 14:15.', '14:15'],
  ['Arrive 15 minutes early (2:15 PM).', '14:15'],
  ['Please arrive by 2.', '14:00'],
  ['Sign in to cancel by 1 PM tomorrow.', '14:30'],
  ['Do not arrive before 2:15 PM.', '14:30'],
  ['If you arrive after 2:40 PM we may rebook.', '14:30'],
])('%j after a booking at 2:30 gives %s', (request, clock) => {
  expect(parse(`Tomorrow at 2:30 PM. ${request}`).time).toBe(tomorrowAt(clock));
});

test.each([
  'We had to decline your request for tomorrow at 6pm.',
  'The host declined your request for tomorrow at 6pm.',
  "We couldn't confirm your table for tomorrow at 6pm.",
  'We are fully booked tomorrow at 6pm.',
  'Your request for tomorrow at 6pm could not be accepted.',
  'Lessons tomorrow at 6pm are cancelled.',
  'Tomorrow at 6pm has been cancelled after your call.',
  'Tomorrow 6pm - cancelled',
  'Tomorrow 6pm\nStatus: Canceled',
])('%j is called off', text => {
  const timeChoices = [tomorrowAt('18:00')];
  expect(parse(text)).toMatchObject({ time: null, timeChoices });
});

const BOOKING = 'Tomorrow at 3pm\nElm Dental\n4 Ivy Ln';

test.each([
  'For urgent care, go to the hospital at 9 Oak St.',
  'The nearest car park is at 9 Oak St.',
  'Registered address: 9 Oak St',
  'Send cheques to 9 Oak St.',
])('%j below the booking is only a choice', line => {
  expect(parse(`${BOOKING}\n${line}`)).toMatchObject({
    address: '4 Ivy Ln',
    addressChoices: ['4 Ivy Ln', '9 Oak St'],
  });
});

test.each([
  'Patient: Sam\nAddress: 9 Oak St',
  'Name: Sam\nDOB: 1/2/1980\nAddress: 9 Oak St',
  'Customer\nSam\n9 Oak St',
  'Ms Sam Okoro\n9 Oak St',
  'Address on file: 9 Oak St',
])("%j is the reader's own address", own => {
  expect(parse(`${own}\n${BOOKING}`).address).toBe('4 Ivy Ln');
  expect(parse(`${own}\nTomorrow at 3pm at Elm Dental`)).toMatchObject({
    address: null,
    searchLine: 'Elm Dental',
  });
});

test('a tie between addresses leaves no search line either', () => {
  expect(parse('Elm Dental\n4 Ivy Ln or 9 Oak St')).toMatchObject({
    address: null,
    searchLine: null,
    addressChoices: ['4 Ivy Ln', '9 Oak St'],
  });
});

test.each([
  ['Name: Elm Dental\nAddress: 4 Ivy Ln', '4 Ivy Ln'],
  ['4 Ivy Ln\nUse the side door\nElgin, IL 60120', '4 Ivy Ln, Elgin, IL 60120'],
  ['4 Ivy Ln\n\nElgin, IL 60120', '4 Ivy Ln, Elgin, IL 60120'],
  ['https://maps.apple.com/?q=Cafe,%204%20Ivy%20Ln&t=m', '4 Ivy Ln'],
  ['https://maps.apple.com/?q=4%20Ivy%2', null],
  ['77 U.S. Route 1, Saco, ME', '77 U.S. Route 1, Saco, ME'],
  ['44 County Rd 12, Ely', '44 County Rd 12, Ely'],
  ['221 1/2 Oak St', '221 1/2 Oak St'],
  ['12 Mile End Road, London', '12 Mile End Road, London'],
  ['12 All Saints Road, Bath', '12 All Saints Road, Bath'],
])('%j has the address %j', (text, address) => {
  expect(parse(text).address).toBe(address);
});

test.each([
  ['Your fitting at Hem & Cuff is tomorrow', 'Hem & Cuff'],
  ['Venue: Inn on the Green', 'Inn on the Green'],
  ['Venue: Elm Park on June 9', 'Elm Park'],
  ['Where: All Saints Church', 'All Saints Church'],
  ['Location: Home Farm Stables', 'Home Farm Stables'],
  [
    'Prinsengracht 12, 1015 DV Amsterdam',
    'Prinsengracht 12, 1015 DV Amsterdam',
  ],
  ['Location: our office', null],
  ['Show your booking at the gate', null],
  ['Time until pickup: 24 hours', null],
])('%j has the search line %j', (text, searchLine) => {
  expect(parse(text).searchLine).toBe(searchLine);
});
