const query = new URLSearchParams(location.search);

/** What the page's address asks of the dev entry. */
export const address = {
  /** `?start=sample` loads a start state. */
  start: query.get('start'),
  seed: Number(query.get('seed') ?? 1),
  /** `&reset` builds the start state afresh. */
  resets: query.has('reset'),
  /** `?deny=notifications,photos` refuses those permissions. */
  denied: query.get('deny')?.split(',') ?? [],
};

/** Each start state keeps its data apart from the others and from the person's own. */
export const storageName = (what: string): string =>
  ['hardwon', address.start, what].filter(Boolean).join('-');
