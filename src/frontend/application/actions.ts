import type { Refusal } from '../domain/common/refusal';
import { backupHandlers } from './handlers/backup';
import { boardHandlers } from './handlers/board';
import { bodyHandlers } from './handlers/body';
import { checklistHandlers } from './handlers/checklist';
import { communityHandlers } from './handlers/community';
import { financeHandlers } from './handlers/finance';
import { focusHandlers } from './handlers/focus';
import { habitEditorHandlers } from './handlers/habitEditor';
import { habitHandlers } from './handlers/habits';
import { profileHandlers } from './handlers/profile';
import { taskCardHandlers } from './handlers/taskCard';
import type { State } from './state';

/** Each handler is `(state, payload, stamp) => state or refusal`. Its key and payload make an action. */
export const handlers = {
  // Every action catches up first, so this one has nothing left to do.
  'time/catchUp': (state: State): State => state,
  ...profileHandlers,
  ...taskCardHandlers,
  ...checklistHandlers,
  ...boardHandlers,
  ...habitHandlers,
  ...habitEditorHandlers,
  ...focusHandlers,
  ...financeHandlers,
  ...bodyHandlers,
  ...communityHandlers,
  ...backupHandlers,
};

type Handlers = typeof handlers;
type PayloadOf<Handler> = Handler extends (state: State, payload: infer Payload, stamp: never) => unknown
  ? Payload
  : never;

export type Action = { [Type in keyof Handlers]: { type: Type } & PayloadOf<Handlers[Type]> }[keyof Handlers];

export type ActionRefusal = Extract<ReturnType<Handlers[keyof Handlers]>, Refusal>;

/** Keystrokes are named `subject/typeField`, and are written in batches. */
export const isTyping = ({ type }: Action): boolean => type.includes('/type');
