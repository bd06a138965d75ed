import { expect, test, vi } from 'vitest';
import { previewCompletion } from '../../../src/frontend/application/selectors/completionPreview';
import { createRewardFeed } from '../../../src/frontend/screens/progress/rewardFeed';
import { startPhone } from '../../support/phone';
import { finishTasks, move, work } from './earning';

function watch({ store, clock }) {
  const vibrate = vi.fn();
  const feed = createRewardFeed({ clock, vibrate }, store.earnedAtLaunch);
  store.onAction(feed.hear);
  /** Plays out whatever is waiting, and returns its titles. */
  function seen() {
    const titles = feed.showing.getState().cheers.map(({ title }) => title);
    titles.forEach(feed.endCheer);
    return titles;
  }
  return { seen, vibrate };
}

test('a level is celebrated the first time only, also across a restart', async () => {
  const phone = await startPhone();
  finishTasks(phone, 9);
  phone.goTo('2027-01-09');
  const first = watch(phone);
  const [id] = finishTasks(phone, 1, 'high');
  expect([first.seen(), first.vibrate.mock.calls]).toEqual([['You reached level 2'], [['success']]]);

  move(phone, id, 'todo');
  await phone.restart();
  const again = watch(phone);
  move(phone, id, 'done');
  expect([again.seen(), again.vibrate.mock.calls]).toEqual([[], [['tick']]]);
});

test('a challenge is cheered when it is reached, and its prize at the launch that pays it', async () => {
  const phone = await startPhone({ focusAreas: ['tasks'] });
  const { seen } = watch(phone);
  const cheered = [1, 2, 3, 4].map(() => finishTasks(phone, 1) && seen());
  expect(cheered).toEqual([[], [], ['Challenge reached'], []]);
  await phone.restart('2027-01-11');
  expect(watch(phone).seen()).toEqual(['You reached level 2', 'You won the week']);
  await phone.restart();
  expect(watch(phone).seen()).toEqual([]);
});

test('stopped work that reaches the challenge is cheered, though it pays nothing', async () => {
  const phone = await startPhone({ focusAreas: ['tasks'] });
  phone.goTo('2027-01-17');
  const { seen } = watch(phone);
  for (const minutes of [15, 10]) work(phone, minutes);
  expect([phone.xp, seen()]).toEqual([0, ['Challenge reached']]);
});

test('a session that ended while the app was closed is announced', async () => {
  const phone = await startPhone();
  phone.act('focus/start');
  await phone.restart('2027-01-08 18:00');
  expect(watch(phone).seen()).toEqual(['+5 XP']);
});

test('the preview names the level, the goal, the challenge step and the achievement', async () => {
  const phone = await startPhone();
  finishTasks(phone, 22);
  phone.goTo('2027-01-11');
  finishTasks(phone, 2);
  expect(previewCompletion(phone.state, 'gone')).toMatchObject({ xp: 0, unlocked: [] });
  const id = phone.addTask('Send the portfolio', { priority: 'high' });
  expect(previewCompletion(phone.state, id)).toMatchObject({
    xp: 90,
    levelReached: 3,
    meetsGoal: true,
    challengeStep: { type: 'tasksDone', count: 3, target: 25 },
    unlocked: [{ code: 'tasks25' }],
  });
  expect(phone.xp).toBe(240);
});

test('typing leaves the preview the same object, and a new priority does not', async () => {
  const phone = await startPhone();
  phone.act('task/begin');
  const { id } = phone.state.taskDraft;
  const untitled = previewCompletion(phone.state, id);
  phone.act('task/typeTitle', { id, text: 'Call', original: '' });
  phone.act('task/typeNotes', { id, text: 'After six' });
  phone.wait(60);
  expect(previewCompletion(phone.state, id)).toBe(untitled);
  phone.act('task/choose', { id, details: { priority: 'high' } });
  expect([untitled.xp, previewCompletion(phone.state, id).xp]).toEqual([20, 40]);
});
