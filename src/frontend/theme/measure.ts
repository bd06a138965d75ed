export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40, gutter: 20 } as const;

export const radius = { small: 10, control: 14, card: 16, hero: 22, sheet: 24, bar: 28, round: 999 } as const;

export const extent = {
  touch: 44,
  control: 52,
  header: 64,
  tabBar: 68,
  plus: 56,
  /** The centred column on tablets. */
  column: 640,
  /** Below this width, labels give way to icons. */
  narrow: 360,
  /** From this width the board shows all three columns. */
  wide: 760,
} as const;

export const motion = { quick: 150, normal: 200, slow: 350, pressScale: 0.96 } as const;
