import { type ActivePhase, msLeft } from '../../domain/focus/timer';
import { useNow } from '../../hooks/useNow';

/** The milliseconds left in a phase, renewed each second while it runs. */
export function useTimeLeft(active: ActivePhase | null): number {
  const now = useNow(active?.countdown.status === 'running' ? active.countdown.endsAt : undefined);
  return active ? msLeft(active, now) : 0;
}
