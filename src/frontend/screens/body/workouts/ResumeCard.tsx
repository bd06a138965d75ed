import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, HeroCard, Text } from '../../../components/common';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';
import { HeroName } from '../components/HeroName';
import { SetsProgress } from '../live/SetsProgress';

export function ResumeCard(): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const live = useSelect(({ liveWorkout }) => liveWorkout);
  if (!live) return null;
  const when = live.date === today ? formats.time(live.time) : formats.shortDay(live.date, today);
  return (
    <HeroCard style={arrange.stack}>
      <View>
        <Text kind="caption" color="onHero">
          {t('body.live.since', { when })}
        </Text>
        <HeroName name={live.name} />
      </View>
      <SetsProgress live={live} />
      <Button icon="play" label={t('body.live.resume')} onPress={() => navigation.navigate('LiveWorkout')} />
    </HeroCard>
  );
}
