import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { colors } from '@/constants/colors';
import { CHART_FONT_FAMILY, MAX_FIXED_FONT_SCALE } from '@/constants/typography';

const AXIS_LABEL_SIZE = 11;
const CHART_COLORS = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.cardBorder,
  axis: colors.inputBorder,
  text: colors.body,
  mutedText: colors.secondary,
};

type ChartTheme = typeof CHART_COLORS & { typography: { fontFamily: string; axisLabelSize: number } };

interface ChartFrameProps {
  label: string;
  height: number;
  renderChart: (width: number, theme: ChartTheme) => ReactNode;
}

/** Measures the width that a chart needs, and presents the chart to screen readers as one image. */
export function ChartFrame({ label, height, renderChart }: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  // SVG text does not follow the phone's text size by itself.
  const axisLabelSize = AXIS_LABEL_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FIXED_FONT_SCALE);
  const theme = {
    ...CHART_COLORS,
    typography: { fontFamily: CHART_FONT_FAMILY, axisLabelSize },
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden>{width > 0 && renderChart(width, theme)}</View>
    </View>
  );
}
