import { parseConfirmation } from '..';
import { contextOf } from './sample';

const parse = (text: string) => parseConfirmation(text, contextOf('us'));
/** "09 14:30" is that day of June. Today is Tuesday the 8th. */
const inJune = (time: string) =>
  Date.parse(`2027-06-${time.replace(' ', 'T')}-05:00`);

// prettier-ignore
test.each([
  ['Tomorrow at 10:30, and enjoy your evening!', ['09 10:30', '09 22:30']],
  ['Tomorrow at 10:30, bring your night splint', ['09 10:30', '09 22:30']],
  ['Tomorrow evening at 7:30', ['09 19:30']],
  ['7:30 this evening', ['08 19:30']],
  ['See you at 9:30 in the evening tomorrow', ['09 21:30']],
  ['The hearing will be held tomorrow at 2pm', ['09 14:00']],
  ['Keep or cancel your visit tomorrow at 2pm', ['09 14:00']],
  ['Tomorrow at 2pm. A visit that is cancelled late costs $20.', ['09 14:00']],
  ['Tomorrow at 2:30 PM. Please arrive by 2:15 PM.', ['09 14:15', '09 14:30']],
  ['Tomorrow at 2:30 PM, so be here by 2:15.', ['09 14:15', '09 14:30']],
  ['Please arrive by 2:15 PM. The scan is tomorrow at 2:30 PM.', ['09 14:15', '09 14:30']],
  ['Booking date 9 June\nBooking time 18:45', ['09 18:45']],
  ['Booking received: June 9 at 2pm', ['09 14:00']],
  ['Sun Valley Vets: see you tomorrow at 2pm', ['09 14:00']],
  ['Your table at Ember tonight\nWe expect you at 19:45', ['08 19:45']],
  ['Please be at 4 Ivy Ln by 9am tomorrow', ['09 09:00']],
  ['When: June 9, 2pm\nRaffle drawn June 10, 5pm', ['09 14:00', '10 17:00']],
  ['June 9 At: 5:00 PM Until: 6:00 PM', ['09 17:00', '09 18:00']],
  ['June 9, 1:15 PM-2:00 PM (UTC-06:00) Central Time', ['09 13:15']],
  ['Today at 2pm was cancelled. New time: tomorrow at 4pm', ['09 16:00', '08 14:00']],
])('%j fills in the first of %j', (text, times) => {
  const timeChoices = times.map(inJune);
  expect(parse(text)).toMatchObject({ time: timeChoices[0], timeChoices });
});

// prettier-ignore
test.each([
  ['Tomorrow at 7:30', ['09 07:30', '09 19:30']],
  ['Dinner tomorrow at 9:30', ['09 21:30', '09 09:30']],
  ['Tomorrow at 10am or 2pm', ['09 10:00', '09 14:00']],
  ['Bay 2 - 4pm tomorrow', ['09 16:00', '09 14:00']],
  ['June 12 at 3pm', ['12 15:00']],
  ['Thursday at 3pm', ['10 15:00']],
  ['The day after tomorrow at 3pm', ['10 15:00']],
  ['The bus goes at 3pm', ['08 15:00', '09 15:00']],
  ['Yesterday 18:04\nSee you tomorrow at 3pm', ['08 15:00', '09 15:00']],
  ['Tomorrow at 3pm ET', ['09 14:00', '09 15:00']],
  ['June 9, 3:00 PM (UTC-05:00) Eastern Time', ['09 14:00', '09 15:00']],
  ['Your request for tomorrow at 3pm was declined', ['09 15:00']],
  ['We are unable to accept your booking for tomorrow at 3pm', ['09 15:00']],
  ['June 20 at 3pm', []],
  ['Today at 8am', []],
])('%j leaves the time blank, and offers %j', (text, times) => {
  expect(parse(text)).toMatchObject({ time: null, timeChoices: times.map(inJune) });
});

// prettier-ignore
test.each([
  ['4 Ivy Ln, Elgin. To unsubscribe text STOP', ['4 Ivy Ln, Elgin']],
  ['4 Ivy Ln\nElgin IL\nManage booking\n© 2027 Bookwell', ['4 Ivy Ln, Elgin IL']],
  ['Come to 4 Ivy Ln: use the side gate', ['4 Ivy Ln']],
  ['4 Ivy Ln\n(behind the bank)\nElgin, IL 60120', ['4 Ivy Ln, Elgin, IL 60120']],
  ['https://maps.apple.com/?address=4%20Ivy%20Ln,%20Elgin&t=m', ['4 Ivy Ln, Elgin']],
  ['4 Ivy St. Park behind it.', ['4 Ivy St']],
  ['260 W 900 N, Provo, UT 84604', ['260 W 900 N, Provo, UT 84604']],
  ['700 N. I-35, Ste. 4, Waco, TX', ['700 N. I-35, Ste. 4, Waco, TX']],
  ['We are at 4 Ivy Ln.\n\n4 Ivy Lane, Elgin', ['4 Ivy Lane, Elgin']],
  ['9 Oak St\n\nVenue: 4 Ivy Ln', ['4 Ivy Ln', '9 Oak St']],
  ['9 Oak St\n\nTomorrow at 3pm\n4 Ivy Ln', ['4 Ivy Ln', '9 Oak St']],
  ['4 Ivy Ln\nIn an emergency go to 9 Oak St', ['4 Ivy Ln', '9 Oak St']],
  ['Patient details\nAddress: 9 Oak St\nWe are at 4 Ivy Ln', ['4 Ivy Ln', '9 Oak St']],
])('%j fills in the first of %j', (text, addressChoices) => {
  expect(parse(text)).toMatchObject({ address: addressChoices[0], addressChoices });
});

test.each([
  ['Name: Sam\nAddress: 9 Oak St\n\nVenue: Elm Park', ['9 Oak St']],
  ['Our shops: 4 Ivy Ln and 9 Oak St', ['4 Ivy Ln', '9 Oak St']],
  ['Tomorrow at 3pm\n\nYour details\nAddress: 9 Oak St', ['9 Oak St']],
])('%j leaves the address blank, and offers %j', (text, addressChoices) => {
  expect(parse(text)).toMatchObject({ address: null, addressChoices });
});
