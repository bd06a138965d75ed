import { screen } from '@testing-library/react-native';
import { launchApp, press, relaunchApp, typeInto } from './launch';

test('a new person onboards, finishes a task, and finds the XP again after a restart', async () => {
  await launchApp();
  for (const name of ['Continue', 'Continue', 'Start', 'Quick actions', 'New task']) await press(name);
  await typeInto('Title', 'Send the portfolio');
  await press('High');
  await press('Add task');
  await press('Send the portfolio,');
  await press('Complete');
  expect(screen.getByText('Earned')).toBeOnTheScreen();

  screen.unmount();
  await relaunchApp();
  expect(screen.getByText('60 to level 2')).toBeOnTheScreen();
});

test('the board, a full task card and their sheets render', async () => {
  await launchApp('sample');
  await press('Tasks');
  await press('Move card');
  expect(screen.getByLabelText('Move up')).toBeOnTheScreen();
  await press('Close');

  await press('Send the portfolio, High priority');
  expect(screen.getByText('3 of 5')).toBeOnTheScreen();
  expect(screen.getByText('1 h focused')).toBeOnTheScreen();
  await press(/^Friday,? 8 January/);
  await press(/^Monday,? 11 January/);
  await press('17:00');
  await press(':30');
  await press('Set 17:30');
  await press('1 hour before');
  await press('1 day before');
  expect(screen.getByText(/^Sun,? 10 Jan, 17:30/)).toBeOnTheScreen();
});
