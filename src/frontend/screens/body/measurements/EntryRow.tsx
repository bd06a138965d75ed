import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Row, Text } from '../../../components/common';
import type { Measurement } from '../../../domain/body/records';
import { useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { useBodyWords } from '../useBodyWords';
import { valuesInWords } from './entryWords';
import { EntryThumbnail } from './Photo';

export function EntryRow({ entry }: { entry: Measurement }): ReactNode {
  const navigation = useNavigation();
  const words = useBodyWords();
  const day = useFormats().nearDay(entry.date, useToday());
  const photo = entry.photoName && t('body.photo.title');
  return (
    <Row
      leading={<EntryThumbnail name={entry.photoName} />}
      title={day}
      detail={valuesInWords({ ...entry, weightKg: null }, words) || photo}
      value={entry.weightKg !== null && <Text kind="strong">{words.amount(entry.weightKg)}</Text>}
      label={[day, valuesInWords(entry, words), photo].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EntryEditor', { id: entry.id })}
    />
  );
}
