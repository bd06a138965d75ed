import type { ReactNode } from 'react';
import { taskById } from '../../../application/selectors/tasks';
import { Row, Rows, Section } from '../../../components/common';
import { latestSessions } from '../../../domain/focus/statistics';
import type { FocusSession } from '../../../domain/focus/timer';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';

const SESSIONS_SHOWN = 10;

function SessionRow({ taskId, date, time, actualSec, completed }: FocusSession): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const title = useSelect((state) => taskById(state, taskId)?.title);
  const spent = formats.timeSpent(actualSec);
  return (
    <Row
      title={title || t(taskId ? 'focus.task.deleted' : 'focus.task.none')}
      detail={`${formats.nearDay(date, today)}, ${formats.time(time)}`}
      value={completed ? spent : t('tasks.focus.stopped', { time: spent })}
    />
  );
}

export function LatestSessions(): ReactNode {
  const sessions = useSelect(({ focusSessions }) => latestSessions(focusSessions, SESSIONS_SHOWN));
  return (
    <Section title={t('focus.stats.latest')}>
      <Rows>
        {sessions.map((session) => (
          <SessionRow key={session.id} {...session} />
        ))}
      </Rows>
    </Section>
  );
}
