import type { ReactNode } from 'react';
import { Row, Rows, Segments, Stepper, Text } from '../../../components/common';
import { Sheet } from '../../../components/sheets';
import { FOCUS_RANGES, FOCUS_SETTING_NAMES, type FocusSettings } from '../../../domain/focus/timer';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';

/** Common lengths of work with breaks to match, so that any length is a few steps away. */
const RHYTHMS = [
  { workMin: 15, shortMin: 3, longMin: 10 },
  { workMin: 25, shortMin: 5, longMin: 15 },
  { workMin: 50, shortMin: 10, longMin: 30 },
  { workMin: 90, shortMin: 20, longMin: 45 },
];

export function TimerSettingsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const send = useSend();
  const formats = useFormats();
  const settings = useSelect(({ focusSettings }) => focusSettings);
  const isUnderWay = useSelect(({ focusTimer }) => focusTimer.active !== null);
  const configure = (changes: Partial<FocusSettings> = {}): unknown =>
    send({ type: 'focus/configure', changes });
  const inMinutes = (minutes: number): string => t('common.minutes', { minutes: formats.number(minutes) });

  return (
    <Sheet title={t('focus.settings.title')} onClose={onClose}>
      <Segments
        equalWidths
        label={t('focus.settings.rhythm')}
        segments={RHYTHMS.map(({ workMin }, index) => ({ value: index, label: inMinutes(workMin) }))}
        value={RHYTHMS.findIndex(
          ({ workMin, shortMin, longMin }) =>
            workMin === settings.workMin && shortMin === settings.shortMin && longMin === settings.longMin,
        )}
        onChange={(index) => configure(RHYTHMS[index])}
      />
      <Rows>
        {FOCUS_SETTING_NAMES.map((name) => (
          <Row
            key={name}
            title={t(`focus.settings.${name}`)}
            value={
              <Stepper
                label={t(`focus.settings.${name}`)}
                value={settings[name]}
                text={
                  name === 'cyclesBeforeLong' ? formats.number(settings[name]) : inMinutes(settings[name])
                }
                range={FOCUS_RANGES[name]}
                onChange={(value) => configure({ [name]: value })}
              />
            }
          />
        ))}
      </Rows>
      <Text kind="caption" color="muted" centred>
        {t(isUnderWay ? 'focus.settings.fromNextPhase' : 'focus.settings.saved')}
      </Text>
    </Sheet>
  );
}
