import { screen } from '@testing-library/react-native';
import { launchApp, press, settle } from './launch';

test('achievements, past weeks and the XP history open from Home', async () => {
  await launchApp('sample');
  await press('Achievements');
  expect(screen.getByText('Weekly challenge · 3 days left')).toBeOnTheScreen();
  await press('Finisher');
  expect(screen.getByText('Complete 25 tasks')).toBeOnTheScreen();
  await press('Close');
  await press('See all past weeks');
  expect(screen.getByText('Win rate')).toBeOnTheScreen();
  for (const name of ['Back', 'Back', 'XP history']) await press(name);
  expect(screen.getByText('Where it came from')).toBeOnTheScreen();
});

test('a new level is celebrated, and the banner leaves by itself', async () => {
  await launchApp('check-4');
  await press(/^Read$/);
  expect(screen.getByText('You reached level 2')).toBeOnTheScreen();
  await settle(2500);
  expect(screen.queryByText('You reached level 2')).toBeNull();
});
