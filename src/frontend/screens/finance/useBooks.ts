import { booksOf } from '../../application/selectors/books';
import { memoLatest } from '../../domain/common/memo';
import type { Books } from '../../domain/finance/records';
import { type MoneyFormat, createMoneyFormat } from '../../domain/money/moneyFormat';
import { useSelect } from '../../hooks/useSelect';
import { useFormats } from '../../i18n/useFormats';

export const useBooks = (): Books => useSelect(booksOf);

const moneyFormatFor = memoLatest(createMoneyFormat);

export function useMoney(): MoneyFormat {
  const { locale, marks } = useFormats().region;
  const currency = useSelect(({ profile }) => profile.currency);
  return moneyFormatFor(locale, marks, currency);
}
