import { button, expect, openApp, tab, textbox } from './browser';

export async function openFinance(page, query) {
  await openApp(page, query);
  await tab(page, 'Finance').click();
}

export async function fillIn(page, fields) {
  for (const [name, text] of Object.entries(fields)) await textbox(page, name).fill(text);
}

/** Opens an editor, types into its fields and saves. */
export async function enter(page, opener, fields, beforeSaving = undefined) {
  await button(page, opener).click();
  await fillIn(page, fields);
  await beforeSaving?.();
  await button(page, 'Save').click();
}

/** The large amount at the top of a page. */
export const expectFigure = (page, caption, amount) =>
  expect(page.getByRole('heading', { name: caption })).toHaveAccessibleName(`${caption}, ${amount}`);
