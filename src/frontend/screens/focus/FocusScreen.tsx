import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/common';
import { Body, HeaderPill, Screen } from '../../components/layout';
import { useAlertsDenied } from '../../hooks/useAlertsDenied';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';
import { space } from '../../theme';
import { LinkedTask } from './components/LinkedTask';
import { TaskChoice } from './components/TaskChoice';
import { TimerControls } from './components/TimerControls';
import { TimerDial } from './components/TimerDial';
import { TimerSettingsSheet } from './components/TimerSettingsSheet';

export function FocusScreen(): ReactNode {
  const navigation = useNavigation();
  const timer = useSelect(({ focusTimer }) => focusTimer);
  const isSilent = useAlertsDenied();
  const [showsSettings, setShowsSettings] = useState(false);
  const status = timer.active?.countdown.status;
  useScreenAwake(status === 'running');

  const pill = (
    <HeaderPill
      buttons={[
        {
          label: t('focus.stats.open'),
          icon: 'stats-chart-outline',
          onPress: () => navigation.navigate('FocusStats'),
        },
        { label: t('focus.settings.open'), icon: 'options-outline', onPress: () => setShowsSettings(true) },
      ]}
    />
  );
  return (
    <Screen title={t('focus.title')} trailing={pill}>
      <Body>
        <View style={styles.stage}>
          <TimerDial timer={timer} />
          <View style={styles.subject}>
            <LinkedTask timer={timer} />
            {!status && <TaskChoice taskId={timer.taskId} />}
          </View>
          <TimerControls status={status} />
        </View>
        {isSilent && <Banner icon="notifications-off-outline" text={t('focus.silent')} />}
      </Body>
      {showsSettings && <TimerSettingsSheet onClose={() => setShowsSettings(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'space-evenly', gap: space.md, maxHeight: 680 },
  // Room for a title, an item and the choice of task, so that the controls stay under the thumb.
  subject: { minHeight: 120, justifyContent: 'center', gap: space.xs },
});
