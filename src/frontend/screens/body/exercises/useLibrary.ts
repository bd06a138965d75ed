import { loadOnDemand } from '../../../components/common/loadOnDemand';
import type { Exercise } from '../../../domain/body/records';
import { findById } from '../../../domain/common/lists';
import { useSelect } from '../../../hooks/useSelect';

const { useModule: useBundled } = loadOnDemand(() => import('../../../domain/body/library'));

/** The person's own exercises, then the bundled ones. Undefined until those have loaded. */
export function useLibrary(): readonly Exercise[] | undefined {
  const bundled = useBundled();
  const custom = useSelect(({ customExercises }) => customExercises);
  return bundled && [...custom, ...bundled.BUNDLED_EXERCISES];
}

export const useCustomExercise = (id: string | undefined): Exercise | undefined =>
  useSelect(({ customExercises }) => findById(customExercises, id));
