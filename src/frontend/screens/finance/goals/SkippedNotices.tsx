import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, Icon, Text } from '../../../components/common';
import { skippedContributions } from '../../../domain/finance/goals';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';
import { useBooks } from '../useBooks';
import { GoalMoveButton } from './GoalMoveButton';

export function SkippedNotices(): ReactNode {
  const send = useSend();
  const formats = useFormats();
  const books = useBooks();
  return skippedContributions(books).map(({ goal, since, count }) => (
    <Card key={goal.id} style={arrange.stack}>
      <View role="status" style={arrange.row}>
        <Icon name="alert-circle" color="accent" />
        <Text kind="caption" style={arrange.fill}>
          {t('finance.goals.skipped', { count, name: goal.name, date: formats.date(since, books.today) })}
        </Text>
      </View>
      <View style={arrange.wrap}>
        <GoalMoveButton goal={goal} way="makeUp" />
        <Button
          small
          look="secondary"
          label={t('finance.goals.dismiss')}
          onPress={() => send({ type: 'financeGoal/dismissSkipped', id: goal.id })}
        />
      </View>
    </Card>
  ));
}
