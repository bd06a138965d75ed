import type { ReactNode } from 'react';
import { todaysGoal } from '../../../application/selectors/rewards';
import { Button, Rows, Section, Text } from '../../../components/common';
import { ChoiceSheet, Sheet, SheetRow } from '../../../components/sheets';
import { type Profile, UNIT_SYSTEMS } from '../../../domain/profile/profile';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { CurrencySetting } from '../../finance/CurrencySetting';
import { FocusAreaChoice } from '../../onboarding/components/FocusAreaChoice';
import { DailyGoalSheet } from './DailyGoalSheet';

const UNIT_CHOICES = UNIT_SYSTEMS.map((value) => ({
  value,
  title: t(`settings.goals.${value}.name`),
  detail: t(`settings.goals.${value}.long`),
}));

export function GoalsSection(): ReactNode {
  const send = useSend();
  const formats = useFormats();
  const { focusAreas, units } = useSelect(({ profile }) => profile);
  const goal = useSelect(todaysGoal);
  const prefer = (changes: Partial<Pick<Profile, 'focusAreas' | 'units'>>): void =>
    void send({ type: 'profile/setPreferences', changes });
  const areaNames = focusAreas.map((area) => t(`onboarding.areas.${area}.name`)).join(', ');

  return (
    <Section title={t('settings.goals.title')}>
      <Rows>
        <SheetRow
          icon="flash-outline"
          title={t('settings.goals.dailyGoal')}
          value={t('common.xp', { xp: formats.number(goal) })}
          chevron
          sheet={(onClose) => <DailyGoalSheet goal={goal} onClose={onClose} />}
        />
        <SheetRow
          icon="compass-outline"
          title={t('settings.goals.focusAreas')}
          detail={areaNames || t('settings.goals.noAreas')}
          chevron
          sheet={(onClose) => (
            <Sheet
              title={t('settings.goals.focusAreas')}
              onClose={onClose}
              footer={<Button label={t('settings.goals.done')} onPress={onClose} />}
            >
              <Text color="muted">{t('settings.goals.focusAreasNote')}</Text>
              <FocusAreaChoice value={focusAreas} onChange={(areas) => prefer({ focusAreas: areas })} />
            </Sheet>
          )}
        />
        <CurrencySetting />
        <SheetRow
          icon="scale-outline"
          title={t('settings.goals.units')}
          value={t(`settings.goals.${units}.short`)}
          chevron
          sheet={(onClose) => (
            <ChoiceSheet
              title={t('settings.goals.units')}
              choices={UNIT_CHOICES}
              value={units}
              onChoose={(chosen) => prefer({ units: chosen })}
              onClose={onClose}
            >
              <Text color="muted">{t('settings.goals.unitsNote')}</Text>
            </ChoiceSheet>
          )}
        />
      </Rows>
    </Section>
  );
}
