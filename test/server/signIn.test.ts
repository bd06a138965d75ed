import { describe, expect, test } from 'vitest';
import { openDatabase } from '../../src/backend/database/connection';
import { sweepExpired } from '../../src/backend/database/sweep';
import { PASSWORD, communityPerTest, newcomer, refusal } from './support/community';

const community = communityPerTest();
const { guest, join, withToken, passMinutes, dump } = community;
const DAY = 24 * 60;

describe('registering', () => {
  test('gives a working token and the new record', async () => {
    const { body } = await guest(
      'POST /auth/register',
      newcomer({ email: ' Max@Example.COM ', nickname: ' Max ' }),
    );
    expect(body.user).toEqual({
      id: expect.any(String),
      email: 'max@example.com',
      nickname: 'Max',
      moderator: false,
      suspended: false,
      respect: 0,
    });
    expect((await withToken(body.token)('GET /account')).body).toEqual({ user: body.user, today: null });
  });

  test.each([
    ['max', 'Max'],
    ['max', '  max '],
    ['max', 'ｍａｘ'],
    ['max', 'm\u200bax'],
    ['iron will', 'Iron   Will'],
    ['Zoë', 'zoe\u0308'],
    ['Straße', 'STRASSE'],
    ['Straße', 'STRAẞE'],
    ['Олег', 'олег'],
  ])('after %j, the nickname %j is taken', async (first, second) => {
    await join({ nickname: first });
    const reply = await guest('POST /auth/register', newcomer({ nickname: second }));
    expect(reply).toMatchObject({ ...refusal('nicknameTaken', 'nickname'), status: 409 });
  });

  test('an address is taken in any letter case', async () => {
    await join({ email: 'max@example.com' });
    const reply = await guest('POST /auth/register', newcomer({ email: '\ufeffMAX@example.com ' }));
    expect(reply).toMatchObject(refusal('emailTaken', 'email'));
  });

  test.each([
    ['nickname', 'ab'],
    ['nickname', 'x'.repeat(21)],
    ['nickname', '\u200b\u200b\u3164'],
    ['nickname', 'two\nlines'],
    ['nickname', 'abc\u202edef'],
    ['nickname', 'nul\0here'],
    ['nickname', undefined],
    ['email', 'max'],
    ['email', 'max@example'],
    ['email', 'max@example.com, other@example.com'],
    ['email', 'max@example.com\r\nBcc: other'],
    ['email', `${'x'.repeat(250)}@example.com`],
    ['password', 'seven77'],
    ['password', 'x'.repeat(129)],
    ['password', 12345678],
  ])('a bad %s is named: %j', async (field, value) => {
    const reply = await guest('POST /auth/register', newcomer({ [field]: value }));
    expect(reply).toMatchObject({ ...refusal('invalid', field), status: 422 });
  });

  test('twenty emoji make a nickname', async () => {
    expect((await join({ nickname: '🔥'.repeat(20) })).nickname).toBe('🔥'.repeat(20));
  });

  test('nobody gives themselves a flag or Respect', async () => {
    const member = await join({ moderator: true, respect: 99 });
    await member.call('PATCH /account', { nickname: 'renamed', moderator: true, respect: 99 });
    expect((await member.record()).user).toMatchObject({ nickname: 'renamed', moderator: false, respect: 0 });
  });
});

describe('signing in', () => {
  test('needs only the address, however typed, and the password', async () => {
    const { id } = await join({ email: 'max@example.com', password: 'caf\u00e9 au lait' });
    const reply = await guest('POST /auth/login', {
      email: 'Max@Example.com ',
      password: 'cafe\u0301 au lait',
    });
    expect(reply).toMatchObject({ status: 200, body: { user: { id } } });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email } = await join();
    const wrong = await guest('POST /auth/login', { email, password: `${PASSWORD} ` });
    const unknown = await guest('POST /auth/login', { email: 'nobody@example.com', password: PASSWORD });
    expect(wrong).toMatchObject(refusal('wrongCredentials'));
    expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
  });

  test('the database holds neither the password nor the token', async () => {
    const { token } = await join();
    const rows = await dump();
    expect(rows.members[0].password_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${token}|${PASSWORD}`));
    expect(await withToken(rows.sessions[0].token_hash)('GET /account')).toMatchObject(refusal('signedOut'));
  });
});

describe('a sign-in', () => {
  test('ends on one device and stays on the other', async () => {
    const phone = await join();
    const { body: tablet } = await guest('POST /auth/login', { email: phone.email, password: PASSWORD });
    expect((await phone.call('POST /auth/logout')).status).toBe(204);
    expect(await phone.call('GET /account')).toMatchObject(refusal('signedOut'));
    expect((await withToken(tablet.token)('GET /account')).status).toBe(200);
  });

  test('expires after 90 days without use, and is then swept away', async () => {
    const [regular, absent] = await community.crowd(2);
    passMinutes(89 * DAY);
    await regular.record();
    passMinutes(DAY);
    expect(await absent.call('GET /account')).toMatchObject(refusal('signedOut'));

    const db = openDatabase(community.server.database.url);
    await sweepExpired({ db, now: community.now }).finally(() => db.$client.end());
    expect(await dump()).toMatchObject({ sessions: [{ member_id: regular.id }], attempt_counts: [] });
    expect((await regular.call('GET /posts')).status).toBe(200);
  });
});
