import { chromium } from '@playwright/test';
import { MARK_PATH } from '../src/frontend/theme/mark';
import { gradient, tone } from '../src/frontend/theme/tone';
import { chromiumOptions } from './chromium';

const WARM_GROUND = `linear-gradient(135deg, ${gradient.hero[0]}, ${tone.page})`;

/** `share` is how much of the picture the mark takes. Android crops an adaptive icon to its middle two thirds. */
const ICONS = [
  { name: 'assets/icon', size: 1024, share: 0.62, ground: WARM_GROUND },
  { name: 'dev/public/favicon', size: 64, share: 0.8, ground: WARM_GROUND },
  { name: 'assets/adaptive-icon', size: 1024, share: 0.44 },
  { name: 'assets/splash', size: 512, share: 0.7 },
  { name: 'assets/notification-icon', size: 96, share: 0.9, ink: 'white' },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, size, share, ground = 'none', ink = 'url(#ink)' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${ground}">
      <svg viewBox="0 0 100 100" width="${size * share}">
        <linearGradient id="ink" gradientUnits="userSpaceOnUse" x1="0" y1="92" x2="0" y2="8">
          <stop stop-color="${gradient.xp[0]}"/><stop offset="1" stop-color="${gradient.xp[1]}"/>
        </linearGradient>
        <path d="${MARK_PATH}" fill="${ink}" stroke="${ink}" stroke-width="3" stroke-linejoin="round"/>
      </svg>`);
    await page.screenshot({ path: `${name}.png`, omitBackground: ground === 'none' });
  }
  await browser.close();
}

void drawIcons();
