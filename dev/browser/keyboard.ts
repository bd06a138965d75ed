import { t } from '../../src/frontend/i18n';

/** react-native-web presses these roles with Enter only, while people expect the space bar. */
export function toggleWithSpace(): void {
  document.addEventListener('keydown', (event) => {
    const { key, target } = event;
    if (key !== ' ' || !(target instanceof HTMLElement)) return;
    if (!target.matches('div[role=checkbox], div[role=radio], div[role=switch], div[role=tab]')) return;
    event.preventDefault();
    target.click();
  });
}

/** Escape stands for Android's back button. Tabbing out closes the menu too, as it covers the screen. */
export function leaveQuickActionsByKey(): void {
  document.addEventListener('keyup', ({ key }) => {
    if (key !== 'Escape' && key !== 'Tab') return;
    const plus = document.querySelector<HTMLElement>(
      `[aria-expanded=true][aria-label="${t('home.quickActions')}"]`,
    );
    if (key === 'Escape' || !plus?.parentElement?.contains(document.activeElement)) plus?.click();
  });
}
