import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/colors';

export const CHART_THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.cardBorder,
  axis: colors.inputBorder,
  text: colors.body,
  mutedText: colors.secondary,
  typography: { fontFamily: 'System, Helvetica, sans-serif', axisLabelSize: 11 },
};

interface ChartFrameProps {
  label: string;
  height: number;
  renderChart: (width: number) => ReactNode;
}

/** Measures the width that a chart needs, and presents the chart to screen readers as one image. */
export function ChartFrame({ label, height, renderChart }: ChartFrameProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden>{width > 0 && renderChart(width)}</View>
    </View>
  );
}
