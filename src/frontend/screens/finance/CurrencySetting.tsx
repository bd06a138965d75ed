import { type ReactNode, useState } from 'react';
import { announce } from '../../components/feedback/snack';
import { ConfirmSheet, CurrencySheet, SheetRow } from '../../components/sheets';
import { useSend } from '../../hooks/useRuntime';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';
import { explain } from '../../i18n/explain';

export function CurrencySetting(): ReactNode {
  const send = useSend();
  const current = useSelect(({ profile }) => profile.currency);
  const [wouldRound, setWouldRound] = useState<{ currency: string; warning: string }>();

  function switchTo(currency: string, mayRound = false): void {
    setWouldRound(undefined);
    if (currency === current) return;
    const outcome = send({ type: 'currency/change', currency, mayRound });
    if (outcome.refused === 'wouldRound') setWouldRound({ currency, warning: explain(outcome) });
    else announce(outcome.refused ? explain(outcome) : t('finance.currency.changed', { currency }));
  }

  return (
    <>
      <SheetRow
        icon="cash-outline"
        title={t('finance.currency.title')}
        value={current}
        chevron
        sheet={(onClose) => <CurrencySheet value={current} onChoose={switchTo} onClose={onClose} />}
      />
      {wouldRound && (
        <ConfirmSheet
          title={t('finance.currency.ask', wouldRound)}
          body={wouldRound.warning}
          confirm={{
            label: t('finance.currency.confirm'),
            onPress: () => switchTo(wouldRound.currency, true),
          }}
          onClose={() => setWouldRound(undefined)}
        />
      )}
    </>
  );
}
