import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/common';
import type { Countdown } from '../../../domain/focus/timer';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { arrange, radius, space, tone } from '../../../theme';

const ICONS = {
  start: 'play',
  resume: 'play',
  pause: 'pause',
  stop: 'stop',
  skip: 'play-skip-forward',
} as const;

function Control({
  command,
  isMain,
  disabled,
}: {
  command: keyof typeof ICONS;
  isMain?: boolean;
  disabled?: boolean;
}): ReactNode {
  const send = useSend();
  return (
    <Touchable
      label={t(`focus.${command}`)}
      disabled={disabled}
      onPress={() => send({ type: `focus/${command}` })}
      style={[arrange.centre, arrange.tightStack]}
    >
      <View style={[arrange.centre, styles.disc, isMain && styles.main]}>
        <Icon name={ICONS[command]} size={isMain ? 34 : 22} color={isMain ? 'onAccent' : 'text'} />
      </View>
      <Text kind="caption" color="muted">
        {t(`focus.${command}`)}
      </Text>
    </Touchable>
  );
}

export function TimerControls({ status }: { status?: Countdown['status'] }): ReactNode {
  return (
    <View style={[arrange.centre, styles.controls]}>
      <Control command="stop" disabled={!status} />
      <Control command={status === 'running' ? 'pause' : status === 'paused' ? 'resume' : 'start'} isMain />
      <Control command="skip" disabled={!status} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: space.xl + space.sm },
  disc: { width: 56, height: 56, borderRadius: radius.round, backgroundColor: tone.raised },
  main: { width: 80, height: 80, backgroundColor: tone.accent },
});
