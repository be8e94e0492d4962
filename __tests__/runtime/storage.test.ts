import { NOTHING_LEFT, opened, SAVE, saved } from '../support/trips';

const RECORD_KEYS = ['trip', 'history', 'alerts', 'settings'].map(
  name => `leaveTime.${name}`,
);

/** A running trip and one past trip, with the app not running. */
async function closedWithData() {
  const app = await saved(SAVE);
  await app.commands.changeSettings({ defaultBufferMin: 7 });
  return app.steps({ at: 1, app: 'kill' });
}

test.each(['fail', 'hang'])(
  'storage that cannot be read (%s) changes nothing, and is tried again',
  async fault => {
    const app = await closedWithData();
    app.phone.faults.storage = fault;
    app.calls.length = 0;
    await app.steps({ at: 2, app: 'open' }, { at: 3 });
    expect(app.seen.storageStatus).toBe('unreadable');
    expect(await app.outcomeOf(app.commands.saveTrip(app.request()))).toEqual({
      kind: 'storageUnavailable',
    });
    expect(new Set(app.calls)).toEqual(
      new Set([
        'storage.getItem',
        'permissions.read',
        'lifecycle.beginBackgroundTask',
        'lifecycle.endBackgroundTask',
      ]),
    );

    app.phone.faults = {};
    await app.advanceTo(5);
    expect(app.look).toMatchObject({
      state: 'relax',
      history: ['cancelled'],
      leaveAlertAt: 60,
    });
  },
);

test('a failed write is shown and retried', async () => {
  const app = await opened();
  app.phone.storage.isFull = true;
  await app.steps(SAVE);
  expect(app.seen.isWriteFailing).toBe(true);
  app.phone.storage.isFull = false;
  await app.advanceTo(1);
  expect(app.seen.isWriteFailing).toBe(false);
  expect((await app.relaunch()).look.state).toBe('relax');
});

test('the alerts of a trip that was never stored still ring', async () => {
  const app = await opened();
  app.phone.storage.isFull = true;
  await app.steps(
    SAVE,
    { at: 1, app: 'kill' },
    { at: 2, app: 'open' },
    { at: 61 },
  );
  expect(app.rung).toEqual(['ready 50', 'leave 60']);
});

test('a write that lands late does not undo a later one', async () => {
  const app = await saved({ at: 1 });
  app.phone.faults.storage = 20000;
  await app.steps({ at: 1, edit: { deadline: 110 } });
  app.phone.faults = {};
  await app.steps({ at: 1.2, edit: { deadline: 120 } }, { at: 2 });
  expect((await app.relaunch()).look.leaveAt).toBe(80);
});

describe.each(RECORD_KEYS)('%s', key => {
  const others = app =>
    RECORD_KEYS.filter(other => other !== key).map(other =>
      JSON.parse(app.phone.storage.items.get(other)),
    );

  test.each(['', '{"version":1,"da', 'null', '{"version":1,"data":7}'])(
    'damaged to %j costs that record only',
    async text => {
      const app = await closedWithData();
      app.phone.storage.items.set(key, text);
      await app.steps({ at: 1, app: 'open' });

      expect(app.seen.hasDamagedRecords).toBe(true);
      expect(app.look).toMatchObject({
        state: key.endsWith('trip') ? null : 'relax',
        history: key.endsWith('history') ? [] : ['cancelled'],
        leaveAlertAt: 60,
      });
      expect(app.seen.settings.defaultBufferMin).toBe(
        key.endsWith('settings') ? 0 : 7,
      );

      await app.commands.acceptDamage();
      await app.settle();
      expect(app.phone.storage.items.get(`${key}.damaged`)).toBe(text);
      expect((await app.relaunch()).seen.hasDamagedRecords).toBe(false);
    },
  );

  test('from a newer version is never written over', async () => {
    const app = await closedWithData();
    const newer = '{"version":3,"data":"anything"}';
    app.phone.storage.items.set(key, newer);
    const before = others(app);
    await app.steps({ at: 2, app: 'open' }, { ...SAVE, at: 3 }, { at: 61 });
    expect(app.seen.storageStatus).toBe('fromNewerVersion');
    expect([app.phone.storage.items.get(key), others(app)]).toEqual([
      newer,
      before,
    ]);
    expect(app.rung).toEqual(['ready 50', 'leave 60']);
  });
});

test('one damaged history entry costs that entry, and deleting all history erases the copy', async () => {
  const app = await saved(
    SAVE,
    SAVE,
    { at: 0, do: 'cancel' },
    { at: 0, app: 'kill' },
  );
  const { items } = app.phone.storage;
  const history = JSON.parse(items.get('leaveTime.history'));
  history.data[1].deadline = 'soon';
  items.set('leaveTime.history', JSON.stringify(history));
  await app.steps({ at: 1, app: 'open' });
  expect(app.seen.history.map(({ id }) => id)).toEqual([
    history.data[0].id,
    history.data[2].id,
  ]);

  await app.commands.deleteAllHistory();
  expect([...items.values()].join()).not.toContain('Airport');
});

test("starting a trip withdraws a lost trip's alerts", async () => {
  const app = await closedWithData();
  app.phone.storage.items.set('leaveTime.trip', '?');
  await app.steps({ at: 2, app: 'open', save: SAVE.save, do: 'cancel' });
  expect(app.look).toMatchObject(NOTHING_LEFT);
});
