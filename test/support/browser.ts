import { test as base, expect } from '@playwright/test';

export { expect };

// Reanimated says this on the dev server whenever the system asks for less motion.
const MOTION_NOTICE = /Reduced motion setting is enabled/;

/** A test fails when the page logs an error or a warning, other than those it lists in `expectedLogs`. */
export const test = base.extend({
  expectedLogs: [undefined, { option: true }],
  cleanConsole: [
    async ({ context, expectedLogs }, run) => {
      const logged = [];
      context.on('weberror', (error) => logged.push(error.error().stack));
      context.on(
        'console',
        (message) => ['error', 'warning'].includes(message.type()) && logged.push(message.text()),
      );
      await run();
      expect(logged.filter((text) => !expectedLogs?.test(text) && !MOTION_NOTICE.test(text))).toEqual([]);
    },
    { auto: true },
  ],
});

export const FRIDAY_MORNING = '2027-01-08T11:00:00-05:00';

/** Opens a fresh install or a start state, with the page's clock running on from `at`. */
export async function openApp(page, { at = FRIDAY_MORNING, ...query } = {}) {
  if (at) await page.clock.install({ time: at });
  await page.goto(`/?${new URLSearchParams(query)}`);
  await page.getByRole('heading', { level: 1 }).waitFor({ timeout: 45_000 });
}

/** A name may go on after the given words. */
const startingWith = (name) =>
  typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}(?![\\w])`) : name;
const byRole = (role) => (scope, name) => scope.getByRole(role, { name: startingWith(name) });

export const button = byRole('button');
export const checkbox = byRole('checkbox');
export const radio = byRole('radio');
export const tab = byRole('tab');
export const textbox = byRole('textbox');

/** Text on the screen in front. */
export const shown = (scope, text, exact = false) =>
  scope.getByText(text, { exact }).filter({ visible: true });

export const goBack = (page) => page.getByRole('button', { name: 'Back', exact: true }).click();

export async function finishOnboarding(page) {
  await button(page, 'Continue').click();
  await button(page, 'Continue').click();
  await button(page, 'Start').click();
}

export async function expectLevelBar(page, into, needed) {
  const bar = page.getByRole('progressbar', { name: 'Level progress' });
  await expect(bar).toHaveAttribute('aria-valuenow', String(into));
  await expect(bar).toHaveAttribute('aria-valuemax', String(needed));
}

export const setInFront = (page, inFront) =>
  page.evaluate((visible) => {
    Object.defineProperty(document, 'visibilityState', {
      configurable: true,
      value: visible ? 'visible' : 'hidden',
    });
    Object.defineProperty(document, 'hidden', { configurable: true, value: !visible });
    document.dispatchEvent(new Event('visibilitychange'));
  }, inFront);

/** Leaves the app, gives it the moment that a phone would, and starts it again. */
export async function restartApp(page) {
  await setInFront(page, false);
  await page.waitForTimeout(500);
  await page.reload();
  await page.getByRole('heading', { level: 1 }).waitFor({ timeout: 45_000 });
}

/** Waits until the preview has all of its code, as a phone does from the start. */
export async function goOffline(page) {
  await expect(page.locator('body')).not.toHaveAttribute('data-fetching-code');
  await page.context().setOffline(true);
}
