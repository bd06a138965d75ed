import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Icon, Row, Rows } from '../../../components/common';
import { SearchSheet } from '../../../components/sheets';
import { type EntryPair, newestEntries } from '../../../domain/body/measurements';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';
import { useBodyWords } from '../useBodyWords';
import { Photo } from './Photo';

interface ComparedEntryProps {
  pair: EntryPair;
  side: keyof EntryPair;
  onChoose: (ids: readonly string[]) => void;
}

function EntrySheet({
  pair,
  side,
  onChoose,
  onClose,
}: ComparedEntryProps & { onClose: () => void }): ReactNode {
  const formats = useFormats();
  const words = useBodyWords();
  const today = useToday();
  const other = side === 'earlier' ? pair.later : pair.earlier;
  const choices = newestEntries(useSelect(({ measurements }) => measurements))
    .filter((entry) => entry !== other)
    .map(({ id, date, weightKg, photoName }) => ({
      value: id,
      title: formats.longDate(date, today),
      detail: [weightKg && words.amount(weightKg), photoName && t('body.photo.title')]
        .filter(Boolean)
        .join(' · '),
    }));
  return (
    <SearchSheet
      title={t(`body.compare.${side}`)}
      searchLabel={t('body.compare.search')}
      noMatchText={t('body.compare.noMatch')}
      choices={choices}
      value={pair[side].id}
      onChoose={(id) => onChoose([id, other.id])}
      onClose={onClose}
    />
  );
}

export function ComparedEntry(props: ComparedEntryProps): ReactNode {
  const { pair, side } = props;
  const [isChoosing, setIsChoosing] = useState(false);
  const day = useFormats().date(pair[side].date, useToday());
  const sideName = t(`body.compare.${side}`);
  const hasAnyPhoto = (pair.earlier.photoName ?? pair.later.photoName) !== null;
  return (
    <View style={[arrange.fill, arrange.tightStack]}>
      {hasAnyPhoto && <Photo name={pair[side].photoName} label={t('body.photo.from', { day })} />}
      <Rows>
        <Row
          title={sideName}
          detail={day}
          value={<Icon name="chevron-down" size={16} color="muted" />}
          onPress={() => setIsChoosing(true)}
        />
      </Rows>
      {isChoosing && <EntrySheet {...props} onClose={() => setIsChoosing(false)} />}
    </View>
  );
}
