import { button, openApp, test, textbox } from '../support/browser';
import { capture, captureSheet } from '../support/capture';

test('onboarding and an empty Home', async ({ page }) => {
  await openApp(page);
  await capture(page, 'onboarding-areas');
  await button(page, 'Continue').click();
  await capture(page, 'onboarding-goal');
  await textbox(page, 'Or your own').fill('5');
  await button(page, 'Continue').click();
  await capture(page, 'onboarding-goal-error');
  await textbox(page, 'Or your own').fill('100');
  await button(page, 'Continue').click();
  await capture(page, 'onboarding-currency');
  await captureSheet(page, 'Currency', 'onboarding-currency-sheet');
  await button(page, 'Start').click();
  await capture(page, 'home-empty');
});

test('a lived-in Home', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await capture(page, 'home');
  await button(page, 'Quick actions').click();
  await capture(page, 'home-quick-actions');
});
