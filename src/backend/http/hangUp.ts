import type { Socket } from 'node:net';
import type { Api } from './api';

/**
 * Node closes only the connections that are between requests. It would wait for those that a proxy
 * or browser opened ahead of need, and for those kept alive after the last reply.
 */
export function hangUpWhenClosing(api: Api): void {
  const sockets = new Set<Socket>();
  api.server.on('connection', (socket) => sockets.add(socket.once('close', () => sockets.delete(socket))));

  api.addHook('preClose', async () => {
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  });
  api.addHook('onSend', async (_request, reply) => {
    if (!api.server.listening) reply.header('connection', 'close');
  });
}
