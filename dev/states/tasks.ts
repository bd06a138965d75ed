import { type Day, addDays } from '../../src/frontend/domain/calendar/day';
import { clockTime } from '../../src/frontend/domain/calendar/wallClock';
import { groupByMonth } from '../../src/frontend/domain/common/byMonth';
import { dueOn } from '../../src/frontend/domain/tasks/deadline';
import {
  type ChecklistItem,
  PRIORITIES,
  type Task,
  type Tasks,
  blankTask,
} from '../../src/frontend/domain/tasks/task';
import { XP_FOR, type XpEvent } from '../../src/frontend/domain/xp/ledger';
import { type Chapter, type Story, withXpEvents } from './story';

const COUNTS = { sample: { all: 200, open: 20 }, heavy: { all: 10_000, open: 200 } };

const VERBS = ['Draft', 'Review', 'Finish', 'Update', 'Check', 'Sort out', 'Go through', 'Prepare'];
// prettier-ignore
const THINGS = [
  'the tax return', 'the client proposal', 'the training plan', 'the insurance forms', 'the holiday budget',
  'the talk outline', 'the meal plan', 'the lease renewal', 'the quarterly report', 'the reading list',
  'the invoices', 'the course notes', 'the garage shelves', 'the photo backup', 'the pension papers',
];
const STEPS = ['Gather the papers', 'Make a first pass', 'Ask for feedback', 'Send it off'];
const NOTES = [
  'Start with the part that is hardest to put right later.',
  'Last year’s version is in the blue folder.',
];

const checklistOf = (texts: readonly string[], ticked: number): ChecklistItem[] =>
  texts.map((text, index) => ({ id: `item-${index}`, text, done: index < ticked }));

const tableOf = (tasks: readonly Task[]): Tasks =>
  groupByMonth(
    tasks.map((task, position) => ({ ...task, position })),
    ({ createdOn }) => createdOn,
  );

const featuredTasks = (today: Day): Partial<Task>[] => [
  {
    title: 'Send the portfolio',
    notes: 'Lead with the two case studies. The brief is at example.com/brief',
    priority: 'high',
    column: 'doing',
    deadline: { day: today, time: '17:00', reminder: 'hourBefore' },
    checklist: checklistOf(
      ['Pick six projects', 'Write the case studies', 'Export the PDF', 'Proofread', 'Write the cover note'],
      3,
    ),
  },
  { title: 'Book the dentist', priority: 'high', deadline: dueOn(addDays(today, 1)) },
  { title: 'Renew the gym pass', deadline: dueOn(addDays(today, -1)) },
  {
    title: 'Plan next month’s budget',
    deadline: dueOn(addDays(today, 17)),
    checklist: checklistOf(STEPS, 1),
  },
  { title: 'Fix the bike light', priority: 'low' },
  { title: 'Call Dad', priority: 'low', notes: 'Ask about the weekend.' },
];

const someTask = (story: Story, createdOn: Day, isDone: boolean): Task => ({
  ...blankTask(story.id(), createdOn),
  title: `${story.pick(VERBS)} ${story.pick(THINGS)}`,
  notes: story.chance(0.3) ? story.pick(NOTES) : '',
  priority: story.pick(PRIORITIES),
  checklist: story.chance(0.3) ? checklistOf(STEPS, isDone ? STEPS.length : story.between(0, 3)) : [],
});

function openTask(story: Story): Task {
  const deadline = story.chance(0.5) ? dueOn(addDays(story.today, story.between(2, 40))) : null;
  const task = someTask(story, addDays(story.today, -story.between(1, 60)), false);
  return { ...task, deadline, column: story.chance(0.2) ? 'doing' : 'todo' };
}

function doneTask(story: Story, date: Day): Task {
  const task = someTask(story, date, true);
  const completedAt = story.instant(date, clockTime(story.between(17, 21), story.between(0, 59)));
  return { ...task, column: 'done', award: { xp: XP_FOR.task[task.priority], date, completedAt } };
}

export const livedTasks: Chapter = (records, story) => {
  const { all, open } = COUNTS[story.size];
  const featured = featuredTasks(story.today).map((task) => ({
    ...blankTask(story.id(), addDays(story.today, -4)),
    ...task,
  }));
  const others = Array.from({ length: open - featured.length }, () => openTask(story));
  const doneDays = Array.from({ length: all - open }, () => story.pick(story.pastDays))
    .sort()
    .reverse();
  const done = doneDays.map((day) => doneTask(story, day));
  const events = done.flatMap(({ id, award }): XpEvent[] =>
    award
      ? [{ sourceType: 'task', sourceId: id, xp: award.xp, date: award.date, createdAt: award.completedAt }]
      : [],
  );
  return withXpEvents({ ...records, tasks: tableOf([...featured, ...others, ...done]) }, events);
};

export const oneHighTask: Chapter = (records, { id, today }) => ({
  ...records,
  tasks: tableOf([{ ...blankTask(id(), today), title: 'Send the portfolio', priority: 'high' }]),
});
