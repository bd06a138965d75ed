import type { ReactNode } from 'react';
import { Row, Text, TickMark } from '../../../components/common';
import { METRICS, type Measurement } from '../../../domain/body/records';
import { useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { type BodyWords, useBodyWords } from '../useBodyWords';
import { EntryThumbnail } from './Photo';

/** "Waist 88 cm, Arm 36 cm", which breaks only between values. */
const valuesInWords = (entry: Measurement, words: BodyWords): string =>
  METRICS.flatMap((metric) => {
    const value = entry[metric];
    return value === null ? [] : `${t(`body.metrics.${metric}`)}\u00a0${words.amount(value, metric)}`;
  }).join(', ');

interface EntryRowProps {
  entry: Measurement;
  /** Given when the row is one of a choice. */
  isChosen?: boolean;
  onPress: () => void;
}

export function EntryRow({ entry, isChosen, onPress }: EntryRowProps): ReactNode {
  const words = useBodyWords();
  const day = useFormats().nearDay(entry.date, useToday());
  const photo = entry.photoName && t('body.photo.title');
  return (
    <Row
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      leading={<EntryThumbnail name={entry.photoName} />}
      title={day}
      detail={valuesInWords({ ...entry, weightKg: null }, words) || photo}
      detailLines={3}
      value={
        <>
          {isChosen && <TickMark checked />}
          {entry.weightKg !== null && <Text kind="strong">{words.amount(entry.weightKg)}</Text>}
        </>
      }
      label={[day, valuesInWords(entry, words), photo].filter(Boolean).join(', ')}
      onPress={onPress}
    />
  );
}
