import type { ReactNode } from 'react';
import { CURRENCIES } from '../../domain/money/currencies';
import { t } from '../../i18n';
import { SearchSheet, type SearchSheetProps } from './SearchSheet';

const MOST_USED = ['USD', 'EUR', 'GBP'];

export function CurrencySheet(
  props: Pick<SearchSheetProps<string>, 'value' | 'onChoose' | 'onClose'>,
): ReactNode {
  const rank = (code: string): number => (code === props.value ? 0 : MOST_USED.includes(code) ? 1 : 2);
  const choices = CURRENCIES.map(({ code, name }) => ({ value: code, title: code, detail: name })).sort(
    (a, b) => rank(a.value) - rank(b.value),
  );
  return (
    <SearchSheet
      {...props}
      title={t('onboarding.currency.label')}
      searchLabel={t('onboarding.currency.search')}
      noMatchText={t('onboarding.currency.none')}
      choices={choices}
    />
  );
}
