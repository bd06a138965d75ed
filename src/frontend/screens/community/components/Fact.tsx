import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, Text } from '../../../components/common';
import { type Tone, arrange } from '../../../theme';

export function Fact({ icon, color, words }: { icon: IconName; color: Tone; words: string }): ReactNode {
  return (
    <View style={arrange.tightRow}>
      <Icon name={icon} size={14} color={color} />
      <Text kind="caption" color={color} style={arrange.shrink}>
        {words}
      </Text>
    </View>
  );
}
