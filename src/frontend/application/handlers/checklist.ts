import { insertAt, moveWithin, removeById } from '../../domain/common/lists';
import type { Refusal } from '../../domain/common/refusal';
import { acceptAddLine, checkLine } from '../../domain/tasks/checklist';
import { type ChecklistItem, TASK_LIMITS, type Task, withUnaccepted } from '../../domain/tasks/task';
import { checkLength } from '../../domain/text/typedText';
import { taskById } from '../selectors/tasks';
import type { Stamp, State } from '../state';
import { type TaskChange, changeTask } from './changeTask';

interface ItemRef {
  id: string;
  itemId: string;
}

const withItem = (task: Task, itemId: string, change: Partial<ChecklistItem>): Task => ({
  ...task,
  checklist: task.checklist.map((item) => (item.id === itemId ? { ...item, ...change } : item)),
});

const typeLine = (state: State, { id, text }: { id: string; text: string }): TaskChange =>
  changeTask(state, id, (task) => withUnaccepted(task, 'line', text));

const enterLine = (state: State, { id, text }: { id: string; text: string }, stamp: Stamp): TaskChange =>
  changeTask(state, id, (task) => acceptAddLine(withUnaccepted(task, 'line', text), stamp.id));

/** Like the title, an emptied item keeps the text it had when editing began. */
const typeItem = (
  state: State,
  { id, itemId, text, original }: ItemRef & { text: string; original: string },
): TaskChange =>
  changeTask(state, id, (task) =>
    checkLength(text, TASK_LIMITS.itemText, 'item')
      ? withUnaccepted(task, itemId, text)
      : withUnaccepted(withItem(task, itemId, { text: text.trim() || original }), itemId, ''),
  );

const tickItem = (state: State, { id, itemId, done }: ItemRef & { done: boolean }): TaskChange =>
  changeTask(state, id, (task) => withItem(task, itemId, { done }));

const moveItem = (state: State, { id, from, to }: { id: string; from: number; to: number }): TaskChange =>
  changeTask(state, id, (task) => ({ ...task, checklist: moveWithin(task.checklist, from, to) }));

const removeItem = (state: State, { id, itemId }: ItemRef): TaskChange =>
  changeTask(state, id, (task) =>
    withUnaccepted({ ...task, checklist: removeById(task.checklist, itemId) }, itemId, ''),
  );

const restoreItem = (
  state: State,
  { id, item, index }: { id: string; item: ChecklistItem; index: number },
): TaskChange | Refusal<'checklistFull' | 'tooLong'> =>
  checkLine(taskById(state, id)?.checklist.length ?? 0, item.text) ??
  changeTask(state, id, (task) => {
    const others = removeById(task.checklist, item.id);
    return { ...task, checklist: insertAt(others, index, item) };
  });

export const checklistHandlers = {
  'checklist/typeLine': typeLine,
  'checklist/enterLine': enterLine,
  'checklist/typeItem': typeItem,
  'checklist/tick': tickItem,
  'checklist/move': moveItem,
  'checklist/remove': removeItem,
  'checklist/restore': restoreItem,
};
