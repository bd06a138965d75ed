import type { ReactNode } from 'react';
import { View } from 'react-native';
import { habitsOfToday, tickedTodayCount } from '../../../application/selectors/habits';
import { HeroCard, Icon, ProgressBar, Text } from '../../../components/common';
import { XP_FOR } from '../../../domain/xp/ledger';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';

const ICONS = { rest: 'cafe', underWay: 'flame', allDone: 'checkmark-circle' } as const;

export function DaySummary(): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const total = useSelect((state) => habitsOfToday(state).length);
  const done = useSelect(tickedTodayCount);
  const stage = total === 0 ? 'rest' : done < total ? 'underWay' : 'allDone';
  const xp = formats.number(XP_FOR.habit * (stage === 'allDone' ? done : total - done));
  return (
    <HeroCard>
      <View style={arrange.spread}>
        <View style={arrange.fill}>
          <Text kind="caption" color="onHero">
            {formats.longDay(today, today)}
          </Text>
          <Text kind="title">{t(`habits.summary.${stage}.title`, { done, total })}</Text>
        </View>
        <Icon name={ICONS[stage]} size={32} color="accent" />
      </View>
      {total > 0 && <ProgressBar thick label={t('habits.summary.bar')} value={done} max={total} />}
      <Text kind="caption" color="onHero">
        {t(`habits.summary.${stage}.body`, { xp })}
      </Text>
    </HeroCard>
  );
}
