// Makes the README's picture by playing a trip through the demo.
import type { RunningState } from '../../src/core/model';
import { startDemo } from './demo';

async function main() {
  const server = await startDemo();
  const demo = await server.open({ deviceScaleFactor: 1.5 });
  const shots: Buffer[] = [];

  async function capture(phase: RunningState, ...presses: string[]) {
    await demo.press(...presses);
    await demo.seePhase(phase);
    const dismiss = demo.listed('Banners').getByLabel(/^Dismiss/);
    while (await dismiss.isVisible()) await dismiss.click();
    shots.push(await demo.page.locator('#phone').screenshot());
  }

  await demo.fillForm('airport', '2027-01-06T17:30', 10);
  await demo.saveFirstTrip();
  await capture('relax', '5 km further', '+5 min', '+5 min');
  await capture('getReady', '+15 min', '+15 min');
  await capture('leave', '+5 min', '+5 min');
  await capture('onMyWay', 'Drive there', '+5 min');

  const images = shots.map(
    shot =>
      `<img width="390" style="border-radius:24px" src="data:image/png;base64,${shot.toString('base64')}">`,
  );
  await demo.page.goto('about:blank');
  await demo.page.setContent(
    `<main style="display:inline-flex;gap:24px;padding:24px;background:#1a1a1a">${images.join('')}</main>`,
  );
  await demo.page.setViewportSize({ width: 1720, height: 920 });
  await demo.page.locator('main').screenshot({ path: 'docs/phases.png' });
  await server.stop();
}

void main();
