import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from './useRuntime';

export function useScreenAwake(isNeeded: boolean): void {
  const { display } = useServices();
  const staysAwake = useIsFocused() && isNeeded;
  useEffect(() => (staysAwake ? display.keepAwake() : undefined), [display, staysAwake]);
}
