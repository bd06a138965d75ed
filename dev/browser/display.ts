import type { Display } from '../../src/frontend/services/types/system';

export function createBrowserDisplay(): Display {
  let isClaimed = false;

  function holdStill(event: Event): void {
    if (isClaimed && event.cancelable) event.preventDefault();
  }

  // The browser decides at the first touch whether scrolling can be stopped, so the listener is always on.
  document.addEventListener('touchmove', holdStill, { passive: false });
  // A touch stays with its element even after that has left the page, as a dragged card's row can.
  document.addEventListener('touchstart', ({ target }) =>
    target?.addEventListener('touchmove', holdStill, { passive: false }),
  );

  return {
    keepAwake() {
      const lock = navigator.wakeLock?.request('screen').catch(() => undefined);
      return () => void lock?.then((held) => held?.release());
    },
    claimTouch() {
      isClaimed = true;
      return () => (isClaimed = false);
    },
  };
}
