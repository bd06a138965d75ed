import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BlankSlate } from '../../../components/common';
import { t } from '../../../i18n';
import { useOnline } from '../hooks/useOnline';

export function SignInPrompt(): ReactNode {
  const navigation = useNavigation();
  const isOnline = useOnline();
  return (
    <BlankSlate
      icon="people"
      title={t('community.prompt.title')}
      body={t('community.prompt.body')}
      action={{
        label: t('community.prompt.action'),
        disabled: !isOnline,
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
