import { type NetworkState, addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { type StoreApi, createStore } from 'zustand/vanilla';

/** A phone that cannot tell counts as online: a request then finds out. */
export function watchConnection(): StoreApi<boolean> {
  const online = createStore(() => true);
  const note = ({ isConnected }: NetworkState): void => online.setState(isConnected !== false);
  const check = (): Promise<void> =>
    getNetworkStateAsync()
      .then(note)
      .catch(() => note({}));

  addNetworkStateListener(note);
  // A suspended app hears of no changes.
  AppState.addEventListener('change', (status) => status === 'active' && check());
  void check();
  return online;
}
