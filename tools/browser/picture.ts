// Makes the README's picture by playing a trip through the demo.
import type { RunningState } from '../../src/core/model';
import { startDemo } from './demo';

/** After a skip, the countdown catches up on its next tick. */
const TICK_MS = 1200;
/** A large iPhone, on which Home fits whole in every phase. */
const LARGE_FRAME =
  '#phone, #overlay { left: 8px; width: 430px; height: 932px }';

async function main() {
  const server = await startDemo();
  const demo = await server.open({
    viewport: { width: 1880, height: 980 },
    deviceScaleFactor: 1.5,
  });
  await demo.page.addStyleTag({ content: LARGE_FRAME });
  const shots: Buffer[] = [];

  async function capture(phase: RunningState, ...presses: string[]) {
    await demo.press(...presses);
    await demo.seePhase(phase);
    const dismiss = demo.listed('Banners').getByLabel(/^Dismiss/);
    while (await dismiss.isVisible()) await dismiss.click();
    await demo.page.waitForTimeout(TICK_MS);
    shots.push(await demo.page.locator('#phone').screenshot());
  }

  await demo.fillForm('airport', '2027-01-06T17:30', 10);
  await demo.saveFirstTrip();
  await capture('relax', '5 km further', '+5 min', '+5 min');
  await capture('getReady', '+15 min', '+15 min');
  await capture('leave', '+5 min', '+5 min');
  await capture('onMyWay', '5 km closer', 'Drive there', '+5 min');

  const images = shots.map(
    shot =>
      `<img width="430" style="border-radius:24px" src="data:image/png;base64,${shot.toString('base64')}">`,
  );
  await demo.page.goto('about:blank');
  await demo.page.setContent(
    `<main style="display:inline-flex;gap:24px;padding:24px;background:#1a1a1a">${images.join('')}</main>`,
  );
  await demo.page.locator('main').screenshot({ path: 'docs/phases.png' });
  await server.stop();
}

void main();
