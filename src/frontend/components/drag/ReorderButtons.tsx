import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { t } from '../../i18n';
import { arrange } from '../../theme';
import { IconButton } from '../common';

interface ReorderButtonsProps {
  place: { index: number; count: number };
  onMove: (step: -1 | 1) => void;
  removeLabel: string;
  onRemove: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Moves a `DragList` row without a drag, or removes it. */
export function ReorderButtons({
  place,
  onMove,
  removeLabel,
  onRemove,
  style,
}: ReorderButtonsProps): ReactNode {
  return (
    <View style={[arrange.row, style]}>
      <IconButton
        look="raised"
        icon="arrow-up"
        label={t('common.moveUp')}
        disabled={place.index === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        look="raised"
        icon="arrow-down"
        label={t('common.moveDown')}
        disabled={place.index === place.count - 1}
        onPress={() => onMove(1)}
      />
      <IconButton look="raised" icon="trash-outline" color="bad" label={removeLabel} onPress={onRemove} />
    </View>
  );
}
