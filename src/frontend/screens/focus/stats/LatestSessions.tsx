import type { ReactNode } from 'react';
import { taskById } from '../../../application/selectors/tasks';
import { Row, Rows, Section } from '../../../components/common';
import { latestRows } from '../../../domain/common/byMonth';
import type { FocusSession } from '../../../domain/focus/timer';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { sessionLength, sessionStart } from '../sessionWords';

const SESSIONS_SHOWN = 10;

function SessionRow(session: FocusSession): ReactNode {
  const { taskId } = session;
  const formats = useFormats();
  const today = useToday();
  const title = useSelect((state) => taskById(state, taskId)?.title);
  return (
    <Row
      title={title || t(taskId ? 'focus.task.deleted' : 'focus.task.none')}
      detail={sessionStart(session, today, formats)}
      value={sessionLength(session, formats)}
    />
  );
}

export function LatestSessions(): ReactNode {
  const sessions = useSelect(({ focusSessions }) => latestRows(focusSessions, SESSIONS_SHOWN));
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
