const palette = {
  soot: '#14100D',
  bark: '#201915',
  walnut: '#2C231D',
  cream: '#F6EFE6',
  sand: '#B3A393',
  amber: '#F2A54A',
  ember: '#E27D3A',
  gold: '#F7C45F',
} as const;

/** Colours by role. Screens never name a colour any other way. */
export const tone = {
  page: palette.soot,
  header: '#1C1713',
  card: palette.bark,
  raised: palette.walnut,
  control: '#3A2E25',
  bar: 'rgba(36, 28, 23, 0.94)',
  scrim: 'rgba(6, 4, 3, 0.66)',
  hairline: 'rgba(246, 239, 230, 0.08)',
  track: 'rgba(246, 239, 230, 0.11)',
  outline: '#7F7164',
  text: palette.cream,
  muted: palette.sand,
  accent: palette.amber,
  onAccent: '#1C1107',
  accentSoft: '#59381A',
  onAccentSoft: '#FBD9A5',
  gold: palette.gold,
  heroEdge: 'rgba(242, 165, 74, 0.24)',
  onHero: '#E6D5C1',
  good: '#94CE8C',
  bad: '#FF7B6E',
  badSoft: '#3D1F1B',
  low: '#8DB8D8',
  medium: '#EBCB6B',
  high: '#FF9466',
  clear: 'transparent',
} as const;

export type Tone = keyof typeof tone;

export const gradient = {
  xp: [palette.ember, palette.gold],
  hero: ['#55311A', '#271A12'],
} as const;

export const lift = {
  floating: { boxShadow: '0 12px 28px rgba(0, 0, 0, 0.55)' },
  glowing: { boxShadow: '0 6px 22px rgba(226, 125, 58, 0.4)' },
} as const;
