import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Body, Screen } from '../../components/layout';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';
import { space } from '../../theme';
import { LinkedTask } from './components/LinkedTask';
import { TimerControls } from './components/TimerControls';
import { TimerDial } from './components/TimerDial';

export function FocusScreen(): ReactNode {
  const timer = useSelect(({ focusTimer }) => focusTimer);
  useScreenAwake(timer.active?.countdown.status === 'running');
  return (
    <Screen title={t('focus.title')}>
      <Body>
        <View style={styles.stage}>
          <TimerDial timer={timer} />
          <LinkedTask taskId={timer.taskId} offersCompletion={timer.workCompleted} />
          <TimerControls status={timer.active?.countdown.status} />
        </View>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'space-evenly', gap: space.xl, maxHeight: 720 },
});
