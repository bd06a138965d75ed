import { type Refusal, refuse } from '../common/refusal';
import { checkLength } from '../text/typedText';
import { TASK_LIMITS, type Task, withUnaccepted } from './task';

// A mark needs a space after it, so "-5 degrees" and "1.5 litres" stay whole.
const LIST_MARK = /^(?:(?:[-*+–—]|\(?\d{1,3}[.)])(?:\s+|$)|[•◦▪‣·・●○☐]\s*)?(?:\[([ xX]?)\]\s*)?/;

function readLine(line: string): { text: string; done: boolean } {
  const trimmed = line.trim();
  const [mark = '', box = ''] = LIST_MARK.exec(trimmed) ?? [];
  return { text: trimmed.slice(mark.length), done: box.toLowerCase() === 'x' };
}

/** A number in front of a lone line is part of it, as in "3. Januar". */
const readLoneLine = (line: string): ReturnType<typeof readLine> =>
  /^\s*\d/.test(line) ? { text: line.trim(), done: false } : readLine(line);

/** Why a line cannot join the checklist. */
export const checkLine = (
  itemCount: number,
  line: string,
): Refusal<'checklistFull' | 'tooLong'> | undefined =>
  itemCount >= TASK_LIMITS.items
    ? refuse('checklistFull', 'line', { max: TASK_LIMITS.items })
    : checkLength(line, TASK_LIMITS.itemText, 'line');

export const splitLines = (text: string): string[] => text.split(/\r\n|[\r\n\u2028\u2029]/);

/** Turns the add line into one item a line. Lines that do not fit stay in it. */
export function acceptAddLine(task: Task, idPrefix: string): Task {
  const typed = task.unaccepted?.line;
  if (typed === undefined) return task;
  const checklist = [...task.checklist];
  const left: string[] = [];
  const lines = splitLines(typed).filter((line) => line.trim() !== '');
  for (const line of lines) {
    const item = lines.length > 1 ? readLine(line) : readLoneLine(line);
    if (item.text === '') continue;
    if (checkLine(checklist.length, item.text)) left.push(line);
    else checklist.push({ id: `${idPrefix}-${checklist.length}`, ...item });
  }
  return withUnaccepted({ ...task, checklist }, 'line', left.join('\n'));
}

export const tickedCount = ({ checklist }: Pick<Task, 'checklist'>): number =>
  checklist.filter(({ done }) => done).length;
