import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DeleteButton } from '../../../components/form/DeleteButton';
import { removalOf } from '../../../domain/finance/accounts';
import type { Account } from '../../../domain/finance/records';
import { balanceOf } from '../../../domain/finance/totals';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { useBooks, useMoney } from '../useBooks';

export function RemoveAccount({ account }: { account: Account }): ReactNode {
  const send = useSend();
  const navigation = useNavigation();
  const books = useBooks();
  const money = useMoney();
  const { id, name } = account;
  const removal = removalOf(books, account);
  const label = t(`finance.accounts.removal.${removal}.confirm`);
  const transferRest = (): void =>
    navigation.dispatch(StackActions.replace('TransactionEditor', { emptiesId: id }));
  return (
    <DeleteButton
      title={t(`finance.accounts.removal.${removal}.title`, { name })}
      body={t(`finance.accounts.removal.${removal}.body`, {
        balance: money.format(balanceOf(books, account)),
      })}
      confirm={removal === 'emptyFirst' ? { label, look: 'primary', onPress: transferRest } : { label }}
      onDelete={() => send({ type: 'account/remove', id })}
    />
  );
}
