import { createContext, use } from 'react';
import type { Runtime } from '../application/runtime';
import type { Store } from '../application/store';
import type { Services } from '../services/types';

export type RuntimeWithServices = Runtime & { services: Services };

export const RuntimeContext = createContext<RuntimeWithServices | null>(null);

export function useRuntime(): RuntimeWithServices {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeContext above it.');
  return runtime;
}

export const useServices = (): Services => useRuntime().services;

export const useSend = (): Store['send'] => useRuntime().store.send;
