import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { StyleSheet } from 'react-native';

export const typefaces = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

export const lettering = StyleSheet.create({
  figure: { fontFamily: 'Inter_800ExtraBold', fontSize: 44, lineHeight: 48, letterSpacing: -1.5 },
  title: { fontFamily: 'Inter_800ExtraBold', fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  strong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  button: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  chip: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: 'Inter_700Bold',
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  tiny: { fontFamily: 'Inter_500Medium', fontSize: 11, lineHeight: 14, letterSpacing: -0.1 },
});

export type Lettering = keyof typeof lettering;

const SCALE_LIMITS: Partial<Record<Lettering, number>> = { figure: 1.2, title: 1.5, button: 1.5, body: 2 };

/** How far text follows the system's font size, which on iOS passes 3.5 times. Past this, words break. */
export const largestScaleOf = (kind: Lettering): number => SCALE_LIMITS[kind] ?? 1.65;
