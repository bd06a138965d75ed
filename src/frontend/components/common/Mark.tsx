import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { tone } from '../../theme';
import { MARK_PATH } from '../../theme/mark';

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={MARK_PATH} fill={tone.accent} />
      </Svg>
    </View>
  );
}
