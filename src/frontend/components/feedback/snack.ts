import { createStore } from 'zustand/vanilla';
import { t } from '../../i18n';
import { type WordedOutcome, explain } from '../../i18n/explain';

interface Snack {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const currentSnack = createStore<Snack | null>(() => null);

/** Shows a short message over whatever screen is open. */
export const announce = (text: string, action?: Snack['action']): void =>
  currentSnack.setState({ text, action }, true);

export function announceIfRefused(outcome: WordedOutcome): void {
  if (outcome.refused) announce(explain(outcome));
}

export const offerUndo = (text: string, undo: () => void): void =>
  announce(text, { label: t('common.undo'), onPress: undo });

export const dismissSnack = (): void => currentSnack.setState(null, true);
