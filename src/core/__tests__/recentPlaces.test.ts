import { onlyMatch, placeChoices, recentPlaces } from '../recentPlaces';
import { point, SCHOOL, tripWith } from './samples';

const named = (name, address = '') => ({ ...SCHOOL, name, address });
const numbered = (name, length) =>
  Array.from({ length }, (_, index) => named(`${name} ${index}`));
const choices = (text, sources) =>
  placeChoices(text, { kept: null, recent: [], found: [], ...sources }).map(
    ({ place, source }) => `${place.name}: ${source}`,
  );

test.each([
  [{}, 1],
  [{ destLat: point(299.9).lat }, 1],
  [{ destLat: point(300.1).lat }, 2],
  [{ destinationName: 'Pool' }, 2],
  [{ destinationAddress: '2 Hill Rd' }, 2],
  [{ destinationAddress: '' }, 2],
  [{ destinationName: 'Hill Rd', createdVia: 'returnHere' }, 2],
  [{ destinationAddress: '', createdVia: 'returnHere' }, 1],
])(
  'with an earlier trip that has %j there are %d recent places',
  (earlier, count) => {
    const places = recentPlaces([tripWith(), tripWith(earlier)]);
    expect([places[0], places.length]).toEqual([SCHOOL, count]);
  },
);

test.each([
  ['', true],
  ['CAF', true],
  ['cafe ', true],
  ['st. mary’s', true],
  ['marys', true],
  ['east', true],
  ['denis, 12', true],
  ['afe', false],
  ['cafes', false],
  ['cafe west', false],
])('typing %j matches: %s', (text, isMatch) => {
  const recent = [named("St Mary's Café (East)", '12 Rue Saint-Denis')];
  expect(choices(text, { recent })).toHaveLength(isMatch ? 1 : 0);
});

test('an accent within a word need not be typed', () => {
  expect(choices('ecole', { recent: [named('École')] })).toHaveLength(1);
});

test('the kept place is first, then recent ones, then the rest, each once', () => {
  expect(
    choices('p', {
      kept: named('Gym'),
      recent: [named('Zoo'), named('Pool')],
      found: [named('Park'), named('Pool'), named('Gym')],
    }),
  ).toEqual(['Gym: kept', 'Pool: recent', 'Park: found']);
});

test('three recent places and eight found are listed, and typing reaches older ones', () => {
  const recent = numbered('Pool', 5);
  expect(choices('', { recent })).toHaveLength(3);
  expect(choices('pool 4', { recent })).toEqual(['Pool 4: recent']);
  expect(choices('p', { found: numbered('Park', 9) })).toHaveLength(8);
});

test.each([
  ['pool', ['Pool: recent']],
  ['gym', ['Zoo: recent', 'Pool: recent']],
])('when the search for %j fails, the list is %j', (text, expected) => {
  const recent = [named('Zoo'), named('Pool')];
  expect(choices(text, { recent, found: null })).toEqual(expected);
});

test.each([
  [[], null],
  [[SCHOOL], SCHOOL],
  [[SCHOOL, { ...SCHOOL }], SCHOOL],
  [[SCHOOL, named('Pool')], null],
])(
  'a pasted address is taken only if one place fits (%#)',
  (found, expected) => {
    expect(onlyMatch(found)).toBe(expected);
  },
);
