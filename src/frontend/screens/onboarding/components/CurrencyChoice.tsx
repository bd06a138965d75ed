import { type ReactNode, useState } from 'react';
import { Banner, IconTile, Row, Rows } from '../../../components/common';
import { CurrencySheet } from '../../../components/sheets';
import { findCurrency } from '../../../domain/money/currencies';
import { t } from '../../../i18n';

export function CurrencyChoice({
  value,
  onChange,
}: {
  value: string;
  onChange: (code: string) => void;
}): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Rows>
        <Row
          label={`${t('onboarding.currency.label')}, ${value}`}
          leading={<IconTile name="cash" size={48} />}
          title={value}
          titleKind="strong"
          detail={findCurrency(value)?.name}
          chevron
          onPress={() => setIsChoosing(true)}
        />
      </Rows>
      <Banner icon="lock-closed" text={t('onboarding.currency.privacy')} />
      {isChoosing && <CurrencySheet value={value} onChoose={onChange} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
