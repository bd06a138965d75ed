import { TEST_PASSWORD } from '../../dev/testLogins';
import { createMemoryVault } from '../standIns/memoryCommunity';

export const todayInUtc = () => new Date().toISOString().slice(0, 10);

/** Joins through `connect(vault)`, and gives that member's client together with their record. */
export async function joinWith(connect, nickname) {
  const vault = createMemoryVault();
  const api = connect(vault);
  const { token, user } = await api.join({
    email: `${nickname}@example.com`,
    password: TEST_PASSWORD,
    nickname,
  });
  await vault.set(token);
  const post = (text, more = {}) => api.createPost({ text, date: todayInUtc(), level: 1, ...more });
  return { ...api, ...user, post };
}

export const joinMany = (connect, prefix, count) =>
  Promise.all(Array.from({ length: count }, (_, index) => joinWith(connect, `${prefix}_${index}`)));
