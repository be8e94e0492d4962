import assert from 'node:assert/strict';
import type { DemoPage } from '../demo';
import { demoTest } from '../demoTest';

const bannerTitles = (demo: DemoPage) =>
  demo.listed('Banners').locator('b').allTextContents();

demoTest('an alert shows over the app until it is dismissed', async demo => {
  await demo.startAirportTrip();
  await demo.press('+15 min', '+15 min');
  const banner = demo.listed('Banners');
  await banner.getByText('Leave at 16:36 for Riverton Airport.').waitFor();
  assert.equal(await banner.getByText('On my way').count(), 0);

  await demo.pressOnOverlay('Dismiss Get ready');
  await demo.press('+5 min');
  assert.deepEqual(await bannerTitles(demo), []);
});

for (const [state, action] of [
  ['a locked phone', 'Lock the phone'],
  ['a killed app', 'Kill the app'],
] as const) {
  demoTest(`the button on the leave alert works with ${state}`, async demo => {
    await demo.startAirportTrip();
    await demo.press(action, '+15 min', '+15 min', '+5 min');
    await demo.press('+1 min', '+1 min');
    assert.equal((await bannerTitles(demo))[0], 'Leave now');

    await demo.pressOnOverlay('On my way');
    await demo.seeColour('.activity-card', 'onMyWay');
    await demo.press('+5 min');
    assert.deepEqual(await bannerTitles(demo), []);
    await demo.pressOnOverlay('Open Leave Time');
    await demo.seePhase('onMyWay');
  });
}

demoTest('the panel says which alerts made a sound', async demo => {
  await demo.startAirportTrip();
  await demo.setChecked('Focus', true);
  await demo.press('Lock the phone', '+15 min', '+15 min');
  await demo.setChecked('Muted', true);
  await demo.press('+5 min', '+1 min', '+1 min');
  await demo.setChecked('Time-sensitive', false);
  await demo.press('+5 min');

  const delivered = await demo.readList('Delivered alerts');
  assert.deepEqual(
    delivered.map(line => line.replace(/: .*\./, '')),
    [
      '16:21 Get ready (made a sound)',
      '16:36 Leave now (silent)',
      '16:39 You still need to leave (held back by the Focus)',
    ],
  );
  assert.equal((await bannerTitles(demo))[0], 'Leave now');
});

const alarmSwitch = (demo: DemoPage) =>
  demo.page.getByRole('switch', { name: 'Ring as an alarm' });

demoTest('an alarm sounds on a muted phone until it is stopped', async demo => {
  await demo.setChecked('Muted', true);
  await demo.fillForm('airport', '2027-01-06T17:00', 0);
  await demo.click(alarmSwitch(demo));
  await demo.saveFirstTrip();
  await demo.seePhase('relax');
  await demo.press('Kill the app', '+15 min', '+15 min');
  assert.deepEqual(await demo.readList('Delivered alerts'), [
    '16:21 Get ready: Leave at 16:36 for Riverton Airport. (silent)',
    '16:21 Alarm: Get ready for Riverton Airport. (made a sound)',
  ]);
  assert.deepEqual(await bannerTitles(demo), ['Alarm', 'Get ready']);

  await demo.pressOnOverlay('Stop');
  await demo.press('Open the app', '+1 min');
  assert.deepEqual(await bannerTitles(demo), ['Get ready']);
  assert.deepEqual(await demo.readList('Pending alerts'), [
    '16:36 Leave now: Riverton Airport by 17:00.',
    '16:36 Alarm: Leave now for Riverton Airport.',
  ]);
});

demoTest('a phone without alarms has no switch for them', async demo => {
  await demo.press('New trip');
  await alarmSwitch(demo).waitFor();
  await demo.setChecked('Has alarms (iOS 26.1)', false);
  await alarmSwitch(demo).waitFor({ state: 'detached' });
});
