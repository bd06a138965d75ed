import type { State } from '../../state';

export const runContributions = (state: State): State => state;
