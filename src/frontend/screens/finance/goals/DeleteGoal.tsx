import { type ReactNode, useState } from 'react';
import { Rows } from '../../../components/common';
import { DeleteButton } from '../../../components/form/DeleteButton';
import { usualAccountId } from '../../../domain/finance/accounts';
import type { FinanceGoal } from '../../../domain/finance/records';
import { savedIn } from '../../../domain/finance/totals';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { AccountPick } from '../components/AccountPick';
import { useBooks, useMoney } from '../useBooks';

export function DeleteGoal({ goal }: { goal: FinanceGoal }): ReactNode {
  const send = useSend();
  const books = useBooks();
  const money = useMoney();
  const [accountId, setAccountId] = useState(usualAccountId(books, goal.auto?.sourceAccountId));
  const saved = savedIn(books, goal);
  return (
    <DeleteButton
      title={t('finance.deleteNamed', { name: goal.name })}
      body={
        saved > 0
          ? t('finance.goals.delete.bodyWithMoney', { saved: money.format(saved) })
          : t('finance.goals.delete.body')
      }
      confirm={{ label: t('finance.goals.delete.confirm') }}
      onDelete={() => send({ type: 'financeGoal/delete', id: goal.id, accountId })}
    >
      {saved > 0 && (
        <Rows>
          <AccountPick title={t('finance.goals.returnTo')} value={accountId} onChoose={setAccountId} />
        </Rows>
      )}
    </DeleteButton>
  );
}
