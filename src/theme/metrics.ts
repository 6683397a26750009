export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, cardGap: 14 } as const;

export const RADII = { tile: 11, control: 16, card: 22, sheet: 28, pill: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  control: 52,
  iconTile: 36,
  headerGradient: 220,
  maxContentWidth: 600,
} as const;

export const DURATIONS_MS = { press: 90, transition: 220, sweep: 420 } as const;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;
