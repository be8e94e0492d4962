import { suggestedBuffer } from '../leaveTime';
import { directionsUrl } from '../mapsApps';
import { DAY } from '../time/units';
import { validateDraft, parseMinutes } from '../validation';

const place = {
  name: 'Fish & Chips #1 =?\ud83d',
  address: '',
  lat: 1e-7,
  lng: -0.5,
};
const draft = {
  destination: place,
  deadline: 7 * DAY,
  bufferMin: 120,
  warningMin: 1,
  manualDriveMin: 600,
};

test('the limits themselves are allowed', () =>
  expect(validateDraft(draft, 0)).toEqual({}));

test('the seven days count from now', () =>
  expect(validateDraft({ ...draft, deadline: 8 * DAY }, DAY)).toEqual({}));

test.each([
  [{ destination: null }, 'missing'],
  [{ destination: { ...place, lat: 91 } }, 'missing'],
  [{ pickedOrigin: null }, 'missing'],
  [{ deadline: null }, 'missing'],
  [{ deadline: 0 }, 'past'],
  [{ deadline: NaN }, 'missing'],
  [{ deadline: 7 * DAY + 1 }, 'tooFar'],
  [{ bufferMin: -1 }, 'outOfRange'],
  [{ bufferMin: 1.5 }, 'outOfRange'],
  [{ warningMin: 0 }, 'outOfRange'],
  [{ warningMin: 121 }, 'outOfRange'],
  [{ manualDriveMin: 601 }, 'outOfRange'],
])('%j is refused', (change, fault) => {
  expect(validateDraft({ ...draft, ...change }, 0)).toEqual({
    [Object.keys(change)[0]]: fault,
  });
});

test.each([
  '15',
  ' 15\n',
  '015',
  '15.0',
  '15 MIN',
  '15m',
  '15 mins.',
  '15 minute',
  '15\u00a0minutes',
  '١٥',
  '۱۵',
  '１５',
])('%j is 15 minutes', text => {
  expect(parseMinutes(text)).toBe(15);
});

test.each(['', '1.5', '1,000', '-1', '1e1', '0x10', '1 h'])(
  '%j is not whole minutes',
  text => {
    expect(parseMinutes(text)).toBeNaN();
  },
);

test.each([
  [0, 0, 5],
  [3000, 5, null],
  [3001, 5, 6],
  [100000, 0, 120],
])(
  'a drive of %d s with a buffer of %d suggests %s',
  (driveSec, bufferMin, expected) => {
    expect(suggestedBuffer(driveSec, bufferMin)).toBe(expected);
  },
);

test('a name stays text in a link, and coordinates stay decimal', () => {
  expect(directionsUrl('osmand', place)).toBe(
    'osmandmaps://navigate?lat=0.000000&lon=-0.500000&title=Fish%20%26%20Chips%20%231%20%3D%3F',
  );
  expect(directionsUrl('apple', place)).toBe(
    'https://maps.apple.com/?daddr=0.000000,-0.500000&dirflg=d',
  );
});
