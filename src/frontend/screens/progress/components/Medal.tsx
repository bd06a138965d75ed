import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Icon, type IconName } from '../../../components/common';
import { arrange, gradient, tone } from '../../../theme';

// Hexagons on a 100 by 100 grid, drawn clockwise from the top.
const RIM = 'M50 5 89 27.5V72.5L50 95 11 72.5V27.5Z';
const RIM_LENGTH = 270;
const FACE = 'M50 15 80.3 32.5V67.5L50 85 19.7 67.5V32.5Z';
const GLINT = 'M50 15 80.3 32.5 19.7 67.5V32.5Z';

function StruckFace(): ReactNode {
  const id = useId();
  const metal = `url(#${id})`;
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0.8" y1="1" x2="0.2" y2="0">
          {gradient.xp.map((color, offset) => (
            <Stop key={color} offset={offset} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={RIM} fill={metal} stroke={metal} strokeWidth={9} strokeLinejoin="round" />
      <Path d={GLINT} fill={tone.text} fillOpacity={0.22} />
      <Path
        d={FACE}
        fill="none"
        stroke={tone.onAccent}
        strokeOpacity={0.24}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </>
  );
}

function BlankFace({ share }: { share: number }): ReactNode {
  const rim = { d: RIM, strokeWidth: 6, strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
  return (
    <>
      <Path {...rim} fill={tone.header} stroke={tone.control} />
      {share > 0 && (
        <Path {...rim} fill="none" stroke={tone.accent} strokeDasharray={[RIM_LENGTH * share, RIM_LENGTH]} />
      )}
    </>
  );
}

interface MedalProps {
  icon: IconName;
  size: number;
  /** Short of 1, the medal is dark and its rim shows how far along it is. */
  share?: number;
}

export function Medal({ icon, size, share = 1 }: MedalProps): ReactNode {
  const isEarned = share >= 1;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {isEarned ? <StruckFace /> : <BlankFace share={share} />}
      </Svg>
      <View style={[StyleSheet.absoluteFill, arrange.centre]}>
        <Icon name={icon} size={Math.round(size * 0.4)} color={isEarned ? 'onAccent' : 'muted'} />
      </View>
    </View>
  );
}
