import { type ReactNode, useState } from 'react';
import { unlockedCount } from '../../../application/selectors/achievements';
import { Figures } from '../../../components/common';
import { Body, Screen } from '../../../components/layout';
import { ACHIEVEMENT_GROUPS, type Achievement } from '../../../domain/progress/catalogue';
import { weeksWon } from '../../../domain/progress/measures';
import { respectOf } from '../../../domain/progress/respect';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { ChallengeCard } from '../challenges/ChallengeCard';
import { LatestWeeks } from '../challenges/LatestWeeks';
import { AchievementSheet } from './AchievementSheet';
import { MedalGrid } from './MedalGrid';
import { RespectSources } from './RespectSources';
import { WithinReach } from './WithinReach';

function Honours(): ReactNode {
  const formats = useFormats();
  const respect = useSelect(respectOf);
  const unlocked = useSelect(unlockedCount);
  const weeks = useSelect(weeksWon);
  return (
    <Figures
      figures={[
        { label: t('progress.respect'), value: formats.number(respect), color: 'gold' },
        { label: t('progress.achievements.unlocked'), value: formats.number(unlocked) },
        { label: t('progress.achievements.weeksWon'), value: formats.number(weeks) },
      ]}
    />
  );
}

export function AchievementsScreen(): ReactNode {
  const [opened, setOpened] = useState<Achievement>();
  return (
    <Screen title={t('progress.achievements.title')}>
      <Body>
        <ChallengeCard />
        <Honours />
        <WithinReach onOpen={setOpened} />
        <LatestWeeks />
        {ACHIEVEMENT_GROUPS.map(({ name, rules }) => (
          <MedalGrid
            key={name}
            title={t(`progress.achievements.groups.${name}`)}
            achievements={rules}
            onOpen={setOpened}
          />
        ))}
        <RespectSources />
      </Body>
      {opened && <AchievementSheet achievement={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
