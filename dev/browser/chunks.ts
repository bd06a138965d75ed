const addScript = (src: string): Promise<unknown> =>
  new Promise((onload) =>
    document.head.append(Object.assign(document.createElement('script'), { src, onload })),
  );

async function addEveryChunk(): Promise<void> {
  const paths = (await (await fetch('/chunks.json')).json()) as string[];
  await Promise.all(paths.filter((path) => !document.querySelector(`script[src$="${path}"]`)).map(addScript));
  delete document.body.dataset.fetchingCode;
}

/**
 * A phone has all of the app's code, while the preview comes in chunks. Fetching the rest once the
 * first screen is up lets the preview work offline too. Their modules still run only on first use.
 */
export function fetchChunksAfterStart(): void {
  if (__DEV__) return;
  document.body.dataset.fetchingCode = '';
  new MutationObserver((_, observer) => {
    if (!document.querySelector('h1')) return;
    observer.disconnect();
    requestAnimationFrame(() => setTimeout(addEveryChunk));
  }).observe(document.body, { childList: true, subtree: true });
}
