import { connect } from 'node:net';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { isOnThisComputer, plantSamples } from '../../dev/server/samples';
import { SAMPLE_POSTS, TEST_LOGINS } from '../../dev/testLogins';
import { withConnection } from '../../src/backend/database/connection';
import { createDatabase } from '../support/database';
import { codeIn, startServer } from '../support/server';
import { callerOf } from './support/callerOf';
import { PASSWORD, PATIENTLY, joinAt, newcomer, refusal, untilBlocked } from './support/community';
import { launch } from './support/commands';
import { SMTP_PASSWORD, startRelay, startSmtpServer } from './support/loopback';

describe('npm run server', () => {
  let database, smtp;
  beforeEach(async () => {
    database = await createDatabase();
    smtp = await startSmtpServer();
    onTestFinished(database.drop);
    onTestFinished(smtp.close);
  });

  const launchServer = (env = {}) =>
    launch('src/backend/main.ts', {
      DATABASE_URL: database.url,
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Hardwon <hello@example.com>',
      ...env,
    });
  const addressOf = async (server) => (await server.printed(/http:\/\/127\.0\.0\.1:\d+/))[0];

  test('sends reset mail over SMTP, and logs faults but no secret', async () => {
    const server = launchServer();
    const url = await addressOf(server);
    const guest = callerOf(url);
    const [{ email, token, call }, unreachable] = [
      await joinAt(url),
      await joinAt(url, { email: 'full@example.com' }),
    ];
    await call('GET /posts');

    await guest('POST /auth/reset/request', { email });
    await expect
      .poll(() => smtp.received, PATIENTLY)
      .toMatchObject([{ from: 'hello@example.com', to: [email] }]);
    const code = codeIn(smtp.received[0].message);
    const reset = await guest('POST /auth/reset/confirm', { email, code, password: PASSWORD });
    expect(reset.status).toBe(200);

    expect((await guest('POST /auth/reset/request', { email: unreachable.email })).status).toBe(204);
    await server.printed(/reset mail failed/);
    await guest('POST /auth/login', `{"password":"${PASSWORD}"`);
    await guest('GET /auth/google/return?code=from-google');
    await guest('GET /nowhere?code=from-google');
    await database.query('alter table members add constraint broken check (false) not valid');
    expect(await guest('POST /auth/register', newcomer())).toMatchObject(refusal('serverFault'));

    const { output } = await server.stop();
    expect(output).toMatch(/"path":"\/nowhere".*"status":404/);
    expect(output).toMatch(/violates check constraint.*request failed/);
    for (const secret of [
      PASSWORD,
      SMTP_PASSWORD,
      token,
      reset.body.token,
      code,
      email,
      'from-google',
      '$argon2',
    ]) {
      expect(output).not.toContain(secret);
    }
  });

  test('told to stop, finishes the request in hand and waits for no silent connection', async () => {
    const server = launchServer();
    const url = await addressOf(server);
    connect(Number(new URL(url).port), '127.0.0.1');
    const { call } = await joinAt(url);
    await withConnection(database.url, async (holder) => {
      await holder.query('begin; lock table posts');
      const held = call('GET /posts');
      await untilBlocked(database);
      void server.stop();
      await server.printed(/stopping/);
      await holder.query('commit');
      expect((await held).status).toBe(200);
    });
    expect((await server.ended).code).toBe(0);
  });

  test('names every setting at fault, without its value', async () => {
    const faulty = {
      DATABASE_URL: '',
      PORT: 'eighty',
      SMTP_URL: 'imap://me:hunter2@host',
      TRUSTED_PROXIES: 'true',
    };
    const { code, output } = await launchServer(faulty).ended;
    expect(code).toBe(1);
    for (const name of Object.keys(faulty)) expect(output).toContain(`${name}: must`);
    expect(output).not.toContain('hunter2');
  });

  test('says in one line that the database is out of reach', async () => {
    const relay = await startRelay(database.url);
    onTestFinished(relay.close);
    relay.cut();
    expect(await launchServer({ DATABASE_URL: relay.url }).ended).toEqual({
      code: 1,
      output: expect.stringMatching(/^Cannot use PostgreSQL at 127\.0\.0\.1:\d+ .*\n$/),
    });
  });
});

test('npm run moderator grants, revokes and reinstates at once', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  const { email, record } = await joinAt(server.url, { nickname: 'Max' });
  const run = (...args) =>
    launch('src/backend/setModerator.ts', { DATABASE_URL: server.database.url }, ...args).ended;

  await server.database.query('update members set suspended = true');
  expect(
    await Promise.all([
      run('grant', email.toUpperCase()),
      run('reinstate', 'max'),
      run('grant', 'nobody'),
      run('Max'),
    ]),
  ).toEqual([
    { code: 0, output: 'Max is a moderator now.\n' },
    { code: 0, output: 'Max is not suspended now.\n' },
    { code: 1, output: 'No member is known as nobody.\n' },
    { code: 1, output: expect.stringMatching(/^Usage/) },
  ]);
  expect((await record()).user).toMatchObject({ moderator: true, suspended: false });
  await run('revoke', 'MAX');
  expect((await record()).user.moderator).toBe(false);
});

describe('the dev server', () => {
  test('offers the test logins and sample posts once, and prints mail', async () => {
    const database = await createDatabase();
    onTestFinished(database.drop);
    const server = launch('dev/server.ts', { DATABASE_URL: database.url });
    const url = `http://127.0.0.1:${(await server.printed(/port (\d+)/))[1]}`;
    expect(await plantSamples(database.url)).toBe(true);

    const moderator = TEST_LOGINS.find((known) => known.moderator);
    const call = callerOf(url, (await callerOf(url)('POST /auth/login', moderator)).body.token);
    const [spam, ...honest] = SAMPLE_POSTS.map(({ author, text }) => ({ nickname: author, text }));
    expect((await call('GET /posts')).body.posts).toMatchObject(honest.toReversed());
    expect((await call('GET /moderation/queue')).body.posts).toMatchObject([{ ...spam, reportCount: 3 }]);

    await call('POST /auth/reset/request', moderator);
    const [code] = await server.printed(/^\d{8}$/m);
    expect((await call('POST /auth/reset/confirm', { ...moderator, code })).status).toBe(200);
  });

  test('puts no test login among real members', async () => {
    const server = await startServer();
    onTestFinished(server.close);
    await joinAt(server.url);
    expect(await plantSamples(server.database.url)).toBe(false);
    expect(await server.database.query('select from members')).toHaveLength(1);
  });

  test.each([
    ['postgres://me@localhost/app', true],
    ['postgres://me@127.0.0.1:5433/app', true],
    ['postgres://me@[::1]/app', true],
    ['postgres:///app?host=/var/run/postgresql', true],
    ['postgres://me@db.example.com/app', false],
    ['postgres://localhost@localhost.example.com/app', false],
    ['postgres://me@localhost/app?host=db.example.com', false],
  ])('takes %s for local: %s', (address, isLocal) => {
    expect(isOnThisComputer(address)).toBe(isLocal);
  });
});
