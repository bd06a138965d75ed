import { type ReactNode, useState } from 'react';
import { Row } from '../../components/common';
import { announce } from '../../components/feedback/snack';
import { ConfirmSheet, CurrencySheet } from '../../components/sheets';
import { useSend } from '../../hooks/useRuntime';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';
import { explain } from '../../i18n/explain';

export function CurrencySetting(): ReactNode {
  const send = useSend();
  const current = useSelect(({ profile }) => profile.currency);
  const [isChoosing, setIsChoosing] = useState(false);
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
      <Row
        icon="cash-outline"
        title={t('finance.currency.title')}
        value={current}
        chevron
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <CurrencySheet value={current} onChoose={switchTo} onClose={() => setIsChoosing(false)} />
      )}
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
