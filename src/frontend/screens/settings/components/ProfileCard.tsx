import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { levelOf } from '../../../application/selectors/rewards';
import { Divider, HeroCard, Text } from '../../../components/common';
import { Mark } from '../../../components/common/Mark';
import { respectOf } from '../../../domain/progress/respect';
import { totalXp } from '../../../domain/xp/ledger';
import { useServices } from '../../../hooks/useRuntime';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, radius, space, tone } from '../../../theme';
import { useIsNarrow } from '../../../theme/useRoom';

const FIGURES = ['level', 'xp', 'respect'] as const;

export function ProfileCard(): ReactNode {
  const formats = useFormats();
  const { clock } = useServices();
  const isNarrow = useIsNarrow();
  const today = useToday();
  const nickname = useSelect(({ communityMember }) => communityMember?.nickname);
  const createdAt = useSelect(({ profile }) => profile.createdAt);
  const figures = useSelect((state) => ({
    level: levelOf(state).level,
    xp: totalXp(state.xpEvents),
    respect: respectOf(state),
  }));
  const firstDay = createdAt === null ? today : clock.wallClockAt(createdAt).day;
  return (
    <HeroCard style={styles.card}>
      <View style={[arrange.row, styles.person]}>
        <View style={[arrange.centre, styles.badge]}>
          <Mark size={28} />
        </View>
        <View style={arrange.fill}>
          <Text kind="heading">{nickname ?? t('settings.profile.unnamed')}</Text>
          <Text kind="caption" color="onHero">
            {t('settings.profile.since', { day: formats.longDate(firstDay, today) })}
          </Text>
        </View>
      </View>
      <Divider />
      <View style={arrange.wrap}>
        {FIGURES.map((figure) => (
          <View key={figure} accessible style={styles.figure}>
            <Text kind={isNarrow ? 'heading' : 'title'}>{formats.number(figures[figure])}</Text>
            <Text kind="caption" color="onHero">
              {t(`settings.profile.${figure}`)}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  person: { gap: space.md },
  badge: {
    width: 52,
    height: 52,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: tone.heroEdge,
    backgroundColor: tone.card,
  },
  figure: { flexGrow: 1, alignItems: 'center' },
});
