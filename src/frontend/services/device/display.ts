import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Keyboard } from 'react-native';
import type { Display } from '../types/system';

let lockCount = 0;

export const deviceDisplay: Display = {
  keepAwake() {
    const tag = `hardwon-${(lockCount += 1)}`;
    // The system may refuse the lock, and then the screen just dims as usual.
    const activated = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void activated.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  },
  claimTouch() {
    // A native gesture already stops lists from scrolling. Only the keyboard can still hide the drop.
    Keyboard.dismiss();
    return () => undefined;
  },
};
