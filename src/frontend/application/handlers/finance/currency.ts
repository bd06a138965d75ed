import { type Refusal, refuse } from '../../../domain/common/refusal';
import { rescaled } from '../../../domain/finance/rescale';
import { findCurrency } from '../../../domain/money/currencies';
import type { State } from '../../state';

function changeCurrency(
  state: State,
  { currency, mayRound }: { currency: string; mayRound: boolean },
): State | Refusal<'wouldRound' | 'unknownCurrency'> {
  if (!findCurrency(currency)) return refuse('unknownCurrency');
  const { books, rounds } = rescaled(state, state.profile.currency, currency);
  if (rounds && !mayRound) return refuse('wouldRound', undefined, { currency });
  return { ...books, profile: { ...state.profile, currency } };
}

export const currencyHandlers = { 'currency/change': changeCurrency };
