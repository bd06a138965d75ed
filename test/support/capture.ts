import AxeBuilder from '@axe-core/playwright';
import { button, expect } from './browser';

const SIZES = [
  { width: 320, height: 640 },
  { width: 1024, height: 768 },
  { width: 390, height: 844 },
];

/** Saves the screen at each width as `screenshots/<width>/<name>.png`, and checks it with axe. */
export async function capture(page, name, scrollTo = undefined) {
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await page.waitForTimeout(350);
    await scrollTo?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await page.screenshot({ path: `screenshots/${size.width}/${name}.png` });
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const found = violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`,
  );
  expect.soft(found, `axe on ${name}`).toEqual([]);
}

export async function captureSheet(page, opener, name) {
  await button(page, opener).click();
  await capture(page, name);
  await button(page, /^Close$/).click();
}
