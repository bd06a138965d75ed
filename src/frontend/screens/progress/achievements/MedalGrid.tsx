import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { unlockedCount } from '../../../application/selectors/achievements';
import { Section, Text, Touchable, cardLook } from '../../../components/common';
import type { Achievement } from '../../../domain/progress/catalogue';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { extent, space, tone } from '../../../theme';
import { useRoomForText } from '../../../theme/useRoom';
import { Medal } from '../components/Medal';
import { type OpenAchievement, useAchievement } from './useAchievement';

function MedalTile({
  achievement,
  onOpen,
}: {
  achievement: Achievement;
  onOpen: OpenAchievement;
}): ReactNode {
  const { name, share, isUnlocked, brief, status } = useAchievement(achievement);
  return (
    <Touchable
      label={`${name}. ${status}`}
      onPress={() => onOpen(achievement)}
      style={[cardLook.surface, styles.tile, isUnlocked && styles.unlocked]}
    >
      <Medal icon={achievement.icon} size={60} share={share} />
      <View>
        <Text kind="chip" centred color={isUnlocked ? 'text' : 'muted'}>
          {name}
        </Text>
        <Text kind="tiny" centred color={isUnlocked ? 'accent' : 'muted'}>
          {brief}
        </Text>
      </View>
    </Touchable>
  );
}

/** Four medals make two rows of two, and leave none alone under three. */
const evenColumns = (count: number, fit: number): number =>
  [6, 4, 3, 2].find((columns) => columns <= fit && count % columns === 0) ?? fit;

interface MedalGridProps {
  title: string;
  /** The heading says how many of these are unlocked. */
  achievements: readonly Achievement[];
  /** Shown in their place, as many as fit in one row. */
  highlights?: readonly Achievement[];
  onOpen: OpenAchievement;
}

export function MedalGrid({ title, achievements, highlights, onOpen }: MedalGridProps): ReactNode {
  const room = useRoomForText();
  const unlocked = useSelect((state) => unlockedCount(state, achievements));
  const fit = room < extent.narrow ? 2 : room < extent.column ? 3 : 6;
  const columns = highlights ? fit : evenColumns(achievements.length, fit);
  // Rounded down, so that a row of thirds can never add up to more than the row.
  const width = `${Math.floor(1e4 / columns) / 100}%` as const;
  return (
    <Section title={title} aside={t('common.partOf', { part: unlocked, whole: achievements.length })}>
      <View style={styles.grid}>
        {(highlights?.slice(0, columns) ?? achievements).map((achievement) => (
          <View key={achievement.code} style={[styles.slot, { width }]}>
            <MedalTile achievement={achievement} onOpen={onOpen} />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  slot: { padding: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  unlocked: { backgroundColor: tone.raised, borderColor: tone.heroEdge },
});
