// Saves every story at two phone sizes and with text at 200%, and lists text that does not fit.
// Needs `npm run storybook` running. An argument keeps only the stories whose id contains it.
import type { Page } from 'playwright-core';
import { launchChromium } from './chromium';

const STORYBOOK = 'http://127.0.0.1:6006';
const SIZES = [
  { name: 'small', width: 375, height: 667, textPx: 16 },
  { name: 'large', width: 430, height: 932, textPx: 16 },
  { name: 'small-200', width: 375, height: 667, textPx: 32 },
  { name: 'unrolled-200', width: 375, height: 1700, textPx: 32 },
];

const textThatOverflows = (page: Page) =>
  page.$$eval('div[dir], h1[dir]', texts =>
    texts
      .filter(
        text =>
          text.scrollWidth > text.clientWidth + 1 ||
          text.getBoundingClientRect().right > window.innerWidth,
      )
      .map(text => text.textContent),
  );

async function main() {
  const index: { entries: object } = await (
    await fetch(`${STORYBOOK}/index.json`)
  ).json();
  const ids = Object.keys(index.entries).filter(id =>
    id.includes(process.argv[2] ?? ''),
  );
  for (const { name, width, height, textPx } of SIZES) {
    const browser = await launchChromium(
      `--blink-settings=defaultFontSize=${textPx}`,
    );
    const page = await browser.newPage({
      viewport: { width, height },
      reducedMotion: 'reduce',
    });
    for (const id of ids) {
      await page.goto(`${STORYBOOK}/iframe.html?id=${id}`);
      await page.getByRole('heading').first().waitFor();
      await page.evaluate('document.fonts.ready');
      await page.screenshot({ path: `screenshots/${name}/${id}.png` });
      for (const text of await textThatOverflows(page)) {
        console.log(`${name} ${id}: "${text}" does not fit`);
        process.exitCode = 1;
      }
    }
    await browser.close();
  }
  console.log(`Saved ${ids.length} stories under screenshots/`);
}

void main();
