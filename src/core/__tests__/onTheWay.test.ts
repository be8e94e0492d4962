import {
  markNotLeft,
  markOnMyWay,
  noticeDeparture,
  withdrawDeparture,
} from '../onTheWay';
import {
  alertTimes,
  drive,
  fixAt,
  min,
  noticedAt,
  point,
  runningWith,
  tappedAt,
  trailTo,
  tripWith,
} from './samples';

const BUSY = { isRecalculating: true };

test('a tap cancels the alerts still ahead', () => {
  expect(markOnMyWay(runningWith({}, BUSY), min(55))).toMatchObject({
    trip: { ...tappedAt(55), ...alertTimes(50, null) },
    tracking: { ...BUSY, isTriggered: true },
  });
});

test('a tap after setting off keeps the start and the ETA', () => {
  expect(markOnMyWay(runningWith(noticedAt(52)), min(55)).trip).toEqual(
    tripWith({ ...tappedAt(52), leaveAlertAt: null }),
  );
});

test.each([
  [60, 63],
  [40, 55.75],
])(
  'a guess, with leaving at minute %d, puts the leave alert at %d',
  (leave, alert) => {
    expect(
      noticeDeparture(runningWith({ leaveAt: min(leave) }, BUSY), min(55)),
    ).toMatchObject({
      trip: { ...noticedAt(55), leaveAlertAt: min(alert) },
      tracking: { ...BUSY, isTriggered: true },
    });
  },
);

test.each([
  [45, 'relax', [50, 60]],
  [55, 'getReady', [null, 60]],
  [65, 'leave', [null, null]],
])(
  '"Not left yet" at minute %d returns to %s, with alerts at %j',
  (now, state, alerts) => {
    const running = runningWith(
      { ...tappedAt(40), ...alertTimes(null, null), leaveShiftMin: 4 },
      { ...BUSY, trail: trailTo(44, 9000), fix: fixAt(44, 9000) },
    );
    const { trip, tracking } = markNotLeft(running, min(now));
    expect(trip).toEqual(tripWith({ state, ...alertTimes(...alerts) }));
    expect(tracking).toMatchObject({
      isRecalculating: false,
      isTriggered: true,
      trail: [],
      phaseOrigin: point(9000),
    });
  },
);

test('"Not left yet" in a phase changes nothing', () => {
  expect(markNotLeft(runningWith(), min(55))).toEqual(runningWith());
});

test.each([
  [[44, 54], 'getReady', [50, 55.75]],
  [[65, 75], 'relax', [65, 75]],
])(
  'a guess withdrawn at minute 55, with times %j, returns to %s',
  ([ready, leave], state, alerts) => {
    const running = runningWith({
      ...noticedAt(52),
      readyAt: min(ready),
      leaveAt: min(leave),
    });
    expect(withdrawDeparture(running, min(55)).trip).toMatchObject({
      state,
      ...alertTimes(...alerts),
    });
  },
);

test.each([
  [drive(10), 60],
  [drive(40), 50],
  [drive(10, 9000), 80],
])(
  '"Not left yet" takes back a faster drive from the same place, case %#',
  (since, leave) => {
    const { trip, tracking } = markOnMyWay(runningWith(), min(5));
    const leaveAt = min(90) - since.driveSec * 1000;
    const onTheWay = markOnMyWay(
      { trip: { ...trip, ...since, leaveAt }, tracking },
      min(6),
    );
    expect(markNotLeft(onTheWay, min(7)).trip.leaveAlertAt).toBe(min(leave));
  },
);
