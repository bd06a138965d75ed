import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createCommunityClient } from '../../../src/frontend/services/http/communityClient';
import { TurnedDown } from '../../../src/frontend/services/types/community';
import { createMemoryVault } from '../../standIns/memoryCommunity';

async function clientOf(answer) {
  const server = createServer(answer).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return {
    server,
    api: createCommunityClient(`http://127.0.0.1:${server.address().port}`, createMemoryVault()),
  };
}

test('an answer that has begun and never ends is given up after 10 seconds', async () => {
  const { api, server } = await clientOf((_, reply) => reply.write('{"posts": ['));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const gaveUp = vi.fn();
  const call = api.feed().catch(gaveUp);
  await once(server, 'request');

  await vi.advanceTimersByTimeAsync(9999);
  expect(gaveUp).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  await call;
  expect(gaveUp).toHaveBeenCalledWith(expect.objectContaining({ code: 'ERR_CANCELED' }));
});

test.each([
  [200, undefined],
  [502, undefined],
  [401, 'signedOut'],
])('a web page with status %i is never taken for data', async (status, code) => {
  const { api } = await clientOf((_, reply) => reply.writeHead(status).end('<html>Hotel Wi-Fi</html>'));
  const error = await api.feed().catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Error);
  expect(error instanceof TurnedDown ? error.code : undefined).toBe(code);
});
