import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconTile, Row, Rows, Section, Text } from '../../../components/common';
import { trendOf } from '../../../domain/body/measurements';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { useIsNarrow } from '../../../theme/useRoom';
import { useBodyWords } from '../useBodyWords';

function LatestWeight(): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const words = useBodyWords();
  const today = useToday();
  const isNarrow = useIsNarrow();
  const measurements = useSelect((state) => state.measurements);
  const [latest, before] = trendOf(measurements, 'weightKg', 2).reverse();
  const tile = <IconTile name="scale" />;
  if (!latest) {
    return (
      <Row
        chevron
        leading={tile}
        title={t('body.home.noWeight')}
        detail={t('body.home.noWeightHint')}
        onPress={() => navigation.navigate('EntryEditor')}
      />
    );
  }

  const title = t('body.metrics.weightKg');
  const weight = words.amount(latest.value);
  const day = formats.nearDay(latest.day, today);
  const detail = before ? `${day} · ${words.change(before.value, latest.value)}` : day;
  return (
    <Row
      leading={tile}
      title={title}
      detail={detail}
      label={[title, weight, detail].join(', ')}
      value={<Text kind={isNarrow ? 'label' : 'heading'}>{weight}</Text>}
      onPress={() => navigation.navigate('Tabs', { screen: 'Body' })}
    />
  );
}

export function BodyAtHome(): ReactNode {
  const navigation = useNavigation();
  const underWay = useSelect(({ liveWorkout }) => liveWorkout?.name);
  return (
    <Section title={t('body.title')}>
      <Rows>
        {underWay !== undefined && (
          <Row
            chevron
            leading={<IconTile name="play" />}
            title={t('body.live.resume')}
            detail={underWay}
            onPress={() => navigation.navigate('LiveWorkout')}
          />
        )}
        <LatestWeight />
      </Rows>
    </Section>
  );
}
