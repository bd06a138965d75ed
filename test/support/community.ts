import { TEST_PASSWORD } from '../../dev/testLogins';
import { button, tab, textbox } from './browser';

export const postBy = (page, nickname) => page.getByRole('article').filter({ hasText: nickname });

export async function fillSignIn(page, email, password = TEST_PASSWORD) {
  await textbox(page, 'E-mail').fill(email);
  await textbox(page, 'Password').fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Goes from any tab to the feed. */
export async function signInAs(page, email) {
  await tab(page, 'Community').click();
  await button(page, 'Sign in or join').click();
  await fillSignIn(page, email);
  await button(page, 'Refresh').waitFor();
}
