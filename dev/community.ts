import type { Provider } from '../src/contract/kinds';
import { memoLatest } from '../src/frontend/domain/common/memo';
import { createCommunityClient } from '../src/frontend/services/http/communityClient';
import type { CommunityApi, TokenVault } from '../src/frontend/services/types/community';

/** The server that `npm run dev` started, if it did, on the computer that serves the app. */
export function devServerOn(hostname: string): string | undefined {
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  return port ? `http://${hostname}:${port}` : undefined;
}

/** The real client, or without a server the stand-in. Like the client's axios, that loads with the first call. */
export function createDevCommunity(
  serverUrl: string | undefined,
  vault: TokenVault,
  providers?: Provider[],
): CommunityApi {
  const client = createCommunityClient(serverUrl, vault);
  if (serverUrl) return client;
  const standIn = memoLatest(async () => (await import('./standInCommunity')).openStandIn(vault, providers));
  const methods = (Object.keys(client) as (keyof CommunityApi)[]).map((name) => [
    name,
    async (...args: unknown[]) => Reflect.apply((await standIn())[name], undefined, args),
  ]);
  return Object.fromEntries(methods);
}
