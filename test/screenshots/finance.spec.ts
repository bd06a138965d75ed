import { button, goBack, openApp, radio, restartApp, shown, tab, test, textbox } from '../support/browser';
import { capture, captureSheet } from '../support/capture';
import { enter, fillIn, openFinance } from '../support/financeScreens';

test('the overview and its editors', async ({ page }) => {
  await openApp(page, { start: 'sample' });
  await capture(page, 'finance-on-home', button(page, 'Safe to spend'));
  await tab(page, 'Finance').click();
  await capture(page, 'finance-overview');
  await captureSheet(page, 'Bills before payday', 'finance-breakdown');
  await capture(page, 'finance-overview-bills', button(page, 'Electricity'));
  await captureSheet(page, 'Pay Internet', 'finance-pay-bill');
  await capture(page, 'finance-overview-month', shown(page, 'Income and expenses'));
  for (const [opener, name] of [
    ['Checking', 'account'],
    ['Rent', 'bill'],
    ['Next pay', 'income-plan'],
  ]) {
    await button(page, opener).click();
    await capture(page, `finance-${name}`);
    await captureSheet(page, 'Delete', `finance-${name}-delete`);
    await goBack(page);
  }
  await button(page, 'Reports').click();
  await button(page, 'Previous month').click();
  await capture(page, 'finance-reports');
  await button(page, 'Category').click();
  await radio(page, 'Groceries').click();
  await capture(page, 'finance-reports-trend', shown(page, 'Groceries by month'));
});

test('transactions', async ({ page }) => {
  await openFinance(page, { start: 'sample' });
  await tab(page, 'Transactions').click();
  await capture(page, 'finance-transactions');
  await button(page, 'Groceries').first().click();
  await capture(page, 'finance-transaction');
  await captureSheet(page, 'Date', 'finance-transaction-day');
  await goBack(page);
  await captureSheet(page, 'Month', 'finance-month-filter');
  await textbox(page, 'Search').fill('nothing like this');
  await capture(page, 'finance-no-match');
  await button(page, 'New transaction').click();
  await fillIn(page, { Amount: '16.90' });
  await radio(page, 'Groceries').click();
  await capture(page, 'finance-expense');
  await button(page, 'Other').click();
  await fillIn(page, { Amount: '16.905' });
  await button(page, 'Save').click();
  await capture(page, 'finance-expense-error');
  await radio(page, 'Transfer').click();
  await capture(page, 'finance-transfer');
  await captureSheet(page, 'To', 'finance-transfer-places');
});

test('budget and goals', async ({ page }) => {
  await openFinance(page, { start: 'sample' });
  await tab(page, 'Budget').click();
  await enter(page, 'Eating out', { Allocated: '20' });
  await capture(page, 'finance-budget');
  await radio(page, 'Zero-based').click();
  await button(page, 'Next month').click();
  await button(page, 'Mark planned').click();
  await capture(page, 'finance-zero-based');
  await button(page, 'Groceries').click();
  await capture(page, 'finance-envelope');
  await button(page, 'Put it here').click();
  await button(page, 'Save').click();
  await button(page, 'Mark planned').click();
  await capture(page, 'finance-planned', shown(page, 'Left to assign'));
  await tab(page, 'Goals').click();
  await capture(page, 'finance-goals');
  await captureSheet(page, 'Withdraw from Emergency fund', 'finance-withdraw');
  await button(page, 'Emergency fund').click();
  await capture(page, 'finance-goal');
  await captureSheet(page, 'Delete', 'finance-goal-delete');
});

test('a first account, and forms that refuse', async ({ page }) => {
  await openFinance(page, { start: 'empty' });
  await enter(page, 'Add account', { Name: 'Cash', Balance: 'plenty' });
  await capture(page, 'finance-account-error');
  await fillIn(page, { Balance: '1000.40' });
  await button(page, 'Save').click();
  await capture(page, 'finance-first-account', button(page, 'Set up your payday'));
  await button(page, 'Reports').click();
  await capture(page, 'finance-empty-reports');
  await goBack(page);
  for (const [section, opener, name] of [
    ['Overview', 'Add bill', 'bill'],
    ['Overview', 'Set up your payday', 'income-plan'],
    ['Budget', 'Add envelope', 'envelope'],
    ['Goals', 'Add goal', 'goal'],
  ]) {
    await tab(page, section).click();
    await enter(page, opener, {});
    await capture(page, `finance-${name}-error`);
    await goBack(page);
  }
  await button(page, 'Profile and settings').click();
  await button(page, 'Currency').click();
  await fillIn(page, { Search: 'doubloon' });
  await capture(page, 'finance-currency-no-match');
  await fillIn(page, { Search: 'yen' });
  await radio(page, 'JPY').click();
  await capture(page, 'finance-currency-rounds');
});

test('empty, and then at every limit', async ({ page }) => {
  await openFinance(page, { start: 'empty' });
  for (const name of ['Goals', 'Budget', 'Transactions', 'Overview']) {
    await tab(page, name).click();
    await capture(page, `finance-empty-${name.toLowerCase()}`);
  }
  const Name = 'Wohnungsgenossenschaftsanteile for Wanda';
  const most = '9999999999.99';
  await enter(page, 'Add account', { Name, Balance: `-${most}` });
  await enter(page, 'Add bill', { Name, Amount: most, 'Due day': '10' });
  await enter(page, 'Set up your payday', { 'Expected pay': most });
  await tab(page, 'Goals').click();
  await enter(page, 'Add goal', { Name, Target: most, Saved: '4999999999.99' }, async () => {
    await radio(page, 'Weekly').click();
    await fillIn(page, { Amount: '999999999.99' });
  });
  await page.clock.setSystemTime('2027-02-02T09:00:00-05:00');
  await restartApp(page);
  await tab(page, 'Finance').click();
  await tab(page, 'Budget').click();
  await enter(page, 'Add envelope', { Name, Allocated: '4999999999.99' });
  await tab(page, 'Transactions').click();
  const Note = 'A note that goes on. '.repeat(9);
  await enter(page, 'Add transaction', { Amount: most, Note }, () => radio(page, Name).click());
  for (const name of ['Goals', 'Budget', 'Transactions', 'Overview']) {
    await tab(page, name).click();
    await capture(page, `finance-limits-${name.toLowerCase()}`);
  }
  await captureSheet(page, 'Answer', 'finance-payday');
  await capture(page, 'finance-limits-bills', button(page, 'Add account'));
  await capture(page, 'finance-limits-month', shown(page, 'Income and expenses'));
});
