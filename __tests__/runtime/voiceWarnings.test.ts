import { NOTICES } from '../../src/features/shared/notices';
import { opened, saved } from '../support/trips';

const LEAVE = 'Leave at 10:10 to reach Riverton Airport by 10:40.';

const speech = async (app, request) =>
  (await app.outcomeOf(app.phone.say(request))).speech;
const start = app =>
  speech(app, {
    kind: 'start',
    place: 'airport',
    deadline: app.instantAt(100),
  });
const atHome = (changes = {}) =>
  opened({ at: 0, drive: 30, away: 20000, ...changes });
const textOf = (...ids) => ids.map(id => NOTICES[id].text).join(' ');

test.each([
  [{ isTimeSensitiveOn: false }, ['timeSensitiveOff']],
  [{ isLocationPrecise: false }, ['approximateLocation']],
  [
    { notifications: 'denied', location: 'whileInUse' },
    ['notificationsDenied', 'alwaysDenied'],
  ],
])("a start with %j gives Home's warnings", async (status, ids) => {
  const app = await atHome();
  app.phone.permissions.set(status);
  expect(await start(app)).toBe(`${LEAVE} ${textOf(...ids)}`);
});

describe('a start with the alarm on by default', () => {
  async function withAlarm() {
    const app = await atHome();
    await app.outcomeOf(app.commands.changeSettings({ defaultHasAlarm: true }));
    return app;
  }

  test('says when alarms are not allowed', async () => {
    const app = await withAlarm();
    app.phone.permissions.set({ alarms: 'notAsked' });
    expect(await start(app)).toBe(`${LEAVE} ${textOf('alarmsNotAsked')}`);
  });

  test('says when iOS refuses the alarm', async () => {
    const app = await withAlarm();
    app.phone.faults.alarms = 'fail';
    expect(await start(app)).toBe(`${LEAVE} ${textOf('alarmRefused')}`);
  });
});

test('a start from half an answer says so', async () => {
  expect(await start(await atHome({ maps: 'noLive' }))).toBe(
    `${LEAVE} Traffic only partly updated. The drive may take longer.`,
  );
});

describe('with storage full', () => {
  const warning = textOf('writeFailing');

  test('a start warns', async () => {
    const app = await atHome();
    app.phone.storage.isFull = true;
    expect(await start(app)).toBe(`${LEAVE} ${warning}`);
  });

  test.each([
    ['cancel', "I've cancelled your trip to Riverton Airport."],
    [
      'onMyWay',
      'You should reach Riverton Airport at 09:31, on time with your 10-minute buffer.',
    ],
  ])('%s gives the same warning', async (kind, outcome) => {
    const app = await saved({ at: 1 });
    app.phone.storage.isFull = true;
    expect(await speech(app, { kind })).toBe(`${outcome} ${warning}`);
  });
});

test('on the way, it leaves out warnings about alerts that are gone', async () => {
  const app = await saved({ at: 1 });
  app.phone.permissions.set({ notifications: 'denied' });
  expect(await speech(app, { kind: 'onMyWay' })).toMatch(/buffer\.$/);
});
