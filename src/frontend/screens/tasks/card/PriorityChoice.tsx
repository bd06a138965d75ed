import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Section, Text, Touchable, cardLook } from '../../../components/common';
import { PRIORITIES, type Task } from '../../../domain/tasks/task';
import { XP_FOR } from '../../../domain/xp/ledger';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, space, tone } from '../../../theme';
import { useIsNarrow } from '../../../theme/useRoom';

export function PriorityChoice({ id, priority: chosen }: Pick<Task, 'id' | 'priority'>): ReactNode {
  const send = useSend();
  const formats = useFormats();
  const isNarrow = useIsNarrow();
  return (
    <Section title={t('tasks.priority.label')}>
      <View role="radiogroup" aria-label={t('tasks.priority.label')} style={arrange.wrap}>
        {PRIORITIES.map((priority) => {
          const name = t(`tasks.priority.${priority}`);
          const xp = t('common.xp', { xp: formats.signed(XP_FOR.task[priority]) });
          return (
            <Touchable
              key={priority}
              role="radio"
              label={`${name}, ${xp}`}
              aria-checked={priority === chosen}
              onPress={() => send({ type: 'task/choose', id, details: { priority } })}
              style={[
                cardLook.surface,
                styles.choice,
                !isNarrow && styles.even,
                priority === chosen && { borderColor: tone[priority], backgroundColor: tone.raised },
              ]}
            >
              <View style={styles.name}>
                <Icon name="flag" size={14} color={priority} />
                <Text kind="label">{name}</Text>
              </View>
              <Text kind="caption" color="muted">
                {xp}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, minWidth: '28%', paddingHorizontal: space.md, paddingVertical: 10 },
  even: { flexBasis: 0, paddingRight: space.xs },
  name: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
