import { driveToSave, quoteQuestion, quoteStatus } from '../quote';
import {
  drive,
  fixAt,
  min,
  point,
  questionWith,
  runningWith,
  SCHOOL,
  tappedAt,
} from './samples';

const goal = { deadline: min(100), bufferMin: 10 };
const driveAt = (minutes, minute) => ({
  ...drive(minutes),
  trafficComputedAt: min(minute),
});
const quoteWith = (changes = {}, question = {}) => ({
  question: questionWith({ known: null, ...question }),
  drive: driveAt(25, 10),
  failure: null,
  fix: null,
  ...changes,
});
const ask = (request, edited = null, fix = null, mayLocate = true) =>
  quoteQuestion({ ...goal, destination: SCHOOL, ...request }, edited, {
    fix,
    mayLocate,
  });

describe('the origin', () => {
  const pickedOrigin = { ...point(1000), name: 'Home' };
  const fix = fixAt(0, 2000);
  const shownQuote = quoteWith({}, { origin: point(3000) });

  test.each([
    ['the one picked', [{ pickedOrigin }, runningWith(), fix], 1000, false],
    ['the one picked, with no fix', [{ pickedOrigin }], 1000, false],
    ['else the fix', [{ shownQuote }, runningWith(), fix], 2000, false],
    ["else the edited trip's", [{ shownQuote }, runningWith()], 20000, true],
    ["else the preview's", [{ shownQuote }], 3000, true],
    [
      'no guess with location off',
      [{}, runningWith(), null, false],
      20000,
      false,
    ],
  ])('is %s', (_, args, northM, isOriginGuessed) => {
    expect(ask(...args)).toMatchObject({
      ...goal,
      destination: SCHOOL,
      origin: point(northM),
      isOriginGuessed,
    });
  });

  test('may be missing', () => expect(ask({})).toBeNull());
});

test.each([
  ['nothing for a new trip', {}, null, null],
  ["the edited trip's", {}, 10, 30],
  ['nothing once the destination changes', { destination: point(5) }, 10, null],
  ["the preview's", { shownQuote: quoteWith() }, null, 25],
  [
    'what a failed preview knew',
    { shownQuote: quoteWith({ drive: null }, { known: drive(20) }) },
    null,
    20,
  ],
  ["the preview's if newer", { shownQuote: quoteWith() }, 9, 25],
  ["the trip's if as new", { shownQuote: quoteWith() }, 10, 30],
])('the drive to fall back on is %s', (_, request, tripMinute, expected) => {
  const edited = tripMinute && runningWith(driveAt(30, tripMinute));
  const { known } = ask(request, edited, fixAt(10, 20000));
  expect(known && known.driveSec / 60).toBe(expected);
});

test.each([
  [tappedAt(0), SCHOOL, true],
  [tappedAt(0), point(5), false],
  [{}, SCHOOL, false],
])(
  'an edit is on the way only to the same place (%#)',
  (trip, destination, expected) => {
    expect(ask({ destination }, runningWith(trip)).isOnTheWay).toBe(expected);
  },
);

test.each([
  [{}, {}, min(11.5), 'current'],
  [{}, {}, min(11.5) + 1, 'old'],
  [{}, {}, min(8), 'old'],
  [{ drive: null, failure: 'offline' }, {}, min(10), 'old'],
  [{ failure: 'partial' }, {}, min(10), 'partial'],
  [{ failure: 'noPosition' }, {}, min(10), 'noPosition'],
  [{}, { bufferMin: 11 }, min(10), 'checking'],
  [{}, { deadline: min(99) }, min(10), 'checking'],
])(
  'a quote with %j, for a goal with %j, is at %d %s',
  (quote, change, now, expected) => {
    expect(quoteStatus(quoteWith(quote), { ...goal, ...change }, now)).toBe(
      expected,
    );
  },
);

test.each([
  [{}, { known: drive(30) }, 45, [25, 'live']],
  [{ drive: null }, { known: drive(30) }, 45, [45, 'manual']],
  [{ drive: null }, { known: drive(30) }, undefined, [30, 'live']],
  [{ drive: null }, { known: drive(30, 10000) }, undefined, [45, 'estimate']],
  [{ drive: null }, {}, undefined, null],
])(
  "a save takes Maps' drive, then the user's, then the known one (%#)",
  (quote, question, manual, expected) => {
    const saved = driveToSave(quoteWith(quote, question), manual);
    expect(
      saved && [Math.round(saved.driveSec / 60), saved.driveSource],
    ).toEqual(expected);
  },
);
