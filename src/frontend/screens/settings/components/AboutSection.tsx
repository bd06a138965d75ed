import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row, Rows, Section } from '../../../components/common';
import { useServices } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { ContactRow } from './ContactRow';

export function AboutSection(): ReactNode {
  const navigation = useNavigation();
  const { about, openLink } = useServices();
  return (
    <Section title={t('settings.about.title')}>
      <Rows>
        <Row
          icon="lock-closed-outline"
          title={t('settings.privacy.title')}
          detail={t('settings.privacy.about')}
          chevron
          onPress={() => navigation.navigate('Privacy')}
        />
        {about.contact && <ContactRow contact={about.contact} openLink={openLink} />}
        <Row icon="information-circle-outline" title={t('settings.about.version')} value={about.version} />
      </Rows>
    </Section>
  );
}
