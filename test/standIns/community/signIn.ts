import {
  cleanEmail,
  cleanResetCode,
  emailFits,
  nicknameFits,
  nicknameKey,
  passwordFits,
  resetCodeFits,
} from '../../../src/contract/fields';
import type { Provider } from '../../../src/contract/kinds';
import { RESET_CODE } from '../../../src/contract/limits';
import type {
  Credentials,
  PasswordReset,
  PlatformProof,
  Registration,
} from '../../../src/contract/schemas/auth';
import { type MemberRow, type Visit, caller, demand, randomDigits, showMember, turnDown } from './tables';

/** What the stand-in takes in place of a provider's signed token. */
export const pretendIdentityToken = (subject: string, nonce: string) => `${subject}.${nonce}`;

const byEmail = ({ tables }: Visit, email: string) =>
  tables.members.find((member) => member.email === cleanEmail(email));

export function freeNickname({ tables }: Visit, nickname: string, owner?: MemberRow) {
  demand({ nickname: nicknameFits(nickname) });
  const holder = tables.members.find((member) => nicknameKey(member.nickname) === nicknameKey(nickname));
  return holder && holder !== owner ? turnDown('nicknameTaken') : nickname.trim();
}

function addMember(visit: Visit, details: Pick<MemberRow, 'nickname' | 'email' | 'password' | 'identity'>) {
  const member: MemberRow = {
    ...details,
    id: `00000000-0000-4000-8000-${randomDigits(12)}`,
    nickname: freeNickname(visit, details.nickname),
    moderator: false,
    suspended: false,
    respect: 0,
    respectByDay: {},
    tokens: [],
    blocked: [],
  };
  visit.tables.members.push(member);
  return member;
}

function admit(member: MemberRow) {
  const token = randomDigits(32);
  member.tokens.push(token);
  return { token, user: showMember(member) };
}

export const signInCalls = {
  about: ({ providers }: Visit) => ({ providers }),

  join(visit: Visit, { email, password, nickname }: Registration) {
    demand({ email: emailFits(email), password: passwordFits(password), nickname: nicknameFits(nickname) });
    if (byEmail(visit, email)) turnDown('emailTaken');
    return admit(addMember(visit, { email: cleanEmail(email), password, nickname }));
  },

  signIn(visit: Visit, { email, password }: Credentials) {
    const member = byEmail(visit, email);
    return member?.password === password ? admit(member) : turnDown('wrongCredentials');
  },

  requestReset(visit: Visit, email: string) {
    demand({ email: emailFits(email) });
    const member = byEmail(visit, email);
    if (!member) return;
    const code = randomDigits(RESET_CODE.digits);
    member.reset = { code, expiresAt: visit.at + RESET_CODE.minutes * 60_000, triesLeft: RESET_CODE.tries };
    visit.mailCode(cleanEmail(email), code);
  },

  confirmReset(visit: Visit, { email, code, password }: PasswordReset) {
    demand({ code: resetCodeFits(code), password: passwordFits(password) });
    const member = byEmail(visit, email);
    if (!member?.reset?.triesLeft || member.reset.expiresAt <= visit.at) turnDown('wrongCode');
    member.reset.triesLeft -= 1;
    if (member.reset.code !== cleanResetCode(code)) turnDown('wrongCode');
    Object.assign(member, { password, tokens: [], reset: undefined });
    return admit(member);
  },

  startPlatform({ tables, providers }: Visit, provider: Provider) {
    if (!providers.includes(provider)) turnDown('providerOff');
    const [secret, nonce] = [randomDigits(32), randomDigits(32)];
    tables.attempts.push({ provider, secret, nonce });
    return { secret, nonce, url: provider === 'google' ? `https://provider.invalid/?nonce=${nonce}` : null };
  },

  provePlatform(visit: Visit, { provider, identityToken, secret, nickname }: PlatformProof) {
    const { tables } = visit;
    const [subject, nonce] = identityToken.split('.');
    const attempt = tables.attempts.find((each) => each.secret === secret && each.provider === provider);
    if (!attempt || attempt.nonce !== nonce) turnDown('platformRefused');
    const identity = `${provider} ${subject}`;
    const member =
      tables.members.find((each) => each.identity === identity) ??
      addMember(visit, { email: null, identity, nickname: nickname ?? turnDown('nicknameNeeded') });
    tables.attempts = tables.attempts.filter((each) => each !== attempt);
    return admit(member);
  },

  signOut(visit: Visit) {
    const member = caller(visit);
    member.tokens = member.tokens.filter((token) => token !== visit.token);
  },
};
