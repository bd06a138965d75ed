import type { ReactNode } from 'react';
import { nearestAchievements } from '../../../application/selectors/achievements';
import { Row, Rows, Section } from '../../../components/common';
import type { Achievement } from '../../../domain/progress/catalogue';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { Medal } from '../components/Medal';
import { type OpenAchievement, useAchievement } from './useAchievement';

function NearRow({ achievement, onOpen }: { achievement: Achievement; onOpen: OpenAchievement }): ReactNode {
  const { name, about, share, brief } = useAchievement(achievement);
  return (
    <Row
      leading={<Medal icon={achievement.icon} size={38} share={share} />}
      title={name}
      detail={about}
      value={brief}
      onPress={() => onOpen(achievement)}
    />
  );
}

export function NextUp({ onOpen }: { onOpen: OpenAchievement }): ReactNode {
  const nearest = useSelect(nearestAchievements);
  if (nearest.length === 0) return null;
  return (
    <Section title={t('progress.achievements.nearest')}>
      <Rows>
        {nearest.map((achievement) => (
          <NearRow key={achievement.code} achievement={achievement} onOpen={onOpen} />
        ))}
      </Rows>
    </Section>
  );
}
