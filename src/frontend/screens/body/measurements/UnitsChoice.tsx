import type { ReactNode } from 'react';
import { Section, Segments } from '../../../components/common';
import { UNIT_SYSTEMS } from '../../../domain/profile/profile';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';

/** The app's own setting, here for whoever finds that the region guessed wrong. */
export function UnitsChoice(): ReactNode {
  const send = useSend();
  const chosen = useSelect(({ profile }) => profile.units);
  return (
    <Section title={t('body.units.label')}>
      <Segments
        equalWidths
        label={t('body.units.label')}
        segments={UNIT_SYSTEMS.map((value) => ({ value, label: t(`body.units.${value}`) }))}
        value={chosen}
        onChange={(units) => send({ type: 'profile/setPreferences', changes: { units } })}
      />
    </Section>
  );
}
