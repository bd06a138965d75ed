import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, ProgressBar, Rows, Text } from '../../components/common';
import { Mark } from '../../components/common/Mark';
import { useForm } from '../../components/form/useForm';
import { ActionBar, FormBody, Header } from '../../components/layout';
import { findCurrency } from '../../domain/money/currencies';
import { BLANK_PROFILE, DEFAULT_DAILY_GOAL, readDailyGoal } from '../../domain/profile/profile';
import { useBackButton } from '../../hooks/useBackButton';
import { useSend, useServices } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { arrange, space } from '../../theme';
import { RestoreRow } from '../settings/backup/RestoreRow';
import { useRunningData } from '../settings/backup/useRunningData';
import { CurrencyChoice } from './components/CurrencyChoice';
import { DailyGoalChoice } from './components/DailyGoalChoice';
import { FocusAreaChoice } from './components/FocusAreaChoice';

const STEPS = ['areas', 'goal', 'currency'] as const;

export function OnboardingScreen(): ReactNode {
  const send = useSend();
  const { region } = useServices();
  const data = useRunningData();
  const [index, setIndex] = useState(0);
  const form = useForm({
    focusAreas: BLANK_PROFILE.focusAreas,
    dailyGoal: String(DEFAULT_DAILY_GOAL),
    currency: findCurrency(region.currency ?? '')?.code ?? BLANK_PROFILE.currency,
  });
  const { focusAreas, currency } = form.values;
  const step = STEPS[index] ?? 'areas';
  const stepText = t('onboarding.step', { step: index + 1, total: STEPS.length });
  const goBack = index > 0 ? () => setIndex(index - 1) : undefined;
  useBackButton(goBack);

  function goOn(): void {
    if (step === 'areas') return setIndex(1);
    const dailyGoal = readDailyGoal(form.values.dailyGoal, region.marks);
    if (!form.accepts(dailyGoal)) return;
    if (step === 'goal') setIndex(2);
    else
      form.accepts(send({ type: 'profile/onboard', focusAreas, dailyGoal, currency, units: region.units }));
  }

  return (
    <View style={arrange.fill}>
      <Header
        large
        title={t('common.appName')}
        leading={
          goBack ? (
            <IconButton look="outlined" icon="chevron-back" label={t('common.back')} onPress={goBack} />
          ) : (
            <Mark size={26} />
          )
        }
        trailing={
          <Text kind="caption" color="muted">
            {stepText}
          </Text>
        }
      />
      <FormBody key={step}>
        <ProgressBar label={stepText} value={index + 1} max={STEPS.length} />
        <View style={styles.question}>
          <Text role="heading" aria-level={2} kind="title">
            {t(`onboarding.${step}.title`)}
          </Text>
          <Text color="muted">{t(`onboarding.${step}.intro`)}</Text>
        </View>
        {step === 'areas' && (
          <>
            <FocusAreaChoice value={focusAreas} onChange={(areas) => form.set({ focusAreas: areas })} />
            <Rows>
              <RestoreRow data={data} detail={t('settings.restore.returning')} />
            </Rows>
          </>
        )}
        {step === 'goal' && <DailyGoalChoice {...form.field('dailyGoal')} />}
        {step === 'currency' && (
          <CurrencyChoice value={currency} onChange={(code) => form.set({ currency: code })} />
        )}
      </FormBody>
      <ActionBar>
        <Button
          repeats
          label={t(step === 'currency' ? 'onboarding.start' : 'onboarding.continue')}
          onPress={goOn}
          style={arrange.fill}
        />
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({ question: { gap: space.sm, marginVertical: space.md } });
