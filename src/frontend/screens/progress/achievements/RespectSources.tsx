import type { ReactNode } from 'react';
import { DAILY_RESPECT_CAP } from '../../../../contract/limits';
import { IconTile, Row, Rows, Section, Text } from '../../../components/common';
import {
  ACHIEVEMENT_REWARD,
  respectFromAchievements,
  respectFromReactions,
} from '../../../domain/progress/respect';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';

export function RespectSources(): ReactNode {
  const formats = useFormats();
  const fromAchievements = useSelect(respectFromAchievements);
  const fromReactions = useSelect(respectFromReactions);
  return (
    <Section title={t('progress.respect')} aside={t('progress.respectFrom.neverFalls')}>
      <Rows>
        <Row
          leading={<IconTile name="shield-checkmark" />}
          title={t('progress.respectFrom.achievements')}
          detail={t('progress.respectFrom.achievementsHint', ACHIEVEMENT_REWARD)}
          value={<Text kind="heading">{formats.number(fromAchievements)}</Text>}
        />
        <Row
          leading={<IconTile name="people" />}
          title={t('progress.respectFrom.reactions')}
          detail={t('progress.respectFrom.reactionsHint', { most: DAILY_RESPECT_CAP })}
          value={<Text kind="heading">{formats.number(fromReactions)}</Text>}
        />
      </Rows>
    </Section>
  );
}
