import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { arrange, space, tone } from '../../../theme';

const STROKE = 14;

/** A ring filled clockwise from the top to `share`, around its children. */
export function Ring({
  size,
  share,
  colors,
  children,
}: PropsWithChildren<{
  size: number;
  share: number;
  colors: readonly [top: string, bottom: string];
}>): ReactNode {
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - STROKE / 2, strokeWidth: STROKE, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[arrange.centre, styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Defs>
            <LinearGradient id="ring" x1="1" y1="0" x2="0" y2="0">
              <Stop offset="0" stopColor={colors[0]} />
              <Stop offset="1" stopColor={colors[1]} />
            </LinearGradient>
          </Defs>
          <Circle {...circle} stroke={tone.hairline} />
          <Circle
            {...circle}
            stroke="url(#ring)"
            strokeLinecap="round"
            strokeDasharray={[length, length]}
            strokeDashoffset={length * (1 - share)}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignSelf: 'center', gap: space.xs } });
