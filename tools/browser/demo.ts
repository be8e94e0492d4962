import type { Page } from 'playwright-core';
import {
  DOUBLE_TAP_MS,
  DOUBLE_TAP_SLOP,
} from '../../src/components/ui/useDoubleTapGuard';
import { launchChromium } from './chromium';

const WAIT_MS = 60_000;

/** Clicks through the demo as a person would. */
export class DemoPage {
  /** Console errors, uncaught errors and requests that tried to leave loopback. */
  readonly complaints: string[] = [];
  private lastClick = { x: Infinity, y: Infinity };

  constructor(readonly page: Page) {}

  /** Screens further down the stack stay in the page, hidden. */
  text = (text: string | RegExp) =>
    this.page
      .locator('#phone, body > div')
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first();

  see = (text: string | RegExp) => this.text(text).waitFor();

  seePhase = (name: string) =>
    this.page.getByRole('heading', { name, exact: true }).waitFor();

  button = (name: string | RegExp) =>
    this.page.getByRole('button', { name, exact: true });

  /** Pauses before pressing the same spot of the app again, or that would be a double tap. */
  async press(name: string | RegExp) {
    const button = this.button(name);
    await button.scrollIntoViewIfNeeded();
    const centre = await button.evaluate(element => {
      if (element.closest('#panel')) return null;
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    });
    if (centre) {
      const { x, y } = this.lastClick;
      if (Math.hypot(centre.x - x, centre.y - y) < DOUBLE_TAP_SLOP)
        await this.page.waitForTimeout(DOUBLE_TAP_MS);
      this.lastClick = centre;
    }
    await button.click();
  }

  type = (label: string, text: string) =>
    this.page.getByLabel(label, { exact: true }).fill(text);

  choose = (label: string, option: string) =>
    this.page
      .getByRole('combobox', { name: label, exact: true })
      .selectOption({ label: option });

  listed = (title: string) =>
    this.page.getByRole('list', { name: title }).getByRole('listitem');

  async swipeLeft(name: RegExp) {
    const { x, y } = await this.button(name).evaluate(element => {
      const { left, top } = element.getBoundingClientRect();
      return { x: left, y: top + 30 };
    });
    const { mouse } = this.page;
    await mouse.move(x + 300, y);
    await mouse.down();
    await mouse.move(x + 100, y, { steps: 12 });
    await mouse.up();
  }

  async fillForm(search: string, deadline: string, bufferMin: number) {
    await this.press('New trip');
    await this.type('Destination', search);
    await this.press(new RegExp(`^[^,]*${search}[^,]*, \\d`, 'i'));
    await this.press(/^Arrive by/);
    await this.type('Date and time', deadline);
    await this.press(/^Arrive by/);
    await this.type('Parking buffer (min)', String(bufferMin));
  }

  async saveFirstTrip() {
    await this.press('Save');
    for (const title of [
      'Where are you starting?',
      'Keep up while locked',
      'Hear when to go',
    ]) {
      await this.see(title);
      await this.press('Continue');
    }
  }
}

async function serve(mode: 'development' | 'production') {
  const vite = await import('vite');
  const config = {
    configFile: 'preview/vite.config.mts',
    logLevel: 'error',
  } as const;
  if (mode === 'development')
    return (
      await vite.createServer({ ...config, server: { port: 0 } })
    ).listen();
  await vite.build(config);
  return vite.preview({ ...config, preview: { port: 0 } });
}

/** Serves the demo on a free loopback port, and opens it at 16:00 on a January day in London. */
export async function startDemo(
  mode: 'development' | 'production' = 'development',
) {
  const server = await serve(mode);
  const address = server.resolvedUrls?.local[0] ?? '';
  const browser = await launchChromium();

  async function open(deviceScaleFactor = 1) {
    const viewport = { width: 1280, height: 892 };
    const page = await browser.newPage({
      viewport,
      deviceScaleFactor,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
    });
    const demo = new DemoPage(page);
    page.setDefaultTimeout(WAIT_MS);
    page.on(
      'console',
      message =>
        message.type() === 'error' && demo.complaints.push(message.text()),
    );
    page.on('pageerror', error => demo.complaints.push(String(error)));
    await page.route(
      url => url.hostname !== '127.0.0.1',
      route => {
        demo.complaints.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.goto(`${address}?now=2027-01-06T16:00`);
    return demo;
  }

  return { open, stop: () => browser.close().then(() => server.close()) };
}
