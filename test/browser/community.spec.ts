import { TEST_PASSWORD } from '../../dev/testLogins';
import { createCommunityClient } from '../../src/frontend/services/http/communityClient';
import {
  FRIDAY_MORNING,
  test as base,
  button,
  checkbox,
  expect,
  goBack,
  goOffline,
  openApp,
  restartApp,
  setInFront,
  shown,
  tab,
  textbox,
} from '../support/browser';
import { fillSignIn, postBy, signInAs } from '../support/community';
import { joinMany, joinWith } from '../support/members';
import { centreOf, pointerFor } from '../support/pointer';
import { startServer } from '../support/server';

/** Each test has the real server to itself, on a database of its own. */
const test = base.extend({
  async server({ page }, run) {
    const server = await startServer({ now: () => new Date(FRIDAY_MORNING) });
    const connect = (vault) => createCommunityClient(server.url, vault);
    await openApp(page, { start: 'check-2', server: server.url });
    await run({
      ...server,
      join: (nickname) => joinWith(connect, nickname),
      others: (count) => joinMany(connect, count),
    });
    await page.close();
    await server.close();
  },
});
// Chromium logs every request that is refused or cut off.
test.use({ expectedLogs: /Failed to load resource/ });

const postText = (page) => textbox(page, 'How was today?');

test('acceptance 10: offline shows the kept feed under a banner, and Post is disabled', async ({
  page,
  context,
  server,
}) => {
  const author = await server.join('early_riser');
  await author.post('Up at six');
  await signInAs(page, (await server.join('max')).email);
  await expect(postBy(page, 'early_riser')).toBeVisible();

  await page.route(`${server.url}/**`, (route) => route.abort());
  await Promise.all([page.waitForEvent('requestfailed'), restartApp(page)]);
  await goOffline(page);
  await tab(page, 'Community').click();
  await expect(shown(page, 'You’re offline')).toBeVisible();
  await expect(postBy(page, 'early_riser')).toContainText('Up at six');
  await expect(button(page, 'Post')).toBeDisabled();
  await expect(checkbox(page, 'Fire')).toBeDisabled();

  for (const name of ['Tasks', 'Body', 'Finance', 'Habits']) {
    await tab(page, name).click();
    await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
  }
  await checkbox(page, 'Read').click();
  await tab(page, 'Community').click();
  await expect(shown(page, '10 XP · 1 habit · 0 tasks')).toBeVisible();

  await context.setOffline(false);
  await expect(shown(page, 'The server didn’t answer')).toBeVisible();
  await page.unrouteAll();
  await author.replacePost({ text: 'Up at five', date: '2027-01-08', level: 1 });
  await button(page, 'Try again').click();
  await expect(postBy(page, 'early_riser')).toContainText('Up at five');
});

test('acceptance 11: a new member posts, and composing again opens that post', async ({ page, server }) => {
  const reader = await server.join('max');
  await checkbox(page, 'Read').click();
  await tab(page, 'Community').click();
  await button(page, 'Post').click();
  await tab(page, 'Join').click();
  await textbox(page, 'E-mail').fill('new@example.com');
  await textbox(page, 'Password').fill(TEST_PASSWORD);
  await textbox(page, 'Nickname').fill('Max');
  await checkbox(page, 'I accept the rules').click();
  await button(page, 'Create account').click();
  await expect(shown(page, 'That nickname is taken.')).toBeVisible();
  await expect(button(page, 'Continue with')).toHaveCount(0);
  await textbox(page, 'Nickname').fill('second_wind');
  await button(page, 'Create account').click();

  await button(page, 'Post').click();
  await postText(page).fill('First day');
  await expect(shown(page, '9/500')).toBeVisible();
  await checkbox(page, 'Read').click();
  await button(page, 'Post').click();
  await button(page, 'Edit today’s post').click();
  await expect(postText(page)).toHaveValue('First day');
  await postText(page).fill('<b>First</b> day done');
  await button(page, 'Save changes').click();
  await expect(postBy(page, 'second_wind')).toContainText('<b>First</b> day done');
  expect((await reader.feed()).posts).toMatchObject([{ items: ['Read'], stats: { xp: 10, habitsDone: 1 } }]);
});

