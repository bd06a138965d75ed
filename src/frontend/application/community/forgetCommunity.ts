import type { CommunityServices } from '../../services/types/community';
import type { Store } from '../store';

type Vault = Pick<CommunityServices, 'tokenVault'>;

/** A token that the secure store will not give up now is tried again at the next launch. */
export const dropToken = ({ tokenVault }: Vault): Promise<void> => tokenVault.clear().catch(() => undefined);

/** Removes the sign-in, the cached feed and the draft from this phone. It needs no connection. */
export async function forgetCommunity(store: Store, services: Vault): Promise<void> {
  store.send({ type: 'community/forget' });
  await dropToken(services);
}
