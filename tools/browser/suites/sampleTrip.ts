import assert from 'node:assert/strict';
import type { DemoPage } from '../demo';
import { demoTest } from '../demoTest';

/** The sample waits for a slow machine. */
const WHOLE_SAMPLE_MS = 600_000;

/** Noted in the page, since a phase could come and go between two looks from here. */
const recordPhases = (demo: DemoPage) =>
  demo.page.evaluateHandle(() => {
    const phases: string[] = [];
    new MutationObserver(() => {
      const phase = document.querySelector(
        '[data-testid=phase-card] h1',
      )?.textContent;
      if (phase && phase !== phases.at(-1)) phases.push(phase);
    }).observe(document.body, {
      childList: true,
      characterData: true,
      subtree: true,
    });
    return phases;
  });

async function assertStopped(demo: DemoPage, caption: string) {
  await demo.button('Play a sample trip').waitFor({ timeout: WHOLE_SAMPLE_MS });
  const { page } = demo;
  assert.equal(await page.getByLabel('Caption').textContent(), caption);
  assert.equal(await page.getByLabel('Speed').inputValue(), 'paused');
  assert.ok(await demo.button('Drive there').isVisible());
}

demoTest('the sample trip goes from Home to arrival untouched', async demo => {
  await demo.press('Settings');
  const phases = await recordPhases(demo);
  await demo.press('Play a sample trip');
  await demo.button('History').waitFor();

  await assertStopped(demo, 'You have arrived, and the trip is in History.');
  await demo.see(/^Arrived \d+ min early$/);
  assert.deepEqual(await phases.jsonValue(), [
    'Relax',
    'Get ready',
    'Leave',
    'On my way',
  ]);
  assert.deepEqual(await demo.readList('Delivered alerts'), [
    '16:25 Get ready: Leave at 16:40 for Riverton Airport. (made a sound)',
    '16:40 Leave now: Riverton Airport by 17:25. (made a sound)',
  ]);
});

demoTest('the sample trip stops on a cancel, a kill or a press', async demo => {
  for (const [action, caption] of [
    ['Say: cancel', 'The sample stopped: its trip was cancelled.'],
    ['Kill the app', 'The sample stopped: the app was killed.'],
    ['Stop the sample', 'The sample stopped. Its trip is still running.'],
  ] as const) {
    await demo.press('Play a sample trip');
    await demo.button('Stop driving').waitFor();
    await demo.press(action);
    await assertStopped(demo, caption);
  }
});

demoTest(
  'the sample trip and the panel fit a phone-width window',
  async demo => {
    const { page } = demo;
    const isInView = (selector: string) =>
      page.locator(selector).evaluate(element => {
        const { x, y, width, height } = element.getBoundingClientRect();
        const onTop = document.elementFromPoint(x + width / 2, y + height / 2);
        return element.contains(onTop);
      });

    assert.ok(await isInView('#toolbar button'));
    await demo.press('Play a sample trip');
    assert.ok(await isInView('[data-testid=phase-card]'));
    await page.getByRole('link', { name: 'Controls' }).click();
    assert.ok(await isInView('[aria-label=Traffic]'));
    await page.getByRole('link', { name: 'Phone' }).click();
    assert.ok(await isInView('#phone'));
    assert.equal(await page.evaluate('document.body.scrollWidth'), 375);
  },
  { viewport: { width: 375, height: 667 } },
);
