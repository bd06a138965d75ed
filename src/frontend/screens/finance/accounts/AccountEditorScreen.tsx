import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, Field, Section, Segments } from '../../../components/common';
import { FormScreen } from '../../../components/form/FormScreen';
import { useForm } from '../../../components/form/useForm';
import { findById } from '../../../domain/common/lists';
import { ACCOUNT_KINDS, FINANCE_LIMITS } from '../../../domain/finance/records';
import { balanceOf } from '../../../domain/finance/totals';
import { withOppositeSign } from '../../../domain/money/typedMoney';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import type { RouteProps } from '../../../navigation/area';
import { space } from '../../../theme';
import { MoneyField } from '../components/MoneyField';
import { useBooks, useMoney } from '../useBooks';
import { RemoveAccount } from './RemoveAccount';

export function AccountEditorScreen({ route }: RouteProps<'AccountEditor'>): ReactNode {
  const send = useSend();
  const books = useBooks();
  const money = useMoney();
  const id = route.params?.id;
  const account = findById(books.accounts, id);
  const balanceShown = money.typed(account && balanceOf(books, account));
  const form = useForm({
    name: account?.name ?? '',
    kind: account?.kind ?? 'bank',
    balance: balanceShown,
    balanceShown,
  });
  const signButton = (
    <Button
      small
      look="quiet"
      label={t('finance.accounts.flipSign')}
      text={t('finance.accounts.flipSignShort')}
      onPress={() => form.set({ balance: withOppositeSign(form.values.balance) })}
      style={styles.sign}
    />
  );
  return (
    <FormScreen
      title={t(id ? 'finance.accounts.edit' : 'finance.accounts.new')}
      trailing={account && !account.closed && <RemoveAccount account={account} />}
      isDirty={form.isDirty}
      onSave={() => form.accepts(send({ type: 'account/save', id, ...form.values, marks: money.marks() }))}
    >
      {account?.closed && (
        <Banner
          icon="lock-closed"
          text={t('finance.accounts.isClosed')}
          action={{
            label: t('finance.accounts.reopen'),
            onPress: () => send({ type: 'account/reopen', id: account.id }),
          }}
        />
      )}
      <Field
        {...form.field('name')}
        label={t('finance.name')}
        placeholder={t('finance.accounts.nameHint')}
        limit={FINANCE_LIMITS.name}
        autoFocus={!id}
      />
      <MoneyField
        {...form.field('balance')}
        label={t('finance.accounts.balance')}
        hint={t('finance.accounts.balanceHint', { currency: money.currency })}
        suffix={signButton}
      />
      <Section title={t('finance.accounts.kind')}>
        <Segments
          equalWidths
          label={t('finance.accounts.kind')}
          segments={ACCOUNT_KINDS.map((value) => ({ value, label: t(`finance.accounts.kinds.${value}`) }))}
          value={form.values.kind}
          onChange={(kind) => form.set({ kind })}
        />
      </Section>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ sign: { marginRight: -space.lg } });
