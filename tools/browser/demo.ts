import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import {
  DOUBLE_TAP_MS,
  DOUBLE_TAP_SLOP,
} from '../../src/components/ui/useDoubleTapGuard';
import type { RunningState } from '../../src/core/model';
import { phaseStyles } from '../../src/theme/colors';
import { launchChromium } from './chromium';

/** The first page waits for Vite to compile the whole app. */
const WAIT_MS = 120_000;
/** Sheets are appended to the body. */
const APP = '#phone, body > div';

/** Clicks through the demo as a person would. */
export class DemoPage {
  /** Console errors, uncaught errors and requests to anything but the demo's server. */
  readonly errors: string[] = [];
  private lastClick = { x: Infinity, y: Infinity };

  constructor(readonly page: Page) {}

  /** Screens further down the stack stay in the page, hidden. */
  text = (text: string | RegExp) =>
    this.page
      .locator(APP)
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .first();

  see = (text: string | RegExp) => this.text(text).waitFor();

  /** Waits for the word on Home's card, and for its colour to finish fading in. */
  async seePhase(phase: RunningState) {
    const name = phaseStyles[phase].label;
    await this.page.getByRole('heading', { name, exact: true }).waitFor();
    await this.seeColour('[data-testid=phase-card]', phase);
  }

  async seeColour(selector: string, phase: RunningState) {
    const channels = phaseStyles[phase].background.match(/\w\w/g) ?? [];
    const colour = `rgb(${channels.map(hex => parseInt(hex, 16)).join(', ')})`;
    await this.page.waitForFunction(
      wanted =>
        [...document.querySelectorAll(wanted.selector)].some(
          card => getComputedStyle(card).backgroundColor === wanted.colour,
        ),
      { selector, colour },
    );
  }

  /** Leaves out the banners, whose "On my way" would match the app's. */
  button = (name: string | RegExp) =>
    this.page
      .locator(`${APP}, #toolbar, #panel`)
      .getByRole('button', { name, exact: true });

  /** Presses each in turn, and lets the clock finish any skip. */
  async press(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.click(this.button(name));
      await this.page.locator('#panel > [aria-busy=false]').waitFor();
    }
  }

  /** On a banner or the Lock Screen. */
  pressOnOverlay = (name: string) =>
    this.page
      .locator('#overlay')
      .getByRole('button', { name, exact: true })
      .click();

  /** Pauses before pressing the same spot of the app again, or that would be a double tap. */
  async click(control: Locator) {
    await control.scrollIntoViewIfNeeded();
    const centre = await control.evaluate((element, app) => {
      if (!element.closest(app)) return null;
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    }, APP);
    if (centre) {
      const { x, y } = this.lastClick;
      if (Math.hypot(centre.x - x, centre.y - y) < DOUBLE_TAP_SLOP)
        await this.page.waitForTimeout(DOUBLE_TAP_MS);
      this.lastClick = centre;
    }
    await control.click();
  }

  setChecked = (name: string, isChecked: boolean) =>
    this.page
      .locator('#panel')
      .getByRole('checkbox', { name, exact: true })
      .setChecked(isChecked);

  type = (label: string, text: string) =>
    this.page.getByLabel(label, { exact: true }).fill(text);

  choose = (label: string, option: string) =>
    this.page
      .getByRole('combobox', { name: label, exact: true })
      .selectOption({ label: option });

  listed = (title: string) =>
    this.page.getByRole('list', { name: title }).getByRole('listitem');

  readList = (title: string) => this.listed(title).allTextContents();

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

  /** By Siri: the airport by 17:00, so get ready at 16:21 and leave at 16:36. */
  async startAirportTrip() {
    await this.choose('Location', 'Always');
    await this.choose('Notifications', 'Allowed');
    await this.type('By when?', '17:00');
    await this.press('Say: start a trip');
    await this.seePhase('relax');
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

/** Serves the demo on a free loopback port, and opens it with the clock paused at 16:00 on a January day in London. */
export async function startDemo(
  mode: 'development' | 'production' = 'development',
) {
  const server = await serve(mode);
  const address = server.resolvedUrls?.local[0] ?? '';
  const isElsewhere = (url: URL) => url.host !== new URL(address).host;
  const browser = await launchChromium();

  async function open(options: BrowserContextOptions = {}) {
    const page = await browser.newPage({
      viewport: { width: 1280, height: 892 },
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      ...options,
    });
    const demo = new DemoPage(page);
    page.setDefaultTimeout(WAIT_MS);
    page.on(
      'console',
      message => message.type() === 'error' && demo.errors.push(message.text()),
    );
    page.on('pageerror', error => demo.errors.push(String(error)));
    await page.route(isElsewhere, route => {
      demo.errors.push(`Request to ${route.request().url()}`);
      return route.abort();
    });
    page.on('websocket', socket => {
      if (isElsewhere(new URL(socket.url())))
        demo.errors.push(`Socket to ${socket.url()}`);
    });
    await page.goto(`${address}?now=2027-01-06T16:00&paused`);
    return demo;
  }

  return { open, stop: () => browser.close().then(() => server.close()) };
}
