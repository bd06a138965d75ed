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
