import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BelowFold, Rows, Section } from '../../components/common';
import { Body, Screen } from '../../components/layout';
import { t } from '../../i18n';
import { AccountSettings } from '../community/AccountSettings';
import { BackupAge } from './backup/BackupAge';
import { BackupRow } from './backup/BackupRow';
import { EraseRow } from './backup/EraseRow';
import { RestoreRow } from './backup/RestoreRow';
import { useRunningData } from './backup/useRunningData';
import { AboutSection } from './components/AboutSection';
import { GoalsSection } from './components/GoalsSection';
import { ProfileCard } from './components/ProfileCard';
import { RemindersSection } from './components/RemindersSection';

export function PreferencesScreen(): ReactNode {
  const navigation = useNavigation();
  const data = useRunningData();
  // The tabs start afresh, so that none holds on to a record that the restore took away.
  const startAtHome = (): void => navigation.dispatch(CommonActions.reset({ routes: [{ name: 'Tabs' }] }));
  return (
    <Screen title={t('settings.title')}>
      <Body>
        <ProfileCard />
        <GoalsSection />
        <RemindersSection />
        <BelowFold>
          <Section title={t('settings.backup.title')}>
            <Rows>
              <BackupAge />
              <BackupRow kind="full" icon="archive-outline" />
              <BackupRow kind="records" icon="document-text-outline" />
              <RestoreRow data={data} onRestored={startAtHome} />
            </Rows>
          </Section>
          <AccountSettings />
          <AboutSection />
          <Rows>
            <EraseRow data={data} />
          </Rows>
        </BelowFold>
      </Body>
    </Screen>
  );
}
