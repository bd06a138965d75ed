import { useIsFocused } from '@react-navigation/native';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { askServer } from '../../../application/community/askServer';
import { useRuntime } from '../../../hooks/useRuntime';
import type { CommunityApi } from '../../../services/types/community';
import { useOnline } from '../hooks/useOnline';
import { orThrow, useServerCache } from './client';

/** A query runs only while this holds, and so catches up on reconnecting and on coming into view. */
export function useMayFetch(): boolean {
  const isOnline = useOnline();
  return useIsFocused() && isOnline;
}

/** Data that is fetched afresh whenever its screen opens. */
export function useServerData<Value>(
  queryKey: string[],
  call: (api: CommunityApi) => Promise<Value>,
): UseQueryResult<Value> {
  const runtime = useRuntime();
  const queryFn = (): Promise<Value> => orThrow(askServer(runtime, call));
  return useQuery({ queryKey, queryFn, enabled: useMayFetch() }, useServerCache());
}
