import type { ReactNode } from 'react';
import { type IconName, IconTile, Row, Rows, TickMark } from '../../../components/common';
import { toggled } from '../../../domain/common/lists';
import { FOCUS_AREAS, type FocusArea } from '../../../domain/profile/profile';
import { t } from '../../../i18n';

const ICONS: Record<FocusArea, IconName> = {
  habits: 'flame',
  tasks: 'checkbox',
  body: 'barbell',
  finance: 'wallet',
};

interface FocusAreaChoiceProps {
  value: readonly FocusArea[];
  onChange: (areas: FocusArea[]) => void;
}

export function FocusAreaChoice({ value, onChange }: FocusAreaChoiceProps): ReactNode {
  return (
    <Rows>
      {FOCUS_AREAS.map((area) => (
        <Row
          key={area}
          role="checkbox"
          aria-checked={value.includes(area)}
          leading={<IconTile name={ICONS[area]} size={48} />}
          title={t(`onboarding.areas.${area}.name`)}
          titleKind="strong"
          detail={t(`onboarding.areas.${area}.about`)}
          value={<TickMark checked={value.includes(area)} />}
          onPress={() => onChange(toggled(value, area))}
        />
      ))}
    </Rows>
  );
}
