/** Each accent has a solid shade for graphics, a tint for backgrounds and a shade for text at 4.5:1. */
export const colors = {
  screen: '#f8fafc',
  card: '#ffffff',
  cardBorder: '#eaeff5',
  inputBorder: '#e2e8f0',
  muted: '#f1f5f9',
  track: '#e9eef5',
  outline: '#cbd5e1',

  title: '#0f172a',
  body: '#334155',
  secondary: '#64748b',

  primary: '#2563eb',
  primaryTint: '#eff6ff',
  primaryTintStrong: '#dbeafe',
  primaryBorder: '#bfdbfe',
  primaryDeep: '#4338ca',
  onPrimary: '#ffffff',
  onPrimaryMuted: '#eff6ff',
  onPrimaryOverlay: '#1d4ed8',

  inverse: '#1e293b',
  scrim: 'rgba(15, 23, 42, 0.5)',
  imageOverlay: 'rgba(15, 23, 42, 0.7)',
  black: '#000000',
  transparent: 'transparent',

  water: '#0ea5e9',
  waterTint: '#e0f2fe',
  waterText: '#0369a1',
  steps: '#16a34a',
  stepsTint: '#dcfce7',
  stepsText: '#15803d',
  fasting: '#7c3aed',
  fastingTint: '#f1edfe',
  fastingText: '#6d28d9',
  points: '#b45309',
  pointsTint: '#fef3c7',
  pointsText: '#b45309',
  protein: '#e8557a',
  proteinTint: '#ffe9ee',
  proteinText: '#be2449',
  carbs: '#f59e0b',
  carbsTint: '#fef3c7',
  carbsText: '#b45309',
  fat: '#14b8a6',
  fatTint: '#ccfbf1',
  fatText: '#0f766e',

  success: '#16a34a',
  successTint: '#dcfce7',
  successText: '#15803d',
  warning: '#f59e0b',
  warningTint: '#fef3c7',
  warningText: '#92400e',
  destructive: '#dc2626',
  destructiveTint: '#fef2f2',
  destructiveText: '#b91c1c',
} as const;

export type ColorName = keyof typeof colors;

export const tones = {
  primary: { solid: colors.primary, tint: colors.primaryTint, text: colors.primary },
  neutral: { solid: colors.secondary, tint: colors.muted, text: colors.body },
  water: { solid: colors.water, tint: colors.waterTint, text: colors.waterText },
  steps: { solid: colors.steps, tint: colors.stepsTint, text: colors.stepsText },
  fasting: { solid: colors.fasting, tint: colors.fastingTint, text: colors.fastingText },
  points: { solid: colors.points, tint: colors.pointsTint, text: colors.pointsText },
  protein: { solid: colors.protein, tint: colors.proteinTint, text: colors.proteinText },
  carbs: { solid: colors.carbs, tint: colors.carbsTint, text: colors.carbsText },
  fat: { solid: colors.fat, tint: colors.fatTint, text: colors.fatText },
  success: { solid: colors.success, tint: colors.successTint, text: colors.successText },
  warning: { solid: colors.warning, tint: colors.warningTint, text: colors.warningText },
  destructive: { solid: colors.destructive, tint: colors.destructiveTint, text: colors.destructiveText },
} as const;

export type Tone = keyof typeof tones;

export const shadows = {
  raised: '0 1px 3px rgba(15, 23, 42, 0.14)',
  floating: '0 4px 14px rgba(15, 23, 42, 0.16)',
} as const;