test('acceptance 12: a third report takes a post off the feed and into the queue', async ({
  page,
  server,
}) => {
  const { id } = await (await server.join('miracle_coach')).post('Buy my plan');
  for (const member of await server.others(2)) await member.report(id);
  await signInAs(page, (await server.join('fair_play')).email);
  await expect(postBy(page, 'miracle_coach')).toBeVisible();
  await expect(button(page, 'Moderation')).toHaveCount(0);

  await server.makeModerator('fair_play');
  const finger = await pointerFor(page, 'touch');
  await finger.hold(await centreOf(shown(page, 'Buy my plan')));
  await finger.release();
  await button(page, 'Report post').click();
  await expect(shown(page, 'No posts yet')).toBeVisible();
  await button(page, 'Moderation').click();
  await expect(postBy(page, 'miracle_coach')).toContainText('3 reports · Off the feed');
  await button(page, 'Keep').click();
  await expect(shown(page, 'Nothing to review')).toBeVisible();
  await goBack(page);

  await button(page, 'Options for the post by miracle_coach').click();
  await expect(button(page, 'Report post')).toBeDisabled();
  await button(page, 'Block miracle_coach').click();
  await expect(shown(page, 'No posts yet')).toBeVisible();
  await button(page, 'Profile and settings').click();
  await button(page, 'Blocked members').click();
  await button(page, 'Unblock miracle_coach').click();
  await expect(shown(page, 'Nobody is blocked')).toBeVisible();
});

test('a reaction shows at once, falls back on failure, and raises the author’s Respect', async ({
  page,
  context,
  server,
}) => {
  const author = await server.join('early_riser');
  await author.post('Up at six');
  const authorsPhone = await context.newPage();
  await openApp(authorsPhone, { start: 'empty', server: server.url, at: null });
  await signInAs(authorsPhone, author.email);
  await tab(authorsPhone, 'Home').click();
  await setInFront(authorsPhone, false);
  await page.bringToFront();

  await signInAs(page, (await server.join('max')).email);
  const held = new Promise((resolve) => page.route('**/reactions/fire', resolve, { times: 1 }));
  await checkbox(page, 'Fire, 0').click();
  await expect(checkbox(page, 'Fire, 1')).toBeChecked();
  for (const name of ['Strong, 0', 'Strong, 1', 'Strong, 0', 'Respect, 0'])
    await checkbox(page, name).click();
  await (await held).abort();
  await expect(checkbox(page, 'Fire, 0')).not.toBeChecked();
  await expect
    .poll(async () => (await author.feed()).posts[0].reactions)
    .toEqual({ fire: 0, strong: 1, respect: 1 });
  await expect(checkbox(page, 'Strong, 1')).toBeChecked();

  await setInFront(authorsPhone, true);
  await expect(shown(authorsPhone, 'Respect', true).locator('..')).toContainText('2');
});

test('the feed loads older posts as it scrolls', async ({ page, server }) => {
  const authors = await server.others(7);
  for (const date of ['2027-01-07', '2027-01-08', '2027-01-09']) {
    for (const author of authors) await author.post(`${author.nickname} on ${date}`, { date });
  }
  await signInAs(page, authors[0].email);
  await shown(page, 'other_6 on 2027-01-09').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, 'other_0 on 2027-01-07')).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test('a draft waits through a lost sign-in and a password reset, and a deleted account leaves the XP', async ({
  page,
  server,
}) => {
  const max = await server.join('max');
  await checkbox(page, 'Read').click();
  await signInAs(page, max.email);
  await button(page, 'Write a post').click();
  await postText(page).fill('Nearly lost');
  await server.database.query('delete from sessions');
  await button(page, 'Post').click();

  await button(page, 'Sign in or join').click();
  await fillSignIn(page, max.email, 'forgotten');
  await expect(shown(page, 'address or password is wrong')).toBeVisible();
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send code').click();
  await textbox(page, 'Code').fill(await server.resetCodeFor(max.email));
  await textbox(page, 'New password').fill('a new password');
  await button(page, 'Set password').click();
  await button(page, 'Post').click();
  await expect(postBy(page, 'max')).toContainText('Nearly lost');

  await button(page, 'Profile and settings').click();
  await button(page, 'Delete community account').click();
  await button(page, 'Delete account').click();
  await expect(button(page, 'Sign in or join')).toBeVisible();
  await goBack(page);
  await expect(shown(page, '10 XP · 1 habit')).toBeVisible();
  expect((await (await server.join('max')).feed()).posts).toEqual([]);
});
