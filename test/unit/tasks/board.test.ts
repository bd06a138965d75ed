import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { todaysXp } from '../../../src/frontend/application/selectors/rewards';
import { taskById } from '../../../src/frontend/application/selectors/tasks';
import { allRows } from '../../../src/frontend/domain/common/byMonth';
import { NO_FILTER, columnPage } from '../../../src/frontend/domain/tasks/columns';
import { COLUMNS } from '../../../src/frontend/domain/tasks/task';
import { xpOn } from '../../../src/frontend/domain/xp/ledger';
import { ZONES, startPhone } from '../../support/phone';

const titlesIn = (phone, column, filter = {}, limit = undefined) =>
  columnPage(phone.state.tasks, column, { ...NO_FILTER, ...filter }, limit).cards.map(({ title }) => title);

describe('XP', () => {
  test('reopening takes back what was paid, whatever the priority is now', async () => {
    const phone = await startPhone();
    const id = phone.addTask('Report', { priority: 'high' });
    phone.act('task/move', { id, column: 'done' });
    phone.act('task/choose', { id, details: { priority: 'low' } });
    phone.act('task/move', { id, column: 'todo' });
    phone.act('task/move', { id, column: 'done' });
    expect(allRows(phone.state.xpEvents).map(({ xp }) => xp)).toEqual([40, -40, 10]);
  });

  test.each(ZONES)('in %s, a take-back is dated on the day that was paid', async (zone) => {
    const phone = await startPhone({ zone, at: '2027-01-04 23:30' });
    const id = phone.addTask('Report');
    phone.act('task/move', { id, column: 'done' });
    expect(xpOn(phone.state.xpEvents, '2027-01-04')).toBe(20);
    phone.goTo('2027-01-07 00:30');
    phone.act('task/move', { id, column: 'doing' });
    expect([todaysXp(phone.state), xpOn(phone.state.xpEvents, '2027-01-04'), phone.xp]).toEqual([0, 0, 0]);
  });

  test('reordering in Done, or completing twice, pays nothing', async () => {
    const phone = await startPhone();
    const [a, b] = ['A', 'B'].map((title) => phone.addTask(title));
    for (const id of [a, b, b]) phone.act('task/move', { id, column: 'done' });
    phone.act('task/move', { id: b, column: 'done', afterId: a });
    expect([titlesIn(phone, 'done'), phone.xp]).toEqual([['A', 'B'], 40]);
  });

  test('deleting keeps the XP, and Undo pays nothing', async () => {
    const phone = await startPhone();
    const id = phone.addTask('Report', { priority: 'high' });
    phone.act('task/move', { id, column: 'done' });
    const task = taskById(phone.state, id);
    phone.act('task/delete', { id });
    expect([titlesIn(phone, 'done'), phone.xp]).toEqual([[], 40]);
    phone.act('task/restore', { task });
    expect([titlesIn(phone, 'done'), phone.xp]).toEqual([['Report'], 40]);
  });
});

test('a timer runs on through completion, and unlinked after deletion', async () => {
  const phone = await startPhone();
  const id = phone.addTask('Report');
  phone.act('focus/link', { taskId: id });
  phone.act('focus/start');
  expect(titlesIn(phone, 'doing')).toEqual(['Report']);
  phone.act('task/move', { id, column: 'done' });
  expect(phone.state.focusTimer).toMatchObject({ taskId: id, active: { phase: 'work' } });
  phone.act('task/delete', { id });
  phone.wait(25 * 60);
  expect(allRows(phone.state.focusSessions)).toMatchObject([
    { taskId: null, actualSec: 1500, completed: true },
  ]);
});

describe('order', () => {
  test('200 drops into one gap keep their exact order after a restart', async () => {
    const phone = await startPhone();
    phone.addTask('Bottom');
    const top = phone.addTask('Top');
    const dropped = Array.from({ length: 200 }, (_, index) => `Drop ${index}`);
    for (const title of dropped)
      phone.act('task/move', { id: phone.addTask(title), column: 'todo', afterId: top });
    await phone.restart();
    expect(titlesIn(phone, 'todo')).toEqual(['Top', ...dropped.reverse(), 'Bottom']);
  });

  test('a drop on a filtered board goes ahead of the hidden cards in that gap', async () => {
    const phone = await startPhone();
    const [d, , , a] = ['D', 'C', 'b', 'A'].map((title) =>
      phone.addTask(title, { priority: title === 'b' ? 'low' : 'high' }),
    );
    phone.act('task/move', { id: d, column: 'todo', afterId: a });
    expect(titlesIn(phone, 'todo')).toEqual(['A', 'D', 'b', 'C']);
    expect(titlesIn(phone, 'todo', { priority: 'high' })).toEqual(['A', 'D', 'C']);
  });

  test('any moves of cards from several months give the order of plain lists, page by page', () => {
    const move = fc.record({ card: fc.nat(11), column: fc.constantFrom(...COLUMNS), slot: fc.nat(12) });
    return fc.assert(
      fc.asyncProperty(
        fc.array(move, { minLength: 20, maxLength: 60 }),
        fc.integer({ min: 1, max: 6 }),
        async (moves, limit) => {
          const phone = await startPhone();
          const lists = { todo: [], doing: [], done: [] };
          const ids = Array.from({ length: 12 }, (_, index) => {
            phone.goTo(`2027-0${1 + Math.floor(index / 3)}-10`);
            lists.todo.unshift(index);
            return phone.addTask(String(index));
          });
          for (const { card, column, slot } of moves) {
            for (const each of COLUMNS) lists[each] = lists[each].filter((index) => index !== card);
            const at = slot % (lists[column].length + 1);
            phone.act('task/move', { id: ids[card], column, afterId: ids[lists[column][at - 1]] ?? null });
            lists[column].splice(at, 0, card);
          }
          for (const column of COLUMNS) {
            expect(titlesIn(phone, column)).toEqual(lists[column].map(String));
            expect(titlesIn(phone, column, {}, limit)).toEqual(lists[column].slice(0, limit).map(String));
          }
        },
      ),
    );
  });
});

test('search reads titles, notes and items, ignoring case, accents and word order', async () => {
  const phone = await startPhone();
  phone.addTask('Book the Café');
  phone.act('task/typeNotes', { id: phone.addTask('Trip'), text: 'Pack the passport' });
  phone.act('checklist/enterLine', { id: phone.addTask('Shop'), text: 'Milk' });
  const found = (query) => titlesIn(phone, 'todo', { query });
  expect([' cafe  BOOK', 'passport', 'milk', '.*'].map(found)).toEqual([
    ['Book the Café'],
    ['Trip'],
    ['Shop'],
    [],
  ]);
});
