import { expect, test } from 'vitest';
import {
  changeNickname,
  closeAccount,
  fetchOwnRecord,
  signOut,
} from '../../../src/frontend/application/community/account';
import { forgetCommunity } from '../../../src/frontend/application/community/forgetCommunity';
import {
  askProvider,
  join,
  joinByPlatform,
  signIn,
  signInByPlatform,
  startPlatformSignIn,
} from '../../../src/frontend/application/community/signIn';
import { NO_COMMUNITY_RECORDS } from '../../../src/frontend/domain/community/records';
import { respectOf } from '../../../src/frontend/domain/progress/respect';
import { startMemberPhone } from './memberPhone';

const NEWCOMER = {
  email: 'new@example.com',
  password: 'long enough',
  nickname: 'newcomer',
  acceptsRules: true,
};

async function beCheered(phone, kinds) {
  const { id } = await phone.elsewhere.post('Done');
  for (const kind of kinds) await phone.friend.setReaction(id, kind, true);
}

test.each([
  [{ email: 'new@example' }, { refused: 'emailUnfit', field: 'email' }],
  [{ password: 'short' }, { refused: 'passwordUnfit', field: 'password' }],
  [{ nickname: ' ab ' }, { refused: 'nicknameUnfit', field: 'nickname' }],
  [{ acceptsRules: false }, { refused: 'rulesNotAccepted', field: 'acceptsRules' }],
  [{ nickname: 'Max' }, { field: 'nickname', values: { message: 'That nickname is taken.' } }],
])('joining with %o is refused at its field', async (change, refusal) => {
  const phone = await startMemberPhone({ signedIn: false });
  expect(await join(phone, { ...NEWCOMER, ...change })).toMatchObject(refusal);
  expect(phone.server.tables.members).toHaveLength(2);
});

test('the token goes to the secure store and never into the records', async () => {
  const phone = await startMemberPhone({ signedIn: false });
  expect(await signIn(phone, NEWCOMER)).toMatchObject({ code: 'wrongCredentials', field: 'password' });
  await join(phone, NEWCOMER);
  await phone.restart();
  expect(phone.state.communityMember.nickname).toBe('newcomer');
  expect(JSON.stringify(await phone.repository.dump())).not.toContain(await phone.services.tokenVault.get());
});

test('a secure store that fails leaves the phone signed out, with the reason', async () => {
  const phone = await startMemberPhone({ signedIn: false });
  phone.services.tokenVault.set = () => Promise.reject(new Error('The keychain is locked.'));
  expect(await phone.signInAs('max')).toMatchObject({ refused: 'tokenNotKept' });
  expect(phone.state.communityMember).toBeNull();
});

test('a platform sign-in asks a newcomer for a nickname and the rules, and a member for nothing', async () => {
  const phone = await startMemberPhone({ signedIn: false });
  const attempt = async () =>
    signInByPlatform(
      phone,
      await askProvider(phone.services.platformIdentity, await startPlatformSignIn(phone)),
    );
  const proof = await attempt();
  expect(await joinByPlatform(phone, proof, { ...NEWCOMER, acceptsRules: false })).toMatchObject({
    field: 'acceptsRules',
  });
  expect(await joinByPlatform(phone, proof, { ...NEWCOMER, nickname: 'max' })).toMatchObject({
    code: 'nicknameTaken',
  });
  await joinByPlatform(phone, proof, NEWCOMER);
  await signOut(phone);
  expect([await attempt(), phone.state.communityMember.nickname]).toEqual([undefined, 'newcomer']);
});

test('Respect keeps the highest total of each account, through signing out and deleting it', async () => {
  const phone = await startMemberPhone();
  await beCheered(phone, ['fire', 'strong']);
  await fetchOwnRecord(phone);
  expect(respectOf(phone.state)).toBe(2);

  const [max] = phone.server.tables.members;
  max.respect = 1;
  await signOut(phone);
  await phone.signInAs('max');
  expect(respectOf(phone.state)).toBe(2);

  max.respect = 3;
  await closeAccount(phone);
  await phone.signInAs('friend');
  expect([respectOf(phone.state), phone.server.tables.posts]).toEqual([3, []]);
});

test('a 401 signs out of Community alone, and the draft returns only to its author', async () => {
  const phone = await startMemberPhone();
  phone.tick(phone.addHabit('Read'));
  phone.choose({ text: 'Private for now' });
  for (const [nickname, text] of [
    ['max', 'Private for now'],
    ['friend', undefined],
  ]) {
    phone.server.failNext('ownRecord', 'signedOut');
    await fetchOwnRecord(phone);
    expect([phone.state.communityMember, await phone.services.tokenVault.get(), phone.xp]).toEqual([
      null,
      null,
      10,
    ]);
    await phone.signInAs(nickname);
    expect(phone.state.communityDraft?.text).toBe(text);
  }
});

test('an account that the server did not delete stays signed in', async () => {
  const phone = await startMemberPhone();
  phone.server.failNext('closeAccount', 'unavailable');
  expect(await closeAccount(phone)).toMatchObject({ code: 'unavailable' });
  await changeNickname(phone, ' Still here ');
  expect(phone.state.communityMember.nickname).toBe('Still here');
});

test.each([
  ['signing out', signOut],
  ['deleting all data', ({ store, services }) => forgetCommunity(store, services)],
])('%s clears the phone offline, and a late answer brings nothing back', async (_, leave) => {
  const phone = await startMemberPhone();
  await beCheered(phone, ['fire']);
  const page = await phone.elsewhere.feed();
  phone.act('community/cacheFeed', { page });
  phone.choose({ text: 'Unsent' });
  const release = phone.server.delayNext('ownRecord');
  const fetching = fetchOwnRecord(phone);

  phone.services.online.setState(false);
  await leave(phone);
  release();
  await fetching;
  phone.act('community/cacheFeed', { page });
  await phone.restart();
  expect(phone.state).toMatchObject(NO_COMMUNITY_RECORDS);
  expect([respectOf(phone.state), await phone.services.tokenVault.get()]).toEqual([0, null]);
});
