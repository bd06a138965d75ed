import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BlankSlate } from '../../../components/common';
import { t } from '../../../i18n';
import { useCanTakePart } from '../hooks/useOnline';

export function EmptyFeed(): ReactNode {
  const navigation = useNavigation();
  const canTakePart = useCanTakePart();
  return (
    <BlankSlate
      icon="chatbubbles"
      title={t('community.feed.empty.title')}
      body={t('community.feed.empty.body')}
      action={{
        label: t('community.feed.empty.action'),
        disabled: !canTakePart,
        onPress: () => navigation.navigate('Compose'),
      }}
    />
  );
}
