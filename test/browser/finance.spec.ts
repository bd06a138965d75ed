import {
  button,
  expect,
  expectLevelBar,
  goBack,
  openApp,
  radio,
  restartApp,
  setInFront,
  shown,
  tab,
  test,
  textbox,
} from '../support/browser';
import { enter, expectFigure, fillIn, openFinance } from '../support/financeScreens';

const TO_PAYDAY = 'Safe to spend until 25 January';
const TO_MONTH_END = 'Safe to spend until 31 January';

async function expectNoXp(page) {
  await tab(page, 'Home').click();
  await expectLevelBar(page, 0, 100);
}

test('acceptance 6: 1,000 less a bill of 200 and envelopes of 300 is 500, also once the bill is paid', async ({
  page,
}) => {
  await openFinance(page, { start: 'empty' });
  await enter(page, 'Add account', { Name: 'Checking', Balance: '1,000' });
  await enter(page, 'Set up your payday', { 'Expected pay': '2000' }, async () => {
    for (const name of ['Next payday', 'Previous month', /25 January/]) await button(page, name).click();
  });
  await enter(page, 'Add bill', { Name: 'Rent', Amount: '200', 'Due day': '20' });
  await tab(page, 'Budget').click();
  await enter(page, 'Add envelope', { Name: 'Food', Allocated: '300' });
  await tab(page, 'Overview').click();
  await expectFigure(page, TO_PAYDAY, '$500.00');

  await button(page, 'Left in envelopes, −$300.00').click();
  await expect(button(page, 'Food, $300.00')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Pay Rent').click();
  await button(page, 'Record payment').click();
  await expect(button(page, 'Checking, $800.00')).toBeVisible();
  await expectFigure(page, TO_PAYDAY, '$500.00');
  await expectNoXp(page);
});

test('acceptance 7: 1,800 allocated of 2,000 cannot be marked planned', async ({ page }) => {
  await openFinance(page, { start: 'empty' });
  await tab(page, 'Transactions').click();
  await button(page, 'Add transaction').click();
  await enter(page, 'Add account', { Name: 'Checking' });
  await radio(page, 'Income').click();
  await fillIn(page, { Amount: '2000' });
  await button(page, 'Save').click();
  await tab(page, 'Budget').click();
  await radio(page, 'Zero-based').click();
  await enter(page, 'New envelope', { Name: 'Living', Allocated: '1800' });
  await button(page, 'Mark planned').click();
  await expect(shown(page, 'Some income has no envelope yet')).toBeVisible();
  await expectFigure(page, 'Left to assign', '$200.00');

  await enter(page, 'Living', {}, () => button(page, 'Put it here').click());
  await button(page, 'Mark planned').click();
  await expect(shown(page, 'Planned', true)).toBeVisible();
  await expectNoXp(page);
});

test('acceptance 8: a contribution that was due yesterday runs once on opening', async ({ page }) => {
  await openApp(page, { start: 'check-8' });
  await restartApp(page);
  await tab(page, 'Finance').click();
  await expect(button(page, 'Checking, $950.00')).toBeVisible();
  await tab(page, 'Goals').click();
  await expectFigure(page, 'Saved in goals', '$50.00');
  await expect(button(page, 'New bike, $50.00 a month, next 7 Feb')).toBeVisible();
  await expectNoXp(page);
});

test('an expense is refused with what was typed, then saved, found, deleted and brought back', async ({
  page,
}) => {
  await openApp(page, { start: 'sample' });
  await button(page, 'Quick actions').click();
  await enter(page, 'New expense', { Amount: '12.505', Note: 'Umbrella' }, async () => {
    await button(page, 'Other').click();
    await fillIn(page, { 'Category name': 'Rainy days' });
  });
  await expect(shown(page, 'Use at most 2 decimals.')).toBeVisible();
  await expect(textbox(page, 'Amount')).toHaveValue('12.505');
  await fillIn(page, { Amount: '12,50' });
  await button(page, 'Save').click();
  await button(page, 'Safe to spend, $1,227.50').click();

  await tab(page, 'Transactions').click();
  await enter(page, 'New transaction', { Amount: '3' }, () => radio(page, 'Rainy days').click());
  await fillIn(page, { Search: 'rainy' });
  await expect(button(page, /\$/)).toHaveCount(2);
  await button(page, 'Rainy days, −$12.50, Umbrella').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Rainy days')).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(button(page, 'Rainy days')).toHaveCount(2);
  await button(page, 'Month').click();
  await radio(page, 'December 2026').click();
  await expect(shown(page, 'Nothing found')).toBeVisible();
});

test('in debt the figure is red and a run is skipped, and payday lets it be made up', async ({ page }) => {
  await openFinance(page, { start: 'check-8' });
  await enter(page, 'Checking', { Balance: '300' }, () =>
    button(page, 'Switch between plus and minus').click(),
  );
  await expectFigure(page, TO_MONTH_END, '−$300.00');
  await expect(shown(page.getByRole('heading'), '−$300.00')).toHaveCSS('color', 'rgb(255, 123, 110)');
  await enter(page, 'Set up your payday', { 'Expected pay': '2000' });

  await setInFront(page, false);
  await page.clock.setSystemTime('2027-02-08T09:00:00-05:00');
  await setInFront(page, true);
  await expect(shown(page, 'on 7 Feb was skipped')).toBeVisible();
  await button(page, 'Answer').click();
  await button(page, 'Record pay').click();
  await button(page, 'Contribute now').click();
  await button(page, 'Add money').click();
  await expectFigure(page, 'Safe to spend until 1 March', '$1,650.00');
  await expect(shown(page, 'was skipped')).toHaveCount(0);
});

test('a change of currency asks before it rounds, and keeps face values', async ({ page }) => {
  await openFinance(page, { start: 'empty' });
  await enter(page, 'Add account', { Name: 'Cash', Balance: '1000.40' });
  await button(page, 'Profile and settings').click();
  await button(page, 'Currency').click();
  await fillIn(page, { Search: 'yen' });
  await radio(page, 'JPY').click();
  await button(page, 'Round and switch').click();
  await goBack(page);
  await expectFigure(page, TO_MONTH_END, '¥1,000');
});

test('an account with history is emptied by a transfer, and then closed', async ({ page }) => {
  await openFinance(page, { start: 'sample' });
  await button(page, 'Cash').click();
  await button(page, 'Delete').click();
  await enter(page, 'Make a transfer', {}, async () => {
    await button(page, 'To').click();
    await radio(page, 'Checking').click();
  });
  for (const name of ['Cash, $0.00', 'Delete', 'Close account', 'Closed accounts'])
    await button(page, name).click();
  await expect(button(page, 'Cash, $0.00, Closed')).toBeVisible();
  await expectFigure(page, TO_PAYDAY, '$1,240.00');
});
