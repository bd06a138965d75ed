import { type ReactNode, useState } from 'react';
import { latestAchievements, unlockedCount } from '../../../application/selectors/achievements';
import { BelowFold, Figures } from '../../../components/common';
import { Body, Screen } from '../../../components/layout';
import { ACHIEVEMENTS, ACHIEVEMENT_GROUPS, type Achievement } from '../../../domain/progress/catalogue';
import { weeksWon } from '../../../domain/progress/measures';
import { respectOf } from '../../../domain/progress/respect';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { ChallengeCard } from '../challenges/ChallengeCard';
import { LatestWeeks } from '../challenges/LatestWeeks';
import { AchievementSheet } from './AchievementSheet';
import { MedalGrid } from './MedalGrid';
import { NextUp } from './NextUp';
import { RespectSources } from './RespectSources';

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
  const latest = useSelect(latestAchievements);
  return (
    <Screen title={t('progress.achievements.title')}>
      <Body>
        <ChallengeCard />
        <Honours />
        {latest.length > 0 && (
          <MedalGrid
            title={t('progress.achievements.latest')}
            achievements={ACHIEVEMENTS}
            highlights={latest}
            onOpen={setOpened}
          />
        )}
        <NextUp onOpen={setOpened} />
        <BelowFold>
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
        </BelowFold>
      </Body>
      {opened && <AchievementSheet achievement={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
