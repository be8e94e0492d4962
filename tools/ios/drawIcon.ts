import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { chromium } from 'playwright-core';

const SIZE = 1024;
const output = join(
  __dirname,
  '../../ios/LeaveTime/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);

async function drawIcon() {
  const executablePath =
    process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim();
  const browser = await chromium.launch({ executablePath });
  try {
    const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
    const svg = readFileSync(join(__dirname, 'icon.svg'), 'utf8');
    await page.setContent(`<body style="margin:0">${svg}</body>`);
    await page.screenshot({ path: output });
  } finally {
    await browser.close();
  }
}

void drawIcon();
