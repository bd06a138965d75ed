import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../../components/common';
import type { Day } from '../../../domain/calendar/day';
import { goalOn } from '../../../domain/profile/profile';
import { xpOn } from '../../../domain/xp/ledger';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { space } from '../../../theme';

export function DayHeading({ day }: { day: Day }): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const xp = useSelect(({ xpEvents }) => xpOn(xpEvents, day));
  const isMet = useSelect(({ profile }) => xp >= goalOn(profile.dailyGoals, day));
  return (
    <View style={styles.heading}>
      <Section
        title={formats.nearDay(day, today)}
        aside={t(isMet ? 'progress.history.goalMet' : 'common.xp', { xp: formats.number(xp) })}
        asideColor={isMet ? 'good' : 'muted'}
      />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: space.md } });
