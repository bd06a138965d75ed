import { z } from 'zod';
import type { FocusSession, FocusSettings, FocusTimer } from '../../focus/timer';
import { dateOf, idOf, listed, monthly, single } from '../entity';
import { day, id, instant, schemaOf, time, wholeIn } from './fields';

// The settings form has narrower ranges, but the timer runs any stored length up to a day.
const minutes = wholeIn({ min: 1, max: 1440 });
const seconds = wholeIn({ min: 0, max: 86_400 });

const settings = schemaOf<FocusSettings>()(
  z.object({
    workMin: minutes,
    shortMin: minutes,
    longMin: minutes,
    cyclesBeforeLong: wholeIn({ min: 1, max: 99 }),
  }),
);

const began = z.object({ id, startedAt: instant, date: day, time });

const session = schemaOf<FocusSession>()(
  began.extend({
    taskId: id.nullable(),
    plannedSec: seconds.min(1),
    actualSec: seconds,
    completed: z.boolean(),
  }),
);

const phase = z.object({
  plannedSec: seconds.min(1),
  countdown: z.discriminatedUnion('status', [
    z.object({ status: z.literal('running'), endsAt: instant }),
    z.object({ status: z.literal('paused'), leftMs: z.number().min(0).max(86_400_000) }),
  ]),
});

const timer = schemaOf<FocusTimer>()(
  z.object({
    taskId: id.nullable(),
    cyclesDone: wholeIn({ min: 0, max: 99 }),
    active: z
      .discriminatedUnion('phase', [
        phase.extend({ phase: z.literal('work'), began }),
        phase.extend({ phase: z.enum(['shortBreak', 'longBreak']) }),
      ])
      .nullable(),
    workCompleted: z.boolean(),
  }),
);

export const FOCUS_ENTITIES = {
  focusSettings: single('FocusSettings', settings),
  focusTimer: single('FocusTimer', timer),
  focusSessions: monthly(listed('FocusSession', session, idOf), dateOf),
};
