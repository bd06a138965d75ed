import type { ReactNode } from 'react';
import { Button, Text } from '../../../components/common';
import { useForm } from '../../../components/form/useForm';
import { Sheet } from '../../../components/sheets';
import { readDailyGoal } from '../../../domain/profile/profile';
import { useSend, useServices } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { DailyGoalChoice } from '../../onboarding/components/DailyGoalChoice';

export function DailyGoalSheet({ goal, onClose }: { goal: number; onClose: () => void }): ReactNode {
  const send = useSend();
  const { region } = useServices();
  const form = useForm({ dailyGoal: String(goal) });

  function setGoal(): void {
    const xp = readDailyGoal(form.values.dailyGoal, region.marks);
    if (form.accepts(xp) && form.accepts(send({ type: 'profile/setDailyGoal', xp }))) onClose();
  }

  return (
    <Sheet
      title={t('settings.goals.dailyGoal')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={setGoal} />}
    >
      <Text color="muted">{t('settings.goals.dailyGoalNote')}</Text>
      <DailyGoalChoice {...form.field('dailyGoal')} />
    </Sheet>
  );
}
