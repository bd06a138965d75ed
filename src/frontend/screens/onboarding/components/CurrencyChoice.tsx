import type { ReactNode } from 'react';
import { Banner, IconTile, Rows } from '../../../components/common';
import { CurrencySheet, SheetRow } from '../../../components/sheets';
import { findCurrency } from '../../../domain/money/currencies';
import { t } from '../../../i18n';

export function CurrencyChoice({
  value,
  onChange,
}: {
  value: string;
  onChange: (code: string) => void;
}): ReactNode {
  return (
    <>
      <Rows>
        <SheetRow
          label={`${t('onboarding.currency.label')}, ${value}`}
          leading={<IconTile name="cash" size={48} />}
          title={value}
          titleKind="strong"
          detail={findCurrency(value)?.name}
          chevron
          sheet={(onClose) => <CurrencySheet value={value} onChoose={onChange} onClose={onClose} />}
        />
      </Rows>
      <Banner icon="lock-closed" text={t('onboarding.currency.privacy')} />
    </>
  );
}
