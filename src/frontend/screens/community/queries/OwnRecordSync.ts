import { useQuery } from '@tanstack/react-query';
import { fetchOwnRecord } from '../../../application/community/account';
import { useRuntime } from '../../../hooks/useRuntime';
import { useToday } from '../../../hooks/useSelect';
import { KEYS, orThrow, useServerCache } from './client';
import { useMayFetch } from './useServerData';

/** Keeps the member, their Respect and today's post up to date in the store while its screen is in view. */
export function OwnRecordSync({ staleTime }: { staleTime?: number }): null {
  const runtime = useRuntime();
  useQuery(
    {
      queryKey: [...KEYS.ownRecord, useToday()],
      queryFn: () => orThrow(fetchOwnRecord(runtime)),
      staleTime,
      enabled: useMayFetch(),
    },
    useServerCache(),
  );
  return null;
}
