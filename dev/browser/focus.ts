const CONTROLS = 'button, input, textarea, [role][tabindex="0"]:not([role=presentation])';
const OUT_OF_REACH = '[aria-hidden=true], [hidden], [aria-disabled=true]';

/** The topmost sheet, or else the page. */
const inFront = (): Element => [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;

const isReachable = (element: Element): boolean =>
  inFront().contains(element) && !element.closest(OUT_OF_REACH);

const controlsIn = (area: Element): HTMLElement[] =>
  [...area.querySelectorAll<HTMLElement>(CONTROLS)].filter(isReachable);

/** The main button of whatever was drawn in a removed control's place. */
function successorOf(control: Element, changes: MutationRecord[]): HTMLElement | undefined {
  const place = changes.find(({ removedNodes }) =>
    [...removedNodes].some((node) => node.contains(control)),
  )?.target;
  const isRefilled = changes.some(({ target, addedNodes }) => target === place && addedNodes.length > 0);
  return isRefilled && place instanceof Element ? controlsIn(place).at(-1) : undefined;
}

/**
 * Phones move the focus with the screens, while a browser drops it. For as long as the keyboard is in use,
 * it goes back to the latest control that can still be reached, or else to the first one of what has opened.
 */
export function keepFocusInFront(): void {
  let visited: HTMLElement[] = [];

  function recover(changes: MutationRecord[] = []): void {
    const latest = visited.at(-1);
    if (!latest || isReachable(latest)) return;
    (successorOf(latest, changes) ?? visited.findLast(isReachable) ?? controlsIn(inFront())[0])?.focus();
  }

  function note({ target }: FocusEvent): void {
    if (!(target instanceof HTMLElement)) return;
    visited = [...visited.filter((each) => each.isConnected && each !== target), target];
    // A sheet hands the focus to its scrim first.
    if (target.ariaHidden) recover();
  }
  // Ahead of React, whose own handler may remove the control that was just left.
  document.addEventListener('focusin', note, true);

  const observer = new MutationObserver(recover);
  document.addEventListener('keyup', ({ key }) => {
    if (key !== 'Tab') return;
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributeFilter: ['aria-hidden', 'hidden'],
    });
    // A browser does not scroll sideways to a control that is partly in view.
    document.activeElement?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  });
  document.addEventListener('pointerdown', () => observer.disconnect(), true);
}
