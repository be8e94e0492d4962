import { MapsError } from '../../src/api/ports';
import { PLACES } from '../../src/api/standin/places';
import { opened, SAVE, saved } from '../support/trips';

const attempts = app => [...new Set(app.requests)];

function answerOnly(app, kind, minutes) {
  app.phone.maps.getDriveTime = async (_from, _to, arriveBy) => {
    if ((arriveBy === undefined) !== (kind === 'live'))
      throw new MapsError('throttled');
    return { driveSec: minutes * 60, computedAt: 0 };
  };
}

describe('cadence', () => {
  test('every 5 minutes, every 2 in the last 20, and for each reminder', async () => {
    const app = await saved({ at: 79 });
    expect(attempts(app)).toEqual([
      0, 5, 10, 15, 20, 25, 30, 35, 40, 42, 44, 46, 48, 50, 52, 54, 56, 58, 60,
      63, 68, 73, 78,
    ]);
  });

  test('being offline changes nothing about it, even on the move', async () => {
    const app = await saved(
      { at: 1, maps: 'offline', away: 21000 },
      { at: 1.1, away: 21010 },
      { at: 12 },
    );
    expect(attempts(app)).toEqual([0, 1, 6, 11]);
  });

  test.each([
    [290, 10, [0]],
    [310, 10, [0, 1]],
    [800, 900, [0]],
  ])('a move of %d m, accurate to %d m', async (metres, accuracy, expected) => {
    const app = await saved(
      { at: 1, away: 20000 + metres, accuracy },
      { at: 4 },
    );
    expect(attempts(app)).toEqual(expected);
  });

  test('a trigger inside the 30-second gap is served when it ends', async () => {
    const app = await saved(
      { at: 0.1, away: 21000 },
      { at: 0.2, away: 22000 },
      { at: 4 },
    );
    expect(attempts(app)).toEqual([0, 0.5]);
  });

  test('opening the app asks from where the phone is now', async () => {
    const app = await saved(
      { at: 1, app: 'suspend' },
      { at: 2, away: 40000 },
      { at: 3, app: 'open' },
    );
    expect(attempts(app)).toEqual([0, 3]);
    expect(app.seen.trip.originLat).toBe(app.phone.positioning.place.lat);
  });

  test('a fix that triggers nothing calls no port and tells no screen', async () => {
    const app = await saved({ at: 1 });
    const listener = jest.fn();
    app.runtime.subscribe(listener);
    app.calls.length = 0;
    for (let second = 1; second < 60; second++)
      await app.steps({ at: 1 + second / 60, away: 20000 + second });
    expect(app.calls).toEqual([]);
    expect(listener).not.toHaveBeenCalled();
  });

  test('an answer that changes nothing writes only the trip', async () => {
    const app = await saved({ at: 4.9, away: 20001 });
    const calls = [];
    app.phone.onCall = (call, [key]) =>
      call.startsWith('maps') || calls.push(`${call} ${key}`);
    await app.advanceTo(5);
    expect(calls).toEqual(['storage.setItem leaveTime.trip']);
  });
});

describe('which traffic counts', () => {
  const tomorrow = {
    ...SAVE,
    drive: 90,
    expected: 40,
    save: { ...SAVE.save, deadline: 600 },
  };

  test('expected traffic while leaving is over 2 hours off, then the slower', async () => {
    const app = await opened(tomorrow, { at: 425 });
    expect(app.seen.trip).toMatchObject({
      driveSec: 2400,
      driveSource: 'expected',
    });
    expect(app.phone.positioning.accuracy).toBe('coarse');
    await app.advanceTo(430);
    expect(app.seen.trip).toMatchObject({
      driveSec: 5400,
      driveSource: 'live',
    });
    expect(app.phone.positioning.accuracy).toBe('near');
  });

  test('an expected answer that brings leaving near is followed at once by a live one', async () => {
    const app = await opened(tomorrow, { at: 401, expected: 80 }, { at: 405 });
    expect(app.look.leaveAt).toBe(500);
  });

  test('live traffic on the way', async () => {
    const app = await saved({ at: 1, expected: 50, drive: 28, do: 'onMyWay' });
    expect(app.look.etaAt).toBe(29);
    expect(app.phone.positioning.accuracy).toBe('exact');
  });

  test.each([
    ['live', 40, { leaveAt: 50, stale: true }],
    ['expected', 40, { leaveAt: 50, stale: true }],
    ['live', 20, { leaveAt: 60, stale: true }],
  ])(
    'a lone %s answer of %d minutes may only move leave earlier',
    async (kind, minutes, look) => {
      const app = await saved();
      answerOnly(app, kind, minutes);
      await app.advanceTo(5);
      expect(app.look).toMatchObject(look);
    },
  );

  test('a save may start from a lone answer', async () => {
    const app = await opened();
    answerOnly(app, 'live', 20);
    await app.steps(SAVE);
    expect(app.look.leaveAt).toBe(70);
  });
});

