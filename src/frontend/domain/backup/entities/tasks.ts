import { z } from 'zod';
import { COLUMNS, PRIORITIES, REMINDER_LEADS, TASK_LIMITS, type Task } from '../../tasks/task';
import { idOf, listed, monthly, single } from '../entity';
import { day, hasUniqueIds, id, instant, schemaOf, textUpTo, time, wholeFrom } from './fields';

// Further out, a double has no midpoints left between neighbours.
const FURTHEST_POSITION = 1e9;

const checklistItem = z.object({ id, text: textUpTo(TASK_LIMITS.itemText), done: z.boolean() });

const card = schemaOf<Task>()(
  z.object({
    id,
    title: textUpTo(TASK_LIMITS.title),
    notes: textUpTo(TASK_LIMITS.notes),
    priority: z.enum(PRIORITIES),
    deadline: z
      .object({ day, time: time.nullable(), reminder: z.enum(REMINDER_LEADS).nullable() })
      .nullable(),
    column: z.enum(COLUMNS),
    position: z.number().min(-FURTHEST_POSITION).max(FURTHEST_POSITION),
    checklist: z.array(checklistItem).max(TASK_LIMITS.items).refine(hasUniqueIds),
    award: z.object({ xp: wholeFrom(1), date: day, completedAt: instant }).nullable(),
    createdOn: day,
    // Being too long is what keeps this text unaccepted, so it has no limit.
    unaccepted: z.record(id, z.string()).optional(),
  }),
).refine(({ column, award }) => (column === 'done') === (award !== null), { path: ['award'] });

const task = card.refine(({ title }) => title !== '', { path: ['title'] });
const draft = card.refine(({ title, award }) => title === '' && award === null, { path: ['title'] });

export const TASK_ENTITIES = {
  tasks: monthly(listed('Task', task, idOf), ({ createdOn }) => createdOn),
  taskDraft: single('TaskDraft', draft.nullable()),
};
