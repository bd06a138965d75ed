import type { ReactNode } from 'react';
import { taskById } from '../../../application/selectors/tasks';
import type { State } from '../../../application/state';
import { type IconName, IconTile, Row, Text } from '../../../components/common';
import { monthOf } from '../../../domain/calendar/month';
import { rowsIn } from '../../../domain/common/byMonth';
import { findById } from '../../../domain/common/lists';
import { achievementByCode } from '../../../domain/progress/catalogue';
import { challengeOn } from '../../../domain/progress/challenge';
import type { XpEvent } from '../../../domain/xp/ledger';
import { useServices } from '../../../hooks/useRuntime';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { Medal } from '../components/Medal';
import { challengeWords } from '../challengeWords';
import { SOURCE_ICONS } from './sourceIcons';

interface Earner {
  name?: string;
  icon?: IconName;
}

function earnerOf(state: State, { sourceType, sourceId, date }: XpEvent): Earner {
  switch (sourceType) {
    case 'habit':
      return findById(state.habits, sourceId) ?? { name: t('progress.history.deletedHabit') };
    case 'task':
      return { name: taskById(state, sourceId)?.title ?? t('progress.history.deletedTask') };
    case 'focus': {
      const session = findById(rowsIn(state.focusSessions, monthOf(date)), sourceId);
      return { name: taskById(state, session?.taskId ?? null)?.title };
    }
    case 'challenge': {
      const challenge = challengeOn(state.challenges, date);
      return { name: challenge && challengeWords('aim', challenge) };
    }
    case 'achievement': {
      const achievement = achievementByCode(sourceId);
      return { name: achievement && t(`achievements.${achievement.code}.name`), icon: achievement?.icon };
    }
  }
}

export function XpEventRow({ event }: { event: XpEvent }): ReactNode {
  const { clock } = useServices();
  const formats = useFormats();
  const today = useToday();
  const { sourceType, xp, date, createdAt } = event;
  const earner = useSelect((state) => earnerOf(state, event));
  const icon = earner.icon ?? SOURCE_ICONS[sourceType];
  const kind = t(xp < 0 ? 'progress.history.reopened' : `progress.history.source.${sourceType}`);
  const { day, time } = clock.wallClockAt(createdAt);
  const when =
    day === date ? formats.time(time) : t('progress.history.recordedOn', { day: formats.date(day, today) });
  const isHonour = sourceType === 'achievement' || sourceType === 'challenge';
  return (
    <Row
      leading={
        isHonour ? (
          <Medal icon={icon} size={36} />
        ) : (
          <IconTile name={icon} color={xp < 0 ? 'muted' : 'accent'} />
        )
      }
      title={earner.name || kind}
      detail={[earner.name && kind, sourceType !== 'challenge' && when].filter(Boolean).join(' · ')}
      value={
        <Text kind="label" tabular color={xp < 0 ? 'muted' : 'gold'}>
          {t('common.xp', { xp: formats.signed(xp) })}
        </Text>
      }
    />
  );
}
