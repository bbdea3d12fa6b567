import type { TextStyle } from 'react-native';

import { colors } from './colors';

const heading = { fontWeight: '700', color: colors.title } satisfies TextStyle;
const figures = { ...heading, fontVariant: ['tabular-nums'] } satisfies TextStyle;

export const typography = {
  timer: { ...figures, fontSize: 64, lineHeight: 72, letterSpacing: -1.5 },
  display: { ...figures, fontSize: 40, lineHeight: 46, letterSpacing: -0.8 },
  hero: { ...heading, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { ...heading, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  statistic: { ...figures, fontSize: 22, lineHeight: 28 },
  cardTitle: { ...heading, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  section: { ...heading, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { ...heading, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600', color: colors.title },
  body: { fontSize: 15, lineHeight: 22, color: colors.body },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600', color: colors.title },
  small: { fontSize: 14, lineHeight: 20, color: colors.secondary },
  caption: { fontSize: 12, lineHeight: 16, color: colors.secondary },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: colors.secondary,
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** The system font, for text inside an SVG. */
export const CHART_FONT_FAMILY = 'System, Helvetica, sans-serif';

export const MAX_FONT_SCALE = 2;
/** For the label of a control, so that two fit side by side and a footer leaves room for the content. */
export const MAX_CONTROL_FONT_SCALE = 1.5;
/** For text that does not scroll away, such as a header, so that it leaves room for the content. */
export const MAX_FIXED_FONT_SCALE = 1.3;
