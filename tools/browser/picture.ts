// Makes the README's picture by playing a trip through the demo.
import { startDemo } from './demo';

const COLOUR_FADE_MS = 600;

async function main() {
  const server = await startDemo();
  const demo = await server.open(1.5);
  const shots: Buffer[] = [];

  async function shoot(phase: string, ...presses: string[]) {
    for (const name of presses) await demo.press(name);
    await demo.seePhase(phase);
    await demo.page.waitForTimeout(COLOUR_FADE_MS);
    shots.push(await demo.page.locator('#phone').screenshot());
  }

  await demo.fillForm('airport', '2027-01-06T17:30', 10);
  await demo.saveFirstTrip();
  await shoot('Relax', '5 km further', '+5 min', '+5 min');
  await shoot('Get ready', '+15 min', '+15 min');
  await shoot('Leave', '+5 min', '+5 min');
  await shoot('On my way', 'On my way', '5 km closer', '+1 min');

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
