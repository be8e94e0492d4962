import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { launchChromium } from '../browser/chromium';

const SIZE = 1024;
const output = join(
  __dirname,
  '../../ios/LeaveTime/Images.xcassets/AppIcon.appiconset/AppIcon.png',
);

async function drawIcon() {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({
      viewport: { width: SIZE, height: SIZE },
    });
    const svg = readFileSync(join(__dirname, 'icon.svg'), 'utf8');
    await page.setContent(`<body style="margin:0">${svg}</body>`);
    await page.screenshot({ path: output });
  } finally {
    await browser.close();
  }
}

void drawIcon();
