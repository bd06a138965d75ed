import { type DataHolder, runningData } from '../../../application/backup/dataHolder';
import { useRuntime } from '../../../hooks/useRuntime';

export function useRunningData(): DataHolder {
  const { store, services } = useRuntime();
  return runningData(store, services);
}
