import { screen } from '@testing-library/react-native';
import { launchApp, press, typeInto } from './launch';

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function visit(opener, text, wayBack = 'Back') {
  await press(opener);
  expectText(text);
  await press(wayBack);
}

test('every finance screen opens, and an expense lowers Safe-to-Spend', async () => {
  await launchApp('sample');
  await press('Safe to spend');
  await visit('Bills before payday', /^Unpaid bills/, 'Close');
  await visit('Pay Internet', 'Record payment', 'Close');
  await visit('Checking', 'Edit account');
  await visit('Electricity', 'Edit bill');
  await visit('Next pay', 'Next payday');
  await visit('Reports', 'Category trend');

  await press('New transaction');
  await typeInto('Amount', '12,50');
  await press('Save');
  expectText('$1,227.50');

  await press('Transactions');
  expectText('−$12.50');
  await press('Budget');
  await visit('Groceries,', 'Edit envelope');
  await press('Goals');
  await visit('Emergency fund,', 'Edit goal');
});
