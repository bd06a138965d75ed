import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, arrange, tone } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Tone;
}

/** Decoration: the control around it carries the name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={tone[color]} aria-hidden />;
}

/** An icon on a small raised square. */
export function IconTile({ name, size = 36, color = 'accent' }: IconProps): ReactNode {
  return (
    <View style={[arrange.centre, styles.tile, { width: size, height: size, borderRadius: size / 3 }]}>
      <Icon name={name} size={Math.round(size * 0.53)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { backgroundColor: tone.raised } });
