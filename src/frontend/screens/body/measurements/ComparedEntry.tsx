import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Rows } from '../../../components/common';
import { SheetRow } from '../../../components/sheets';
import { type EntryPair, newestEntries } from '../../../domain/body/measurements';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';
import { useIsNarrow } from '../../../theme/useRoom';
import { EntrySheet } from './EntrySheet';
import { Photo } from './Photo';

interface ComparedEntryProps {
  pair: EntryPair;
  side: keyof EntryPair;
  onChoose: (ids: readonly string[]) => void;
}

export function ComparedEntry({ pair, side, onChoose }: ComparedEntryProps): ReactNode {
  const measurements = useSelect((state) => state.measurements);
  const isNarrow = useIsNarrow();
  const entry = pair[side];
  const other = side === 'earlier' ? pair.later : pair.earlier;
  const day = useFormats().date(entry.date, useToday());
  const title = t(`body.compare.${side}`);
  return (
    <View style={[arrange.fill, arrange.tightStack]}>
      {(entry.photoName ?? other.photoName) !== null && (
        <Photo name={entry.photoName} label={t('body.photo.from', { day })} />
      )}
      <Rows>
        <SheetRow
          title={title}
          detail={day}
          value={!isNarrow && <Icon name="chevron-down" size={16} color="muted" />}
          sheet={(onClose) => (
            <EntrySheet
              title={title}
              entries={newestEntries(measurements).filter((each) => each !== other)}
              chosen={entry}
              onChoose={({ id }) => onChoose([id, other.id])}
              onClose={onClose}
            />
          )}
        />
      </Rows>
    </View>
  );
}
