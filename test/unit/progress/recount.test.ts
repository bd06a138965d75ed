import fc from 'fast-check';
import { expect, test } from 'vitest';
import { catchUp } from '../../../src/frontend/application/reducer';
import { previewCompletion } from '../../../src/frontend/application/selectors/completionPreview';
import { levelOf, rewardsBetween } from '../../../src/frontend/application/selectors/rewards';
import { WEEKDAYS } from '../../../src/frontend/domain/calendar/day';
import { standingOn } from '../../../src/frontend/domain/habits/standing';
import { ACHIEVEMENTS } from '../../../src/frontend/domain/progress/catalogue';
import { respectOf } from '../../../src/frontend/domain/progress/respect';
import { COLUMNS, PRIORITIES } from '../../../src/frontend/domain/tasks/task';
import { ZONES, startPhone } from '../../support/phone';
import { move, unlockedCodes, work } from './earning';
import { Notebook, shift } from './notebook';

const CODES = ACHIEVEMENTS.map(({ code }) => code);

function payRewards({ phone, book }) {
  book.payWeeks(phone.state.challenges);
  book.payAchievements(CODES);
}

const onOneOf = (kind, play) => (life, step) => {
  const choices = life.book[kind];
  if (choices.length > 0) play(life, choices[step.pick % choices.length], step);
};

function tick(life, habit, day, done) {
  life.phone.tick(habit.id, day, done);
  life.book.tick(habit, day, done);
  payRewards(life);
}

/** Every completion is first previewed, and must then bring exactly what the preview said. */
function moveTask(life, task, column) {
  const { phone, book } = life;
  const [before, xpBefore] = [phone.state, book.xp];
  const preview = previewCompletion(before, task.id);
  move(phone, task.id, column);
  book.move(task, column);
  payRewards(life);
  if (column !== 'done') return;
  expect(preview).toEqual({ ...rewardsBetween(before, phone.state), xp: book.xp - xpBefore });
  life.previews.push(preview);
}

function addTask({ phone, book }, { priority }) {
  book.tasks.push({ id: phone.addTask('Task', { priority }), priority });
  return book.tasks.at(-1);
}

function passDays(life, { count }) {
  for (let day = 0; day < count; day += 1) life.book.passDay();
  life.phone.goTo(`${life.book.today} 04:00`);
  payRewards(life);
}

const PLAYS = {
  addTask,
  passDays,
  nextDay: (life) => passDays(life, { count: 1 }),
  restart: ({ phone }) => phone.restart(),
  addHabit: ({ phone, book }, { weekdays }) => book.addHabit(phone.addHabit('Habit', { weekdays }), weekdays),
  tickToday: onOneOf('habits', (life, habit, { yes }) => tick(life, habit, life.book.today, yes)),
  backFill: onOneOf('habits', (life, habit, { yes, count }) =>
    tick(life, habit, shift(life.book.today, -(count % 7)), yes),
  ),
  keepUp(life, { count }) {
    for (let day = 0; day < count; day += 1) {
      for (const habit of life.book.habits) tick(life, habit, life.book.today, true);
      passDays(life, { count: 1 });
    }
  },
  reschedule: onOneOf('habits', ({ phone, book }, habit, { weekdays }) => {
    phone.addHabit('Habit', { id: habit.id, weekdays });
    book.reschedule(habit, weekdays);
  }),
  pauseOrResume: onOneOf('habits', ({ phone, book }, habit) => {
    phone.act(habit.paused ? 'habit/resume' : 'habit/pause', { id: habit.id });
    book.setPaused(habit, !habit.paused);
  }),
  deleteHabit: onOneOf('habits', ({ phone, book }, habit) => {
    phone.act('habit/delete', { id: habit.id });
    book.habits = book.habits.filter((each) => each !== habit);
  }),
  moveTask: onOneOf('tasks', (life, task, { column }) => moveTask(life, task, column)),
  finishSeveral(life, step) {
    for (let task = 0; task < step.count; task += 1) moveTask(life, addTask(life, step), 'done');
  },
  reprioritise: onOneOf('tasks', ({ phone }, task, { priority }) => {
    previewCompletion(phone.state, task.id);
    phone.act('task/choose', { id: task.id, details: { priority } });
    task.priority = priority;
  }),
  discardTask: onOneOf('tasks', ({ phone, book }, task) => {
    phone.act('task/delete', { id: task.id });
    book.tasks = book.tasks.filter((each) => each !== task);
  }),
  focus({ phone, book }, { count }) {
    for (let session = 0; session < count && phone.state.time < '23:00'; session += 1) {
      work(phone);
      book.pay('focus', 'session', 5);
    }
  },
};

const steps = fc.array(
  fc.record({
    play: fc.constantFrom(...Object.keys(PLAYS)),
    pick: fc.nat(30),
    count: fc.integer({ min: 1, max: 15 }),
    yes: fc.boolean(),
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
    priority: fc.constantFrom(...PRIORITIES),
    column: fc.constantFrom(...COLUMNS),
  }),
  { maxLength: 70, size: 'max' },
);

function expectBooksToAgree({ phone, book }) {
  const { state } = phone;
  expect([phone.xp, levelOf(state)]).toEqual([book.xp, book.level]);
  expect(unlockedCodes(phone).sort()).toEqual(
    book
      .paidFor('achievement')
      .map(({ id }) => id)
      .sort(),
  );
  expect(state.habits.map((habit) => standingOn(habit, state.habitLogs, state.today))).toEqual(
    book.habits.map((habit) => book.standing(habit)),
  );
  // A copied profile makes the reward steps run in full, as they do at a launch.
  const again = { ...state, profile: { ...state.profile } };
  expect(catchUp(again, { now: phone.clock.now(), today: state.today, time: state.time, id: 'unused' })).toBe(
    again,
  );
}

test('whatever a person does, the figures equal a plain recount and each preview comes true', async () => {
  const previews = [];
  const paid = new Set();
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...ZONES), fc.nat(365), steps, async (zone, offset, played) => {
      const at = shift('2027-01-01', offset);
      const life = { phone: await startPhone({ zone, at }), book: new Notebook(at), previews };
      PLAYS.addHabit(life, { weekdays: WEEKDAYS });
      for (const step of played) {
        const respect = respectOf(life.phone.state);
        await PLAYS[step.play](life, step);
        payRewards(life);
        expectBooksToAgree(life);
        expect(respectOf(life.phone.state)).toBeGreaterThanOrEqual(respect);
      }
      for (const { kind, id } of life.book.paid) paid.add(kind === 'achievement' ? id : kind);
    }),
  );

  // The lives were long enough to reach every kind of reward.
  expect([...paid]).toEqual(
    expect.arrayContaining(['challenge', 'streak14', 'tasks25', 'sessions25', 'level5']),
  );
  for (const promise of ['levelReached', 'meetsGoal', 'challengeStep'])
    expect(
      previews.some((preview) => preview[promise]),
      promise,
    ).toBe(true);
  expect(previews.some(({ unlocked }) => unlocked.length > 0)).toBe(true);
}, 60_000);
