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
