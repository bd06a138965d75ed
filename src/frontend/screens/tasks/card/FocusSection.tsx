import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile, Row, Rows, Section, Text } from '../../../components/common';
import { focusOnTask } from '../../../domain/focus/taskFocus';
import type { ActivePhase } from '../../../domain/focus/timer';
import { XP_FOR } from '../../../domain/xp/ledger';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { phaseWords } from '../../focus/phaseWords';
import { sessionLength, sessionStart, sessionsEarned } from '../../focus/sessionWords';
import { useTimeLeft } from '../../focus/useTimeLeft';

const RECENT_SESSIONS = 5;

function LiveCountdown({ active }: { active: ActivePhase }): ReactNode {
  const navigation = useNavigation();
  const left = useFormats().countdown(useTimeLeft(active));
  const title = phaseWords(active);
  return (
    <Row
      chevron
      icon="timer-outline"
      title={title}
      titleColor="accent"
      label={`${title}, ${left}`}
      value={
        <Text kind="heading" color="accent" tabular>
          {left}
        </Text>
      }
      onPress={() => navigation.navigate('Focus', undefined, { pop: true })}
    />
  );
}

export function FocusSection({ taskId }: { taskId: string }): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const { seconds, completedCount, sessions } = useSelect(({ focusSessions }) =>
    focusOnTask(focusSessions, taskId),
  );
  const active = useSelect(({ focusTimer }) => (focusTimer.taskId === taskId ? focusTimer.active : null));
  const summary =
    sessions.length === 0
      ? { title: t('tasks.focus.none'), detail: t('tasks.focus.noneHint', { xp: XP_FOR.focus }) }
      : {
          title: t('tasks.focus.total', { time: formats.timeSpent(seconds) }),
          detail: sessionsEarned(completedCount, formats),
        };
  return (
    <Section title={t('tasks.focus.label')}>
      <Rows>
        {active && <LiveCountdown active={active} />}
        {(sessions.length > 0 || !active) && (
          <Row
            {...summary}
            titleKind={sessions.length > 0 ? 'heading' : 'label'}
            value={<IconTile name="timer" />}
          />
        )}
        {sessions.slice(0, RECENT_SESSIONS).map((session) => (
          <Row
            key={session.id}
            titleKind="body"
            title={sessionStart(session, today, formats)}
            value={sessionLength(session, formats)}
          />
        ))}
      </Rows>
    </Section>
  );
}
