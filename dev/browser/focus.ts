const CONTROLS = 'button, input, textarea, [role][tabindex="0"]:not([role=none])';
const OUT_OF_REACH = '[aria-hidden=true], [hidden], [aria-disabled=true]';

/** The topmost sheet, or else the page. */
const inFront = (): Element => [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;

const isReachable = (element: Element): boolean =>
  inFront().contains(element) && !element.closest(OUT_OF_REACH);

/**
 * Phones move the focus with the screens, while a browser drops it. For as long as the keyboard is in use,
 * it goes back to the latest control that can still be reached, or else to the first one of what has opened.
 */
export function keepFocusInFront(): void {
  let visited: HTMLElement[] = [];

  function recover(): void {
    const latest = visited.at(-1);
    if (!latest || isReachable(latest)) return;
    const controls = [...inFront().querySelectorAll<HTMLElement>(CONTROLS)];
    (visited.findLast(isReachable) ?? controls.find(isReachable))?.focus();
  }

  document.addEventListener('focusin', ({ target }) => {
    if (!(target instanceof HTMLElement)) return;
    visited = [...visited.filter((each) => each.isConnected && each !== target), target];
    // A sheet hands the focus to its scrim first.
    if (target.ariaHidden) recover();
  });

  const changes = new MutationObserver(recover);
  const watched = { subtree: true, childList: true, attributeFilter: ['aria-hidden', 'hidden'] };
  document.addEventListener(
    'keydown',
    ({ key }) => key === 'Tab' && changes.observe(document.body, watched),
    true,
  );
  document.addEventListener('pointerdown', () => changes.disconnect(), true);
}
