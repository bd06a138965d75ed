import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { announce, announceIfRefused, offerUndo } from '../../../components/feedback/snack';
import { TrashButton } from '../../../components/form/DeleteButton';
import type { Transaction } from '../../../domain/finance/records';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { explain } from '../../../i18n/explain';

export function DeleteTransaction({ transaction }: { transaction: Transaction }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();

  const restore = (): void => announceIfRefused(send({ type: 'transaction/restore', transaction }));

  function deleteWithUndo(): void {
    const outcome = send({ type: 'transaction/delete', id: transaction.id });
    if (outcome.refused) return announce(explain(outcome));
    navigation.dispatch(StackActions.popTo('Tabs'));
    offerUndo(t('finance.transactions.deleted'), restore);
  }

  return <TrashButton onPress={deleteWithUndo} />;
}
