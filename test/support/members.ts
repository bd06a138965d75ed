import { TEST_PASSWORD } from '../../dev/testLogins';
import { createMemoryVault } from '../standIns/memoryCommunity';

export const emailOf = (nickname) => `${nickname}@example.com`;

/** Joins through `connect(vault)`, and gives that member's client together with their record. */
export async function joinWith(connect, nickname) {
  const vault = createMemoryVault();
  const api = connect(vault);
  const { token, user } = await api.join({ email: emailOf(nickname), password: TEST_PASSWORD, nickname });
  await vault.set(token);
  const post = (text, more = {}) => api.createPost({ text, date: '2027-01-08', level: 1, ...more });
  return { ...api, ...user, post };
}

export const joinMany = (connect, count) =>
  Promise.all(Array.from({ length: count }, (_, index) => joinWith(connect, `other_${index}`)));
