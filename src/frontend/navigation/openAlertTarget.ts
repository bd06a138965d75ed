import type { AlertTarget } from '../services/types/alerts';
import type { Navigate } from './area';

export function openAlertTarget(navigation: Navigate, target: AlertTarget): void {
  if (target.kind === 'task') navigation.navigate('TaskCard', { id: target.id });
  else if (target.kind === 'focus') navigation.navigate('Focus');
}
