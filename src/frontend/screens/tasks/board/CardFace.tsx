import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components/common';
import type { Task } from '../../../domain/tasks/task';
import { t } from '../../../i18n';
import { arrange, radius, space, tone } from '../../../theme';
import type { CardFacts } from './useCardFacts';

export function CardFace({
  task: { title, priority, award },
  facts,
}: {
  task: Task;
  facts: CardFacts;
}): ReactNode {
  return (
    <View style={styles.face}>
      <View style={[arrange.tightRow, styles.top]}>
        <Icon name="flag" size={14} color={priority} />
        <Text kind="caption" color={priority} style={arrange.fill}>
          {t(`tasks.priority.${priority}`)}
        </Text>
        <Text kind="caption" color={award ? 'gold' : 'muted'}>
          {facts.xp}
        </Text>
      </View>
      <View style={styles.titleRow}>
        <View style={[styles.stripe, { backgroundColor: tone[priority] }]} />
        <Text kind="strong" style={arrange.fill}>
          {title}
        </Text>
      </View>
      {facts.details.length > 0 && (
        <View style={styles.details}>
          {facts.details.map(({ icon, text, color = 'muted' }) => (
            <View key={icon} style={arrange.tightRow}>
              <Icon name={icon} size={14} color={color} />
              <Text kind="caption" color={color}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { gap: 5, paddingHorizontal: space.lg, paddingVertical: 13 },
  top: { paddingRight: space.gutter },
  titleRow: { flexDirection: 'row', gap: space.sm },
  stripe: { width: 4, marginVertical: 1, borderRadius: radius.round },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
