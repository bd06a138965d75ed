import { expect, test } from 'vitest';
import { fetchOwnRecord } from '../../../src/frontend/application/community/account';
import { publishPost } from '../../../src/frontend/application/community/publishPost';
import {
  postChoices,
  shareableTitles,
  todaysPost,
} from '../../../src/frontend/application/selectors/community';
import { ZONES } from '../../support/phone';
import { startMemberPhone } from './memberPhone';

function post(phone, text, more = {}) {
  phone.choose({ text, ...more });
  return publishPost(phone);
}
const saved = (phone) => phone.server.tables.posts.map(({ date, text }) => [date, text]);

test('15:00 and 18:00 in Los Angeles, either side of midnight in UTC, are one post', async () => {
  const phone = await startMemberPhone({ zone: 'America/Los_Angeles', at: '2027-01-08 15:00' });
  await post(phone, 'Afternoon');
  phone.goTo('2027-01-08 18:00');
  expect(postChoices(phone.state).text).toBe('Afternoon');
  await post(phone, 'Evening');
  expect(saved(phone)).toEqual([['2027-01-08', 'Evening']]);
});

test.each(ZONES)('local midnight in %s starts a blank post', async (zone) => {
  const phone = await startMemberPhone({ zone, at: '2027-01-08 23:59' });
  await post(phone, 'Friday');
  phone.goTo('2027-01-09 00:00');
  expect(postChoices(phone.state)).toEqual({ text: '', withStats: true, titles: [] });
  await post(phone, 'Saturday');
  expect(saved(phone)).toEqual([
    ['2027-01-09', 'Saturday'],
    ['2027-01-08', 'Friday'],
  ]);
});

test('unsent words carry over to the next day, and posted ones do not', async () => {
  const phone = await startMemberPhone();
  await post(phone, 'Friday');
  phone.choose({ withStats: false });
  phone.goTo('2027-01-09 23:59');
  expect(postChoices(phone.state).text).toBe('');
  phone.choose({ text: 'Half a thou' });
  phone.goTo('2027-01-10 00:01');
  expect(postChoices(phone.state).text).toBe('Half a thou');
});

test('a post carries today’s counts, and only the titles that are picked and still done', async () => {
  const phone = await startMemberPhone();
  const [read, therapy, walk] = ['Read', 'Therapy', 'Walk'].map((name) => phone.addHabit(name));
  const [sent, reopened] = ['Send it', 'Reopened'].map((title) => phone.addTask(title, { priority: 'high' }));
  for (const id of [read, therapy]) phone.tick(id);
  phone.tick(walk, '2027-01-07');
  for (const id of [sent, reopened]) phone.act('task/move', { id, column: 'done' });
  expect(shareableTitles(phone.state)).toEqual(['Read', 'Therapy', 'Send it', 'Reopened']);
  expect(await post(phone, 'Fine')).toMatchObject({
    level: 2,
    items: [],
    stats: { xp: 100, habitsDone: 2, tasksDone: 2 },
  });

  phone.choose({ titles: ['Reopened', 'Read'] });
  phone.act('task/move', { id: reopened, column: 'todo' });
  expect(await publishPost(phone)).toMatchObject({
    items: ['Read'],
    stats: { xp: 60, habitsDone: 2, tasksDone: 1 },
  });
  expect(await post(phone, 'Fine', { withStats: false })).toMatchObject({ items: ['Read'], stats: null });
  expect(postChoices(phone.state)).toEqual({ text: 'Fine', withStats: false, titles: ['Read'] });
});

test('a post past a limit is refused on the phone', async () => {
  const phone = await startMemberPhone();
  const titles = Array.from({ length: 21 }, (_, index) => `Habit ${index}`);
  for (const name of titles) phone.tick(phone.addHabit(name));
  expect(await post(phone, ' \n ')).toMatchObject({ refused: 'required', field: 'text' });
  expect(await post(phone, '🔥'.repeat(501))).toMatchObject({ refused: 'tooLong', values: { count: 1 } });
  expect(await post(phone, 'Busy', { titles })).toMatchObject({ refused: 'tooManyTitles' });
  expect(saved(phone)).toEqual([]);
  await post(phone, ` ${'🔥'.repeat(500)} `, { titles: titles.slice(1) });
  expect(saved(phone)).toEqual([['2027-01-08', '🔥'.repeat(500)]]);
});

test.each([
  ['lostRequest', 'noAnswer'],
  ['unavailable', 'serverSaid'],
  ['invalid', 'serverSaid'],
  ['signedOut', 'signInEnded'],
])('the draft outlives %s and a restart', async (fault, refused) => {
  const phone = await startMemberPhone();
  phone.server.failNext('createPost', fault);
  expect(await post(phone, 'Worth keeping')).toMatchObject({ refused });
  await phone.restart();
  expect([postChoices(phone.state).text, saved(phone)]).toEqual(['Worth keeping', []]);
});

test('offline, a post is refused and does not go out later', async () => {
  const phone = await startMemberPhone();
  phone.services.online.setState(false);
  expect(await post(phone, 'On the plane')).toMatchObject({ refused: 'offline' });
  phone.services.online.setState(true);
  expect(await fetchOwnRecord(phone)).toMatchObject({ today: null, user: { nickname: 'max' } });
});

test('a retry finds the post whose answer was lost, even after more XP', async () => {
  const phone = await startMemberPhone();
  phone.server.failNext('createPost', 'lostAnswer');
  expect(await post(phone, 'Once')).toMatchObject({ refused: 'noAnswer' });
  phone.tick(phone.addHabit('Read'));
  expect(await publishPost(phone)).toMatchObject({ stats: { xp: 10 } });
  expect([saved(phone), phone.state.communityDraft]).toEqual([[['2027-01-08', 'Once']], null]);
});

test('a post from another phone is replaced only after a warning', async () => {
  const phone = await startMemberPhone();
  await phone.elsewhere.post('From the tablet');
  expect(await post(phone, 'From the phone')).toMatchObject({ refused: 'postedAlready' });
  expect(saved(phone)).toEqual([['2027-01-08', 'From the tablet']]);
  await publishPost(phone);
  expect(saved(phone)).toEqual([['2027-01-08', 'From the phone']]);
});

test('slow answers lose neither the new post nor what was typed meanwhile', async () => {
  const phone = await startMemberPhone();
  const releases = [phone.server.delayNext('createPost'), phone.server.delayNext('ownRecord')];
  const fetching = fetchOwnRecord(phone);
  const posting = post(phone, 'First');
  phone.choose({ text: 'First, and more' });
  releases[0]();
  await posting;
  releases[1]();
  expect((await fetching).today).toBeNull();
  expect([todaysPost(phone.state).text, postChoices(phone.state).text]).toEqual(['First', 'First, and more']);
});
