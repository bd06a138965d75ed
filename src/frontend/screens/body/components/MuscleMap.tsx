import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { MuscleGroup } from '../../../domain/body/records';
import { extent, radius, tone } from '../../../theme';
import { CLOSE_UPS, pathsFor } from './physique';

function Muscles({ group }: { group: MuscleGroup }): ReactNode {
  const { lit, unlit } = pathsFor(group);
  return (
    <G strokeWidth={2} strokeLinejoin="round">
      {unlit !== '' && <Path d={unlit} fill={tone.outline} stroke={tone.outline} opacity={0.55} />}
      <Path d={lit} fill={tone.accent} stroke={tone.accent} />
    </G>
  );
}

/** The whole figure with one muscle group lit. Decoration: the text beside it names the group. */
export function MuscleMap({ group, height }: { group: MuscleGroup; height: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={height * 0.4} height={height} viewBox="10 0 80 200">
        <Muscles group={group} />
      </Svg>
    </View>
  );
}

export function MuscleTile({ group }: { group: MuscleGroup }): ReactNode {
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={extent.touch} height={extent.touch} viewBox={CLOSE_UPS[group]}>
        <Muscles group={group} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.control, overflow: 'hidden', backgroundColor: tone.raised },
});
