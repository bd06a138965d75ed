import type { ReactNode } from 'react';
import type { GoalForm } from '../../../application/handlers/finance/goalEditor';
import { Field } from '../../../components/common';
import { FormScreen } from '../../../components/form/FormScreen';
import { type Form, useForm } from '../../../components/form/useForm';
import { addDays } from '../../../domain/calendar/day';
import { findById } from '../../../domain/common/lists';
import { usualAccountId } from '../../../domain/finance/accounts';
import { AUTO_FREQUENCIES, FINANCE_LIMITS } from '../../../domain/finance/records';
import { savedIn } from '../../../domain/finance/totals';
import { useSend } from '../../../hooks/useRuntime';
import { useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import type { RouteProps } from '../../../navigation/area';
import { AccountPick } from '../components/AccountPick';
import { FrequencyChoice } from '../components/FrequencyChoice';
import { MoneyField } from '../components/MoneyField';
import { DayRow, PickRows } from '../components/PickRows';
import { useBooks, useMoney } from '../useBooks';
import { DeleteGoal } from './DeleteGoal';

type GoalValues = Omit<GoalForm, 'id' | 'marks'>;

function ContributionFields({ form }: { form: Form<GoalValues> }): ReactNode {
  const today = useToday();
  const { values } = form;
  return (
    <>
      <MoneyField {...form.field('amount')} label={t('finance.amount')} />
      <PickRows
        error={form.errorOf('accountId') ?? form.errorOf('nextRun')}
        hint={values.nextRun === today ? t('finance.goals.runsToday') : undefined}
      >
        <AccountPick
          title={t('finance.from')}
          value={values.accountId}
          onChoose={(accountId) => form.set({ accountId })}
        />
        <DayRow
          title={t('finance.goals.nextRun')}
          earliest={today}
          value={values.nextRun}
          onChoose={(nextRun) => form.set({ nextRun })}
        />
      </PickRows>
    </>
  );
}

export function GoalEditorScreen({ route }: RouteProps<'FinanceGoalEditor'>): ReactNode {
  const send = useSend();
  const books = useBooks();
  const money = useMoney();
  const id = route.params?.id;
  const goal = findById(books.financeGoals, id);
  const auto = goal?.auto;
  const savedShown = money.typed(goal && savedIn(books, goal));
  const form = useForm<GoalValues>({
    name: goal?.name ?? '',
    target: money.typed(goal?.target),
    saved: savedShown,
    savedShown,
    frequency: auto?.frequency ?? 'off',
    amount: money.typed(auto?.amount),
    accountId: usualAccountId(books, auto?.sourceAccountId),
    nextRun: auto?.nextRun ?? addDays(books.today, 1),
  });
  return (
    <FormScreen
      title={t(id ? 'finance.goals.edit' : 'finance.goals.new')}
      trailing={goal && <DeleteGoal goal={goal} />}
      isDirty={form.isDirty}
      onSave={() =>
        form.accepts(send({ type: 'financeGoal/save', id, ...form.values, marks: money.marks() }))
      }
    >
      <Field
        {...form.field('name')}
        label={t('finance.name')}
        placeholder={t('finance.goals.nameHint')}
        limit={FINANCE_LIMITS.name}
        autoFocus={!id}
      />
      <MoneyField {...form.field('target')} label={t('finance.goals.target')} />
      <MoneyField
        {...form.field('saved')}
        label={t('finance.goals.saved')}
        hint={t(id ? 'finance.goals.correctionHint' : 'finance.goals.savedHint')}
      />
      <FrequencyChoice
        title={t('finance.goals.auto')}
        frequencies={['off', ...AUTO_FREQUENCIES]}
        value={form.values.frequency}
        onChoose={(frequency) => form.set({ frequency })}
      />
      {form.values.frequency !== 'off' && <ContributionFields form={form} />}
    </FormScreen>
  );
}
