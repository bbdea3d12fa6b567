import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { type Tone, tones } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { formatNumber } from '@/utils/numbers';

import { CHART_THEME, ChartFrame } from './ChartFrame';

const MIN_BAR_HEIGHT = 3;
const BAR_RADIUS = 4;

interface WeekBarChartProps {
  data: { label: string; value: number }[];
  label: string;
  tone?: Tone;
  height?: number;
  highlightIndex?: number;
  formatValue?: (value: number) => string;
  /** Draws the bars only, without axes. */
  compact?: boolean;
}

export function WeekBarChart({
  data,
  label,
  tone = 'primary',
  compact = false,
  height = compact ? 28 : 160,
  highlightIndex = data.length - 1,
  formatValue = formatNumber,
}: WeekBarChartProps): ReactNode {
  const color = tones[tone].solid;
  const maxValue = Math.max(1, ...data.map(({ value }) => value));
  const getOpacity = (index: number) => (index === highlightIndex ? 1 : 0.3);

  if (compact) {
    return (
      <View accessible role="img" aria-label={label} style={[styles.compactRow, { height }]}>
        {data.map(({ value }, index) => (
          <View
            key={index}
            style={[
              styles.compactBar,
              { height: (value / maxValue) * height, backgroundColor: color, opacity: getOpacity(index) },
            ]}
          />
        ))}
      </View>
    );
  }

  return (
    <ChartFrame
      label={label}
      height={height}
      renderChart={(width) => (
        <BarChart
          // Bars are keyed by index, because weekday initials repeat.
          data={data.map(({ value }, index) => ({ index: String(index), value }))}
          xKey="index"
          yKey="value"
          width={width}
          height={height}
          theme={CHART_THEME}
          yDomain={{ min: 0, max: maxValue, nice: true }}
          yTickCount={3}
          showYAxisLabels={data.some(({ value }) => value > 0)}
          formatXLabel={(index) => data[Number(index)]?.label ?? ''}
          formatYLabel={(value) => formatValue(value)}
          renderBar={({ bar }) => {
            const barHeight = Math.max(MIN_BAR_HEIGHT, bar.height);
            return (
              <Rect
                x={bar.x}
                y={bar.baselineY - barHeight}
                width={bar.width}
                height={barHeight}
                rx={BAR_RADIUS}
                fill={color}
                opacity={getOpacity(bar.dataIndex)}
              />
            );
          }}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  compactRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  compactBar: { flex: 1, minHeight: MIN_BAR_HEIGHT, borderRadius: BAR_RADIUS },
});
