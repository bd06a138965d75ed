import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../components/common';
import { AboveBar } from '../../../components/layout';
import type { ActivePhase } from '../../../domain/focus/timer';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, extent, lift, radius, space, tone } from '../../../theme';
import { phaseWords } from '../phaseWords';
import { useTimeLeft } from '../useTimeLeft';

function CountingPill({ active }: { active: ActivePhase }): ReactNode {
  const navigation = useNavigation();
  const left = useFormats().countdown(useTimeLeft(active));
  const phase = phaseWords(active);
  const isWork = active.phase === 'work';
  const icon = active.countdown.status === 'paused' ? 'pause' : isWork ? 'timer' : 'cafe';
  return (
    <Touchable
      label={t('focus.pill', { phase, left })}
      onPress={() => navigation.navigate('Focus')}
      style={[arrange.row, styles.pill, lift.floating]}
    >
      <Icon name={icon} color={isWork ? 'accent' : 'good'} />
      <Text kind="button" tabular>
        {left}
      </Text>
      <Text kind="caption" color="onAccentSoft" numberOfLines={1} style={arrange.shrink}>
        {phase}
      </Text>
    </Touchable>
  );
}

/** Leads back to a phase that is under way, from any tab. */
export function TimerPill(): ReactNode {
  const active = useSelect(({ focusTimer }) => focusTimer.active);
  if (!active) return null;
  return (
    <AboveBar side="start">
      <CountingPill active={active} />
    </AboveBar>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '75%',
    minHeight: extent.touch,
    marginBottom: (extent.plus - extent.touch) / 2,
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: tone.accent,
    backgroundColor: tone.accentSoft,
  },
});
