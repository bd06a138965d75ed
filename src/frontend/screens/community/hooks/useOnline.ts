import { useStore } from 'zustand';
import { useServices } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';

export const useOnline = (): boolean => useStore(useServices().online);

/** Posting, reacting and reporting need a connection and an account that is not suspended. */
export function useCanTakePart(): boolean {
  const isSuspended = useSelect(({ communityMember }) => communityMember?.suspended);
  return useOnline() && !isSuspended;
}
