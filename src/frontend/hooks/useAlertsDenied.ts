import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

export const useAlertsDenied = (): boolean => useStore(useRuntime().alertPermission) === 'denied';
