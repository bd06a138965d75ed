import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { LiveText, Text } from '../../../components/common';
import { MS_IN_MINUTE } from '../../../domain/calendar/wallClock';
import type { FocusTimer } from '../../../domain/focus/timer';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { gradient, tone } from '../../../theme';
import { phaseWords } from '../phaseWords';
import { useTimeLeft } from '../useTimeLeft';
import { Ring } from './Ring';

const RESTING = [tone.low, tone.good] as const;

export function TimerDial({ timer: { active, cyclesDone } }: { timer: FocusTimer }): ReactNode {
  const formats = useFormats();
  const { width, height } = useWindowDimensions();
  const { workMin, cyclesBeforeLong } = useSelect(({ focusSettings }) => focusSettings);
  const left = useTimeLeft(active);
  const size = Math.round(Math.max(220, Math.min(width * 0.76, height * 0.4, 340)));
  const phase = active?.phase ?? 'work';
  const cycle = Math.max(1, Math.min(cyclesDone + Number(phase === 'work'), cyclesBeforeLong));

  return (
    <Ring
      size={size}
      share={active ? left / (active.plannedSec * 1000) : 1}
      colors={phase === 'work' ? gradient.xp : RESTING}
    >
      <LiveText kind="label" color={phase === 'work' ? 'accent' : 'good'} maxFontSizeMultiplier={1.3}>
        {phaseWords(active)}
      </LiveText>
      <Text
        role="timer"
        kind="figure"
        tabular
        allowFontScaling={false}
        style={{ fontSize: size * 0.22, lineHeight: size * 0.26 }}
      >
        {formats.countdown(active ? left : workMin * MS_IN_MINUTE)}
      </Text>
      <Text kind="caption" color="muted" maxFontSizeMultiplier={1.3}>
        {t('focus.cycle', { cycle, total: cyclesBeforeLong })}
      </Text>
    </Ring>
  );
}
