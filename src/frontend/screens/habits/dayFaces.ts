import type { CellFace } from '../../components/calendar/GridCell';
import type { DayStatus } from '../../domain/habits/history';

export const DAY_FACES: Readonly<Record<DayStatus, Required<CellFace>>> = {
  done: { ground: 'accent', ink: 'onAccent', edge: 'accent' },
  missed: { ground: 'clear', ink: 'bad', edge: 'bad' },
  open: { ground: 'accentSoft', ink: 'onAccentSoft', edge: 'accent' },
  unscheduled: { ground: 'control', ink: 'muted', edge: 'control' },
  blank: { ground: 'clear', ink: 'muted', edge: 'track' },
};
