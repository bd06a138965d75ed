import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { announce, offerUndo } from '../../../components/feedback/snack';
import type { Transaction } from '../../../domain/finance/records';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { explain } from '../../../i18n/explain';
import { TrashButton } from '../components/DeleteButton';

export function DeleteTransaction({ transaction }: { transaction: Transaction }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();

  function restore(): void {
    const outcome = send({ type: 'transaction/restore', transaction });
    if (outcome.refused) announce(explain(outcome));
  }

  function deleteWithUndo(): void {
    const outcome = send({ type: 'transaction/delete', id: transaction.id });
    if (outcome.refused) return announce(explain(outcome));
    navigation.dispatch(StackActions.popTo('Tabs'));
    offerUndo(t('finance.transactions.deleted'), restore);
  }

  return <TrashButton onPress={deleteWithUndo} />;
}
