export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  screen: 16,
  card: 12,
  section: 24,
} as const;

export const radii = { badge: 6, control: 8, card: 12, featured: 16, sheet: 20, full: 999 } as const;

export const MIN_TOUCH_TARGET = 44;
