import { createCommunityClient } from '../../src/frontend/services/http/communityClient';
import {
  FRIDAY_MORNING,
  button,
  checkbox,
  goBack,
  openApp,
  shown,
  tab,
  test,
  textbox,
} from '../support/browser';
import { capture, captureSheet } from '../support/capture';
import { fillSignIn, postBy, signInAs } from '../support/community';
import { joinWith } from '../support/members';
import { startServer } from '../support/server';

test('signing in, joining and resetting a password', async ({ page }) => {
  await openApp(page, { start: 'empty', google: '' });
  await tab(page, 'Community').click();
  await capture(page, 'community-signed-out');
  await button(page, 'Sign in or join').click();
  await fillSignIn(page, 'member@example.com', 'not the password');
  await capture(page, 'community-sign-in');
  await button(page, 'Forgot your password?').click();
  await capture(page, 'community-reset');
  await button(page, 'Send code').click();
  await button(page, 'Set password').click();
  await capture(page, 'community-reset-code');
  await goBack(page);
  await tab(page, 'Join').click();
  await textbox(page, 'Nickname').fill('second_wind');
  await button(page, 'Create account').click();
  await capture(page, 'community-join');
  await button(page, 'Continue with Google').click();
  await capture(page, 'community-newcomer');
});

test('the feed and a post of one’s own', async ({ page, context }) => {
  await openApp(page, { start: 'sample' });
  await signInAs(page, 'member@example.com');
  await checkbox(postBy(page, 'early_riser'), 'Fire').click();
  await capture(page, 'community');
  await captureSheet(page, 'Options for the post by early_riser', 'community-post-menu');
  await button(page, 'Post').click();
  await textbox(page, 'How was today?').fill('Slow start, but the reading got done before work.');
  await page.getByRole('checkbox').nth(1).click();
  await capture(page, 'community-compose');
  await textbox(page, 'How was today?').fill('W'.repeat(501));
  await context.setOffline(true);
  await capture(page, 'community-compose-refused');
  await goBack(page);
  await capture(page, 'community-offline');
  await context.setOffline(false);

  await button(page, 'Profile and settings').click();
  await capture(page, 'community-settings', button(page, 'Sign out'));
  for (const [row, name] of [
    ['Community rules', 'rules'],
    ['Sign out', 'sign-out'],
    ['Delete community account', 'delete-account'],
  ]) {
    await captureSheet(page, row, `community-${name}`);
  }
  await button(page, 'Nickname').click();
  await textbox(page, 'Nickname').fill('Early_Riser');
  await button(page, 'Save').click();
  await capture(page, 'community-nickname');
  await textbox(page, 'Nickname').fill('W'.repeat(20));
  await button(page, 'Save').click();
  await goBack(page);
  await button(page, 'Post').click();
  await textbox(page, 'How was today?').fill(`${'W'.repeat(100)}\n\n\n\n${'A long day. '.repeat(33)}`);
  await button(page, 'Post').click();
  await capture(page, 'community-longest');
});

test('moderation and blocked members', async ({ page }) => {
  await openApp(page, { start: 'empty' });
  await signInAs(page, 'moderator@example.com');
  await capture(page, 'community-moderator');
  await button(page, 'Moderation').click();
  await capture(page, 'community-moderation');
  await button(page, 'Suspend miracle_coach').click();
  await capture(page, 'community-suspend');
  await button(page, 'Suspend member').click();
  await capture(page, 'community-moderation-empty');
  await goBack(page);

  await button(page, 'Profile and settings').click();
  await button(page, 'Blocked members').click();
  await capture(page, 'community-blocked-empty');
  await goBack(page);
  await goBack(page);
  for (const nickname of ['early_riser', 'slow_and_sure', 'debt_free_27', 'ten_pages']) {
    await button(page, `Options for the post by ${nickname}`).click();
    await button(page, 'Block').click();
  }
  await capture(page, 'community-empty');
  await button(page, 'Profile and settings').click();
  await button(page, 'Blocked members').click();
  await capture(page, 'community-blocked');
});

test('a post that waits for a moderator', async ({ page }) => {
  await openApp(page, { start: 'empty' });
  await signInAs(page, 'coach@example.com');
  await shown(page, 'was reported').waitFor();
  await capture(page, 'community-pending');
});

test.describe(() => {
  test.use({ expectedLogs: /Failed to load resource/ });

  test('a server that does not answer, then the largest post', async ({ page }) => {
    const server = await startServer({ now: () => new Date(FRIDAY_MORNING) });
    try {
      const author = await joinWith((vault) => createCommunityClient(server.url, vault), 'w'.repeat(20));
      await author.post('Everything at once.', {
        level: 1_000_000,
        stats: { xp: 1_000_000, habitsDone: 1_000_000, tasksDone: 1_000_000 },
        items: Array.from({ length: 20 }, (_, index) => (index ? `Item ${index}` : 'W'.repeat(120))),
      });
      await server.database.query('update posts set fire = 1234567, strong = 123456, respect = 12345');
      await page.route('**/posts', (route) => route.abort());
      await openApp(page, { start: 'empty', server: server.url });
      await signInAs(page, author.email);
      await capture(page, 'community-unreachable');
      await page.unrouteAll();
      await button(page, 'Try again').click();
      await capture(page, 'community-largest', page.getByRole('article'));
    } finally {
      await server.close();
    }
  });
});
