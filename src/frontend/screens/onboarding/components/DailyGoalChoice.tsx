import type { ReactNode } from 'react';
import { Field } from '../../../components/common';
import { Choices } from '../../../components/sheets';
import { DEFAULT_DAILY_GOAL } from '../../../domain/profile/profile';
import { t } from '../../../i18n';

const PACES = [
  { pace: 'easy', xp: 50 },
  { pace: 'steady', xp: DEFAULT_DAILY_GOAL },
  { pace: 'driven', xp: 200 },
] as const;

interface DailyGoalChoiceProps {
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
}

export function DailyGoalChoice(field: DailyGoalChoiceProps): ReactNode {
  const choices = PACES.map(({ pace, xp }) => ({
    value: String(xp),
    title: `${t(`onboarding.goal.${pace}.name`)} · ${t('common.xp', { xp })}`,
    detail: t(`onboarding.goal.${pace}.about`),
  }));
  return (
    <>
      <Choices
        title={t('onboarding.goal.label')}
        choices={choices}
        value={field.value.trim()}
        onChoose={field.onChangeText}
      />
      <Field
        {...field}
        label={t('onboarding.goal.own')}
        suffix={t('onboarding.goal.unit')}
        inputMode="numeric"
        selectTextOnFocus
      />
    </>
  );
}
