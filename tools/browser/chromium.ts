import { execFileSync } from 'node:child_process';
import { chromium } from 'playwright-core';

/** Launches the `chromium` on PATH, or the browser that CHROMIUM names. */
export function launchChromium(...args: string[]) {
  const executablePath =
    process.env.CHROMIUM ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic', ...args],
  });
}