describe('failures keep the drive and the alerts', () => {
  const kept = { leaveAt: 60, readyAlertAt: 50, leaveAlertAt: 60, stale: true };

  test.each(['offline', 'throttled', 'noRoute', 'hang'])(
    'Maps is %s',
    async maps => {
      const app = await saved({ at: 1, maps, drive: 5 }, { at: 5.2 });
      expect(app.look).toMatchObject(kept);
      expect(app.seen.trafficFailure).toBe(maps === 'hang' ? 'timeout' : maps);
    },
  );

  test.each([-1, NaN, Infinity, 1e13])('a drive of %d minutes', async drive => {
    expect((await saved({ at: 1, drive }, { at: 5 })).look).toMatchObject(kept);
  });

  test('an answer after 10 seconds', async () => {
    expect(
      (await saved({ at: 1, drive: 5, delaySec: 11 }, { at: 6 })).look,
    ).toMatchObject(kept);
  });

  test('an answer that waited out a suspension', async () => {
    const app = await saved(
      { at: 1, drive: 5, delaySec: 5 },
      { at: 5.01, app: 'suspend' },
      { at: 8, app: 'open' },
      { at: 8.01 },
    );
    expect(app.look).toMatchObject(kept);
  });

  test.each([
    { lat: 91, lng: 0 },
    { lat: NaN, lng: 0 },
  ])('an impossible fix at %j', async place => {
    const app = await saved({ at: 1 });
    const { originLat } = app.seen.trip;
    app.phone.positioning.moveTo(place);
    await app.advanceTo(5.2);
    expect(app.look).toMatchObject(kept);
    expect(app.seen).toMatchObject({
      trafficFailure: 'noPosition',
      trip: { originLat },
    });
  });

  test('on the way with no position, the ETA is not pushed back from an old place, and then goes', async () => {
    const app = await saved({ at: 60, do: 'onMyWay' }, { at: 61 });
    app.phone.positioning.hasReception = false;
    await app.advanceTo(66.5);
    expect(app.look).toMatchObject({ etaAt: 90.5, stale: true });
    await app.advanceTo(66.6);
    expect(app.look).toMatchObject({ etaAt: null, lateMin: null });
  });
});

describe('saving', () => {
  test('an answer asked before an edit is dropped', async () => {
    const app = await saved(
      { at: 4, delaySec: 8, drive: 80 },
      { at: 5.05, delaySec: 0, drive: 30, edit: { buffer: 0 } },
      { at: 6 },
    );
    expect(app.look.leaveAt).toBe(70);
    expect(app.rung).toEqual([]);
  });

  test('manual minutes hold until Maps answers', async () => {
    const app = await opened(
      { ...SAVE, maps: 'offline', save: { ...SAVE.save, manualDrive: 45 } },
      { at: 11 },
    );
    expect(app.look).toMatchObject({ leaveAt: 45, stale: true });
    await app.steps({ at: 12, maps: 'ok' }, { at: 15.5 });
    expect(app.look).toMatchObject({ leaveAt: 60, stale: false });
  });

  test('an edit with no signal keeps the drive, unless the destination changed', async () => {
    const app = await saved({
      at: 1,
      maps: 'offline',
      edit: { deadline: 110 },
    });
    expect(app.look).toMatchObject({ leaveAt: 70, stale: true });
    const elsewhere = app.request({
      destination: PLACES[3],
      editsTripId: app.seen.trip.id,
    });
    expect(await app.commands.saveTrip(elsewhere)).toEqual({
      kind: 'noDriveTime',
      failure: 'offline',
    });
    expect(app.look.leaveAlertAt).toBe(70);
  });

  test('history keeps the newest 100, with no origins', async () => {
    const app = await saved();
    for (let count = 1; count <= 102; count++) await app.steps(SAVE);
    const { history } = (await app.relaunch()).seen;
    expect(history).toHaveLength(100);
    expect([history[0].id.slice(-3), history[99].id.slice(-3)]).toEqual([
      '102',
      '003',
    ]);
    expect(app.phone.storage.items.get('leaveTime.history')).not.toMatch(
      /origin/i,
    );
  });
});

describe('location access', () => {
  test('without "always", nothing runs in the background', async () => {
    const app = await saved(
      { at: 1, location: 'whileInUse', app: 'background' },
      { at: 30 },
    );
    expect(attempts(app)).toEqual([0]);
    expect(app.phone.positioning).toMatchObject({
      accuracy: null,
      relaunchesOnMove: false,
    });
  });

  test('revoking stops the watch and keeps the alerts; granting resumes', async () => {
    const app = await saved(
      { at: 1, location: 'denied', drive: 35 },
      { at: 20 },
    );
    expect(app.look).toMatchObject({ tracking: false, leaveAlertAt: 60 });
    await app.steps({ at: 21, location: 'always' });
    expect(app.look).toMatchObject({ tracking: true, leaveAlertAt: 55 });
  });

  test('a relaunch in the background recalculates and keeps watching', async () => {
    const app = await saved(
      { at: 1, app: 'kill' },
      { at: 10, drive: 40, away: 30000 },
    );
    expect(app.phone.positioning.relaunchesOnMove).toBe(true);
    app.phone.setMode('background');
    await app.settle();
    expect(app.look).toMatchObject({ tracking: true, leaveAlertAt: 50 });
  });
});
