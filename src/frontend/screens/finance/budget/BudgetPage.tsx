import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { MonthSwitch } from '../../../components/calendar/MonthSwitch';
import { Banner, BlankSlate, Rows, Section, Segments } from '../../../components/common';
import { Body, PlusButton } from '../../../components/layout';
import { type Month, addMonths, monthOf } from '../../../domain/calendar/month';
import { envelopesIn, offerFor, totalAllocated } from '../../../domain/finance/budget';
import { BUDGET_METHODS } from '../../../domain/finance/records';
import { firstMonthOf } from '../../../domain/finance/reports';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { useBooks, useMoney } from '../useBooks';
import { EnvelopeTotals, LeftToAssign } from './BudgetHero';
import { EnvelopeRow } from './EnvelopeRow';

const MONTHS_AHEAD = 12;

function EarlierAmounts({ month }: { month: Month }): ReactNode {
  const send = useSend();
  const formats = useFormats();
  const money = useMoney();
  const offer = offerFor(useBooks(), month);
  if (!offer) return null;
  const amount = money.format(totalAllocated(offer.allocations));
  return (
    <Banner
      icon="copy"
      text={t('finance.budget.offer', { month: formats.monthName(offer.from), amount })}
      action={{
        label: t('finance.budget.acceptOffer'),
        onPress: () => send({ type: 'budget/acceptOffer', month }),
      }}
    />
  );
}

export function BudgetPage(): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const books = useBooks();
  const [picked, setPicked] = useState<Month>();
  const month = picked ?? monthOf(books.today);
  const standings = envelopesIn(books, month);
  const addEnvelope = (): void => navigation.navigate('EnvelopeEditor', { month });
  return (
    <>
      <Body>
        <MonthSwitch
          month={month}
          onChange={setPicked}
          first={firstMonthOf(books)}
          last={addMonths(monthOf(books.today), MONTHS_AHEAD)}
        />
        <Segments
          equalWidths
          label={t('finance.budget.method')}
          segments={BUDGET_METHODS.map((value) => ({ value, label: t(`finance.budget.methods.${value}`) }))}
          value={books.budgetMethod}
          onChange={(method) => send({ type: 'budget/setMethod', method })}
        />
        {books.budgetMethod === 'zeroBased' ? (
          <LeftToAssign key={month} month={month} />
        ) : (
          <EnvelopeTotals standings={standings} />
        )}
        <EarlierAmounts month={month} />
        {standings.length === 0 ? (
          <BlankSlate
            icon="mail"
            title={t('finance.budget.empty.title')}
            body={t('finance.budget.empty.body')}
            action={{ label: t('finance.budget.empty.action'), onPress: addEnvelope }}
          />
        ) : (
          <Section title={t('finance.budget.envelopes')}>
            <Rows>
              {standings.map((standing) => (
                <EnvelopeRow key={standing.envelope.id} {...standing} month={month} />
              ))}
            </Rows>
          </Section>
        )}
      </Body>
      <PlusButton label={t('finance.budget.new')} onPress={addEnvelope} />
    </>
  );
}
