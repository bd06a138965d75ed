import type { DayStats } from '../../../../contract/schemas/posts';
import type { IconName } from '../../../components/common';
import { t } from '../../../i18n';
import type { Formats } from '../../../i18n/formats';
import type { Tone } from '../../../theme';

interface StatFact {
  icon: IconName;
  color: Tone;
  count: number;
  words: string;
}

export const statFacts = ({ xp, habitsDone, tasksDone }: DayStats, formats: Formats): StatFact[] => [
  { icon: 'flash', color: 'accent', count: xp, words: t('common.xp', { xp: formats.number(xp) }) },
  {
    icon: 'flame-outline',
    color: 'muted',
    count: habitsDone,
    words: t('community.habits', { count: habitsDone }),
  },
  {
    icon: 'checkbox-outline',
    color: 'muted',
    count: tasksDone,
    words: t('community.tasks', { count: tasksDone }),
  },
];

/** "60 XP · 2 habits · 2 tasks". */
export const statLine = (stats: DayStats, formats: Formats): string =>
  statFacts(stats, formats)
    .map(({ words }) => words.replaceAll(' ', '\u00a0'))
    .join(' · ');
