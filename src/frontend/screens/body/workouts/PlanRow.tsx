import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Row, Stepper, Text } from '../../../components/common';
import { ReorderButtons } from '../../../components/drag/ReorderButtons';
import { REST_STEP_SEC, repStepOf } from '../../../domain/body/exercises';
import { BODY_RANGES, type TemplateItem } from '../../../domain/body/records';
import { t } from '../../../i18n';
import { arrange, space } from '../../../theme';
import { NumberBadge } from '../components/NumberBadge';
import { countName, inSeconds, planInWords } from '../workoutWords';

interface PlanControlsProps {
  item: TemplateItem;
  place: { index: number; count: number };
  onChange: (changes: Partial<TemplateItem>) => void;
  onMove: (step: number) => void;
  onRemove: () => void;
}

function PlanControls({ item, place, onChange, onMove, onRemove }: PlanControlsProps): ReactNode {
  const parts = [
    { part: 'sets', label: t('body.set.sets'), step: 1, min: 1, text: String(item.sets) },
    {
      part: 'reps',
      label: countName(item.timed),
      step: repStepOf(item),
      min: repStepOf(item),
      text: String(item.reps),
    },
    {
      part: 'restSec',
      label: t('body.rest.title'),
      step: REST_STEP_SEC,
      min: 0,
      text: inSeconds(item.restSec),
    },
  ] as const;
  return (
    <View style={styles.controls}>
      {parts.map(({ part, min, ...stepper }) => (
        <View key={part} style={arrange.spread}>
          <Text color="muted" style={arrange.shrink}>
            {stepper.label}
          </Text>
          <Stepper
            {...stepper}
            value={item[part]}
            range={{ ...BODY_RANGES[part], min }}
            onChange={(value) => onChange({ [part]: value })}
          />
        </View>
      ))}
      <ReorderButtons
        place={place}
        onMove={onMove}
        removeLabel={t('body.template.removeExercise')}
        onRemove={onRemove}
      />
    </View>
  );
}

interface PlanRowProps extends PlanControlsProps {
  grip: ReactNode;
  isOpen: boolean;
  onToggle: () => void;
}

export function PlanRow({ grip, isOpen, onToggle, ...controls }: PlanRowProps): ReactNode {
  const { item, place } = controls;
  return (
    <>
      {place.index > 0 && <Divider inset />}
      <Row
        leading={<NumberBadge number={place.index + 1} isLit={isOpen} />}
        title={item.name}
        detail={planInWords(item)}
        aria-expanded={isOpen}
        onPress={onToggle}
        after={grip}
      />
      {isOpen && <PlanControls {...controls} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
