import { once } from 'node:events';
import { type AddressInfo, type Server, type Socket, connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export async function listenOnLoopback(server: Server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Stands between a server and the test's database, and can be cut. */
export async function startRelay(databaseUrl: string) {
  const address = new URL(databaseUrl);
  const target = { host: address.hostname, port: Number(address.port || 5432) };
  const sockets = new Set<Socket>();
  let isCut = false;
  let fatalQuery: string | undefined;

  const relay = createServer((near) => {
    if (isCut) return near.destroy();
    const far = connect(target);
    near.on('data', (chunk) => fatalQuery && chunk.includes(fatalQuery) && near.destroy());
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.add(from);
      from.on('error', () => to.destroy()).on('close', () => to.destroy());
      from.pipe(to);
    }
  });
  address.host = await listenOnLoopback(relay);

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  return {
    url: address.href,
    cut,
    /** Drops each connection at the moment when it sends this text. */
    cutAt: (query: string) => void (fatalQuery = query),
    mend() {
      isCut = false;
      fatalQuery = undefined;
    },
    close() {
      cut();
      relay.close();
    },
  };
}

export const SMTP_PASSWORD = 'smtp-secret';

export async function startSmtpServer() {
  const received: { from: unknown; to: string[]; message: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === SMTP_PASSWORD ? done(null, { user: username }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('full') ? new Error('Mailbox full') : null),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      received.push({
        from: envelope.mailFrom && envelope.mailFrom.address,
        to,
        message: await text(stream),
      });
      done();
    },
  });
  const host = await listenOnLoopback(smtp.server);
  return { url: `smtp://hardwon:${SMTP_PASSWORD}@${host}`, received, close: () => smtp.close() };
}
