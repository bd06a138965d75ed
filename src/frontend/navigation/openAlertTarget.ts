import type { AlertTarget } from '../services/types/alerts';
import type { Navigate } from './area';

// A screen that is already open is returned to, not opened twice.
const REUSE = { pop: true };

export function openAlertTarget(navigation: Navigate, target: AlertTarget): void {
  if (target.kind === 'focus') navigation.navigate('Focus', undefined, REUSE);
  else if (target.kind === 'task') navigation.navigate('TaskCard', { id: target.id }, REUSE);
  else navigation.navigate('HabitDetail', { id: target.id }, REUSE);
}
