import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile, Row } from '../../../components/common';
import { secondsTrained, setsDone } from '../../../domain/body/history';
import type { WorkoutSession } from '../../../domain/body/records';
import { useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';

export function PastWorkoutRow({ session }: { session: WorkoutSession }): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const facts = [
    formats.nearDay(session.date, useToday()),
    formats.timeSpent(secondsTrained(session)),
    t('body.set.count', { count: setsDone(session) }),
  ];
  return (
    <Row
      chevron
      leading={<IconTile name="barbell" />}
      title={session.name}
      detail={facts.join(' · ')}
      label={[facts[0], session.name, ...facts.slice(1)].join(', ')}
      onPress={() => navigation.navigate('WorkoutSummary', { id: session.id })}
    />
  );
}
