import { type ReactNode, useState } from 'react';
import { Button, Row, Rows, Section, Text } from '../../../components/common';
import { ChoiceSheet, Sheet } from '../../../components/sheets';
import { type Profile, goalOn } from '../../../domain/profile/profile';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { CurrencySetting } from '../../finance/CurrencySetting';
import { FocusAreaChoice } from '../../onboarding/components/FocusAreaChoice';
import { DailyGoalSheet } from './DailyGoalSheet';

const UNIT_CHOICES = (['metric', 'imperial'] as const).map((value) => ({
  value,
  title: t(`settings.goals.${value}.name`),
  detail: t(`settings.goals.${value}.long`),
}));

export function GoalsSection(): ReactNode {
  const send = useSend();
  const formats = useFormats();
  const { focusAreas, units } = useSelect(({ profile }) => profile);
  const goal = useSelect(({ profile, today }) => goalOn(profile.dailyGoals, today));
  const [sheet, setSheet] = useState<'goal' | 'areas' | 'units'>();
  const close = (): void => setSheet(undefined);
  const prefer = (changes: Partial<Pick<Profile, 'focusAreas' | 'units'>>): void =>
    void send({ type: 'profile/setPreferences', changes });
  const areaNames = focusAreas.map((area) => t(`onboarding.areas.${area}.name`)).join(', ');

  return (
    <Section title={t('settings.goals.title')}>
      <Rows>
        <Row
          icon="flash-outline"
          title={t('settings.goals.dailyGoal')}
          value={t('common.xp', { xp: formats.number(goal) })}
          chevron
          onPress={() => setSheet('goal')}
        />
        <Row
          icon="compass-outline"
          title={t('settings.goals.focusAreas')}
          detail={areaNames || t('settings.goals.noAreas')}
          chevron
          onPress={() => setSheet('areas')}
        />
        <CurrencySetting />
        <Row
          icon="scale-outline"
          title={t('settings.goals.units')}
          value={t(`settings.goals.${units}.short`)}
          chevron
          onPress={() => setSheet('units')}
        />
      </Rows>
      {sheet === 'goal' && <DailyGoalSheet goal={goal} onClose={close} />}
      {sheet === 'areas' && (
        <Sheet
          title={t('settings.goals.focusAreas')}
          onClose={close}
          footer={<Button label={t('settings.goals.done')} onPress={close} />}
        >
          <Text color="muted">{t('settings.goals.focusAreasNote')}</Text>
          <FocusAreaChoice value={focusAreas} onChange={(areas) => prefer({ focusAreas: areas })} />
        </Sheet>
      )}
      {sheet === 'units' && (
        <ChoiceSheet
          title={t('settings.goals.units')}
          choices={UNIT_CHOICES}
          value={units}
          onChoose={(chosen) => prefer({ units: chosen })}
          onClose={close}
        >
          <Text color="muted">{t('settings.goals.unitsNote')}</Text>
        </ChoiceSheet>
      )}
    </Section>
  );
}
