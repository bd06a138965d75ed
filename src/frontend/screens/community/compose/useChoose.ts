import { postChoices } from '../../../application/selectors/community';
import type { PostChoices } from '../../../domain/community/records';
import { useRuntime } from '../../../hooks/useRuntime';

/** Each change to the form is stored as the draft, so leaving or a failure loses nothing. */
export function useChoose(): (changes: Partial<PostChoices>) => void {
  const { store } = useRuntime();
  return (changes) =>
    store.send({ type: 'community/typeDraft', choices: { ...postChoices(store.getState()), ...changes } });
}
