import assert from 'node:assert/strict';
import type { RunningState } from '../../../src/core/model';
import type { DemoPage } from '../demo';
import { demoTest } from '../demoTest';

/** The card's words, once it has this phase's colour. */
async function readCard(demo: DemoPage, phase: RunningState) {
  await demo.seeColour('.activity-card', phase);
  const card = demo.page.getByRole('article', { name: 'Live Activity' });
  return (await card.innerText()).replace(/\s+/g, ' ');
}

demoTest('the Lock Screen turns red with the app killed', async demo => {
  await demo.startAirportTrip();
  await demo.press('Kill the app', '+15 min');
  assert.match(
    await readCard(demo, 'relax'),
    /^Relax until 16:21 Riverton Airport Leave in 21:\d\d Get ready 16:21 · Leave 16:36$/,
  );
  await demo.press('+15 min', '+15 min');
  assert.match(
    await readCard(demo, 'leave'),
    /^Time to go Riverton Airport Leave now \+8:\d\d Leave time 16:36 · Arrive by 17:00$/,
  );
  await demo.press('+1 hour');
  assert.match(await readCard(demo, 'leave'), /Leave now \+1:08:\d\d/);
});

demoTest('the Lock Screen gives no verdict once it is stale', async demo => {
  await demo.startAirportTrip();
  await demo.press('Lock the phone', '+15 min', '+15 min');
  assert.match(await readCard(demo, 'getReady'), /^Get ready .* Leave in 6:/);
  await demo.press('Drive there', '+1 min');
  assert.equal(
    await readCard(demo, 'onMyWay'),
    'On my way Riverton Airport ETA 16:54 On time · Arrive by 17:00',
  );
  await demo.press('Kill the app', '+15 min');
  assert.equal(
    await readCard(demo, 'onMyWay'),
    'On my way Riverton Airport Arrive by 17:00 No current ETA',
  );
});

demoTest('the Lock Screen marks an estimate', async demo => {
  await demo.startAirportTrip();
  await demo.choose('Signal', 'None');
  await demo.press('Lock the phone', '+5 min', '5 km further', '+1 min');
  assert.match(await readCard(demo, 'relax'), /Leave in ~\d+:\d\d Estimate/);
  await demo.choose('Signal', 'Good');
  await demo.press('+5 min');
  assert.doesNotMatch(await readCard(demo, 'relax'), /~|Estimate/);
});

demoTest('locking hides a sheet, and unlocking returns to it', async demo => {
  await demo.press('New trip', 'Paste confirmation');
  await demo.see('Check the details');
  await demo.press('Lock the phone');
  await demo.text('Check the details').waitFor({ state: 'hidden' });
  await demo.pressOnOverlay('Open Leave Time');
  await demo.see('Check the details');
});
