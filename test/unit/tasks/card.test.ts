import { describe, expect, test } from 'vitest';
import { taskById } from '../../../src/frontend/application/selectors/tasks';
import { countRows } from '../../../src/frontend/domain/common/byMonth';
import { webLinksIn } from '../../../src/frontend/domain/text/webLinks';
import { startPhone } from '../../support/phone';

async function openCard(title = undefined, origin = {}) {
  const phone = await startPhone();
  if (title === undefined) phone.act('task/begin', origin);
  const id = title === undefined ? phone.state.taskDraft.id : phone.addTask(title);
  const task = () => taskById(phone.state, id);
  return {
    phone,
    id,
    task,
    act: (type, payload = {}) => phone.act(type, { id, ...payload }),
    itemTexts: () => task().checklist.map(({ text }) => text),
  };
}

describe('a new card', () => {
  test.each([
    [{}, { column: 'todo', priority: 'medium', deadline: null }],
    [
      { column: 'doing', priority: 'high' },
      { column: 'doing', priority: 'high' },
    ],
    [{ column: 'done' }, { column: 'todo', award: null }],
    [{ dueToday: true }, { deadline: { day: '2027-01-08', time: null } }],
  ])('made from %j starts as %j', async (origin, expected) => {
    expect((await openCard(undefined, origin)).task()).toMatchObject(expected);
  });

  test('is dropped when nothing but spaces was typed', async () => {
    const { phone, act } = await openCard();
    act('task/typeTitle', { text: '   ', original: '' });
    act('task/leave');
    expect([phone.state.taskDraft, countRows(phone.state.tasks)]).toEqual([null, 0]);
  });

  test('with notes but no title is a draft that the next plus reopens, even after a restart', async () => {
    const { phone, id, act } = await openCard();
    act('task/typeNotes', { text: 'Ask about the boiler' });
    expect(phone.attempt('task/move', { id, column: 'done' }).refused).toBe('titleFirst');
    act('task/leave');
    await phone.restart();
    phone.act('task/begin');
    expect(phone.state.taskDraft).toMatchObject({ id, notes: 'Ask about the boiler' });
    expect(countRows(phone.state.tasks)).toBe(0);
  });

  test('leaves the board again when its first title is erased', async () => {
    const { phone, act } = await openCard();
    act('task/typeTitle', { text: 'B', original: '' });
    expect(countRows(phone.state.tasks)).toBe(1);
    act('task/typeTitle', { text: '', original: '' });
    expect(countRows(phone.state.tasks)).toBe(0);
  });
});

describe('the title and notes', () => {
  test('120 emoji are a title, and 121 wait unaccepted without being cut', async () => {
    const { phone, act, task } = await openCard('Old');
    act('task/typeTitle', { text: ` ${'🔥'.repeat(120)} `, original: 'Old' });
    act('task/typeTitle', { text: '🔥'.repeat(121), original: 'Old' });
    await phone.restart();
    expect(task()).toMatchObject({ title: '🔥'.repeat(120), unaccepted: { title: '🔥'.repeat(121) } });
  });

  test('a title erased letter by letter goes back to what it was', async () => {
    const { act, task } = await openCard('Old');
    for (const text of ['Ol', 'O', '']) act('task/typeTitle', { text, original: 'Old' });
    expect(task().title).toBe('Old');
  });

  test('notes past 10,000 characters are kept whole until they are shortened', async () => {
    const { act, task } = await openCard('Essay');
    act('task/typeNotes', { text: 'x'.repeat(10_001) });
    expect([task().notes, task().unaccepted.notes.length]).toEqual(['', 10_001]);
    act('task/typeNotes', { text: 'x'.repeat(10_000) });
    expect([task().notes.length, task().unaccepted]).toEqual([10_000, undefined]);
  });

  test('only web addresses become links, each once', () => {
    const text =
      'See example.com/brief, (HTTPS://www.example.org/) and example.com/brief. Not javascript:alert(1), file:///etc/hosts, me@example.com or v1.2.';
    expect(webLinksIn(text)).toEqual([
      { address: 'https://example.com/brief', shown: 'example.com/brief' },
      { address: 'https://www.example.org/', shown: 'example.org' },
    ]);
  });
});

describe('the checklist', () => {
  test('a line that was never entered survives a kill, and is an item once the card is left', async () => {
    const { phone, act, itemTexts, task } = await openCard('Shop');
    act('checklist/typeLine', { text: 'milk' });
    await phone.restart();
    act('task/leave');
    expect([itemTexts(), task().unaccepted]).toEqual([['milk'], undefined]);
  });

  test('a pasted list loses its marks but not its numbers', async () => {
    const { act, itemTexts, task } = await openCard('Shop');
    act('checklist/enterLine', {
      text: '\ufeff- eggs\r\n\r\n  * ham\n•tea\n・味噌\n1. rice\n12) salt\n- [x] oil\n1.5 litres of milk\n-5 degrees\n2 lemons\n-',
    });
    expect(itemTexts()).toEqual([
      'eggs',
      'ham',
      'tea',
      '味噌',
      'rice',
      'salt',
      'oil',
      '1.5 litres of milk',
      '-5 degrees',
      '2 lemons',
    ]);
    expect(task().checklist.filter(({ done }) => done)).toMatchObject([{ text: 'oil' }]);
  });

  test('a typed line keeps the number that it starts with', async () => {
    const { act, itemTexts } = await openCard('Trip');
    for (const text of ['3. Januar buchen', '2) or 3) people\n']) act('checklist/enterLine', { text });
    expect(itemTexts()).toEqual(['3. Januar buchen', '2) or 3) people']);
  });

  test('lines past the 200th stay in the add line', async () => {
    const { act, itemTexts, task } = await openCard('Long');
    act('checklist/enterLine', {
      text: Array.from({ length: 202 }, (_, index) => `Step ${index + 1}`).join('\n'),
    });
    expect([itemTexts().length, task().unaccepted.line]).toEqual([200, 'Step 201\nStep 202']);
  });

  test('equal items are ticked apart, pay nothing, and stay as they are on completion', async () => {
    const { phone, act, task } = await openCard('Calls');
    act('checklist/enterLine', { text: 'Call\nCall' });
    act('checklist/tick', { itemId: task().checklist[1].id, done: true });
    expect(phone.xp).toBe(0);
    act('task/move', { column: 'done' });
    expect(task().checklist.map(({ done }) => done)).toEqual([false, true]);
  });
});

test('a duplicate is in To do, unticked and unpaid', async () => {
  const { phone, act } = await openCard('Report');
  act('checklist/enterLine', { text: '[x] Draft' });
  act('task/move', { column: 'done' });
  const copyId = act('task/duplicate');
  expect(taskById(phone.state, copyId)).toMatchObject({
    title: 'Report',
    column: 'todo',
    award: null,
    checklist: [{ text: 'Draft', done: false }],
  });
  expect(phone.xp).toBe(20);
});
