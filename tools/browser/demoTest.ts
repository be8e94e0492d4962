import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { BrowserContextOptions } from 'playwright-core';
import { type DemoPage, startDemo } from './demo';

let server: Awaited<ReturnType<typeof startDemo>>;
before(async () => (server = await startDemo()));
after(() => server.stop());

/** A test on a fresh page, which also fails on a console error or a request to another server. */
export function demoTest(
  name: string,
  play: (demo: DemoPage) => Promise<void>,
  options?: BrowserContextOptions,
) {
  void test(name, async () => {
    const demo = await server.open(options);
    try {
      await play(demo);
    } finally {
      await demo.page.screenshot({
        path: `screenshots/demo/${name.replace(/\W+/g, '-')}.png`,
      });
      await demo.page.close();
    }
    assert.deepEqual(demo.errors, []);
  });
}
