import assert from 'node:assert/strict';
import type { DemoPage } from '../demo';
import { demoTest } from '../demoTest';

const seeKilometresLeft = (demo: DemoPage, kilometres: string) =>
  demo.page
    .getByText(`${kilometres} km from Riverton Airport`, { exact: true })
    .waitFor();

demoTest('the app notices a drive, and arrives by itself', async demo => {
  await demo.startAirportTrip();
  await demo.press('+15 min', '+15 min', 'Drive there', '+1 min');
  await demo.seePhase('onMyWay');
  await demo.see(/\b16:54$/);

  // The ETA holds only if Maps' answer shrinks as fast as the clock runs.
  await demo.press('+15 min');
  await seeKilometresLeft(demo, '5.1');
  await demo.see(/\b16:54$/);

  await demo.press('+15 min');
  await demo.see('Arrived 6 min early');
  await seeKilometresLeft(demo, '0.0');
  assert.deepEqual(await demo.readList('Location watch'), []);
  assert.deepEqual(await demo.readList('Delivered alerts'), [
    '16:21 Get ready: Leave at 16:36 for Riverton Airport. (made a sound)',
  ]);
});

demoTest('the car slows in a jam, and stops when told', async demo => {
  await seeKilometresLeft(demo, '15.6');
  await demo.press('Drive there', '+5 min');
  await seeKilometresLeft(demo, '12.3');
  await demo.choose('Traffic', 'Jammed');
  await demo.press('+5 min', 'Stop driving', '+5 min');
  await seeKilometresLeft(demo, '10.7');
});
