import { createStore } from 'zustand/vanilla';
import { TEST_PASSWORD } from '../../../dev/testLogins';
import { signIn } from '../../../src/frontend/application/community/signIn';
import { postChoices } from '../../../src/frontend/application/selectors/community';
import { pretendIdentityToken } from '../../standIns/community/signIn';
import { createMemoryCommunity, createMemoryVault } from '../../standIns/memoryCommunity';
import { emailOf, joinWith } from '../../support/members';
import { startPhone } from '../../support/phone';

/** A phone on the stand-in server, signed in as max. `elsewhere` is max on another phone. */
export async function startMemberPhone({ signedIn = true, ...options } = {}) {
  const phone = await startPhone(options);
  const server = createMemoryCommunity({ clock: phone.clock.now, providers: ['apple'] });
  const tokenVault = createMemoryVault();
  Object.assign(phone, {
    server,
    elsewhere: await joinWith(server.connect, 'max'),
    friend: await joinWith(server.connect, 'friend'),
    services: {
      community: server.connect(tokenVault),
      tokenVault,
      online: createStore(() => true),
      platformIdentity: {
        provider: 'apple',
        identify: async ({ nonce }) => pretendIdentityToken('me', nonce),
      },
    },
    signInAs: (nickname) => signIn(phone, { email: emailOf(nickname), password: TEST_PASSWORD }),
    choose: (changes) =>
      phone.act('community/typeDraft', { choices: { ...postChoices(phone.state), ...changes } }),
  });
  if (signedIn) await phone.signInAs('max');
  return phone;
}
