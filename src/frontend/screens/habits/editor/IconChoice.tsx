import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cellWidth } from '../../../components/calendar/GridCell';
import { Icon, Section, Touchable } from '../../../components/common';
import { HABIT_ICONS, type HabitIcon } from '../../../domain/habits/habit';
import { t } from '../../../i18n';
import { arrange, radius, tone } from '../../../theme';

export function IconChoice({
  value,
  onChange,
}: {
  value: HabitIcon;
  onChange: (icon: HabitIcon) => void;
}): ReactNode {
  return (
    <Section title={t('habits.editor.icon')}>
      <View role="radiogroup" aria-label={t('habits.editor.icon')} style={styles.grid}>
        {HABIT_ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            label={t(`habits.icons.${icon}`)}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={styles.cell}
          >
            <View style={[arrange.centre, styles.face, icon === value && styles.chosen]}>
              <Icon name={icon} color={icon === value ? 'onAccent' : 'muted'} />
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: cellWidth(6), padding: 3 },
  face: { height: 42, borderRadius: radius.control, backgroundColor: tone.card },
  chosen: { backgroundColor: tone.accent },
});
