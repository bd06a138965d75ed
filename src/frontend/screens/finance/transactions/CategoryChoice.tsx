import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Chips, Field, Section } from '../../../components/common';
import { type Filing, filingNamed, filingsFor } from '../../../domain/finance/categories';
import { nameKey } from '../../../domain/finance/lookup';
import { FINANCE_LIMITS } from '../../../domain/finance/records';
import { t } from '../../../i18n';
import { space } from '../../../theme';
import { useBooks } from '../useBooks';

const OFFERED_AT_FIRST = 5;

interface CategoryChoiceProps {
  type: 'expense' | 'income';
  value: Filing;
  onChange: (filing: Filing) => void;
  error?: string;
}

export function CategoryChoice({ type, value, onChange, error }: CategoryChoiceProps): ReactNode {
  const books = useBooks();
  const filings = filingsFor(
    books,
    type,
    t(`finance.transactions.suggestions.${type}`, { returnObjects: true }),
  );
  const recent = filings.slice(0, OFFERED_AT_FIRST);
  const isChosen = ({ category, envelopeId }: Filing): boolean =>
    envelopeId === value.envelopeId && nameKey(category) === nameKey(value.category);
  const [showsAll, setShowsAll] = useState(value.category !== '' && !recent.some(isChosen));
  const title = t(
    type === 'expense' ? 'finance.transactions.categoryOrEnvelope' : 'finance.transactions.category',
  );

  return (
    <View style={[styles.choice, !showsAll && styles.chipsLast]}>
      <Section title={title}>
        <Chips radioLabel={title}>
          {(showsAll ? filings : recent).map((filing) => (
            <Chip
              key={filing.category}
              role="radio"
              icon={filing.envelopeId ? 'mail' : undefined}
              iconColor="accent"
              label={
                filing.envelopeId
                  ? t('finance.transactions.envelopeNamed', { name: filing.category })
                  : filing.category
              }
              text={filing.category}
              selected={isChosen(filing)}
              onPress={() => onChange(filing)}
            />
          ))}
          {!showsAll && (
            <Chip
              icon="add"
              label={t('finance.transactions.moreCategories')}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Chips>
      </Section>
      {showsAll && (
        <Field
          label={t('finance.transactions.ownCategory')}
          placeholder={t('finance.transactions.ownCategoryHint')}
          value={value.category}
          onChangeText={(category) => onChange({ ...filingNamed(books, type, category), category })}
          limit={FINANCE_LIMITS.name}
          error={error}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ choice: { gap: space.lg }, chipsLast: { marginBottom: space.md } });
