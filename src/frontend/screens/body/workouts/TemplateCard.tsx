import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Icon, Text, Touchable } from '../../../components/common';
import { announce } from '../../../components/feedback/snack';
import type { WorkoutTemplate } from '../../../domain/body/records';
import { sumOf } from '../../../domain/common/lists';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { explain } from '../../../i18n/explain';
import { arrange, space } from '../../../theme';

export function TemplateCard({ template: { id, name, items } }: { template: WorkoutTemplate }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const size = [
    t('body.exercise.count', { count: items.length }),
    t('body.set.count', { count: sumOf(items, ({ sets }) => sets) }),
  ].join(' · ');

  function start(): void {
    const outcome = send({ type: 'workout/start', templateId: id });
    if (outcome.refused) announce(explain(outcome));
    else navigation.navigate('LiveWorkout');
  }

  return (
    <Card style={arrange.row}>
      <Touchable
        still
        label={`${name}, ${size}`}
        onPress={() => navigation.navigate('WorkoutBuilder', { id })}
        style={[arrange.fill, styles.words]}
      >
        <View>
          <View style={arrange.tightRow}>
            <Text kind="button" style={arrange.shrink}>
              {name}
            </Text>
            <Icon name="chevron-forward" size={16} color="muted" />
          </View>
          <Text kind="chip" color="accent">
            {size}
          </Text>
        </View>
        <Text kind="caption" color="muted" numberOfLines={2}>
          {items.map((item) => item.name).join(', ')}
        </Text>
      </Touchable>
      <Button
        small
        look="secondary"
        icon="play"
        text={t('body.template.start')}
        label={t('body.template.startNamed', { name })}
        onPress={start}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ words: { gap: space.xs } });
