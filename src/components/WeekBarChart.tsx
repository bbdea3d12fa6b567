import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Rect, Text } from 'react-native-svg';

import { colors, type Tone, tones } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { formatNumber } from '@/utils/numbers';

import { ChartFrame } from './ChartFrame';

const MIN_BAR_HEIGHT = 3;
/** Fixed, because larger values would overlap their neighbours. */
const VALUE_FONT_SIZE = 11;
const BAR_RADIUS = 4;
/** More bars than this leave no room for their values, so the chart has an axis instead. */
const MAX_BARS_WITH_VALUES = 7;
const VALUE_GAP = 5;

interface WeekBarChartProps {
  /** A `target` is drawn as a track that the bar fills. */
  data: { label: string; value: number; target?: number }[];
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
  // Bars are keyed by index, because weekday initials repeat.
  const bars = data.map(({ value, target = 0 }, index) => ({
    index: String(index),
    extent: Math.max(value, target),
  }));
  const maxValue = Math.max(1, ...bars.map(({ extent }) => extent));
  const showsValues = data.length <= MAX_BARS_WITH_VALUES;
  const getOpacity = (index: number) => (index === highlightIndex ? 1 : 0.4);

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
      renderChart={(width, theme) => (
        <BarChart
          data={bars}
          xKey="index"
          yKey="extent"
          width={width}
          height={height}
          theme={theme}
          yDomain={{ min: 0, max: maxValue, nice: !showsValues }}
          yTickCount={3}
          showYAxisLabels={!showsValues}
          showHorizontalGridLines={!showsValues}
          labelStrategy={showsValues ? 'show' : 'auto'}
          formatXLabel={(index) => data[Number(index)]?.label ?? ''}
          // The library reserves the width of the axis labels even when it hides them.
          formatYLabel={(value) => (showsValues ? '' : formatValue(value))}
          renderBar={({ bar }) => {
            const { value = 0, target = 0 } = data[bar.dataIndex] ?? {};
            const isHighlighted = bar.dataIndex === highlightIndex;
            const getShape = (amount: number) => {
              const barHeight = Math.max(MIN_BAR_HEIGHT, (amount / (bar.value || 1)) * bar.height);
              return { x: bar.x, y: bar.baselineY - barHeight, width: bar.width, height: barHeight };
            };
            return (
              <>
                {(target > 0 || value === 0) && (
                  <Rect {...getShape(target)} rx={BAR_RADIUS} fill={colors.track} />
                )}
                {value > 0 && (
                  <Rect
                    {...getShape(value)}
                    rx={BAR_RADIUS}
                    fill={color}
                    opacity={getOpacity(bar.dataIndex)}
                  />
                )}
                {value > 0 && showsValues && (
                  <Text
                    x={bar.x + bar.width / 2}
                    y={getShape(bar.value).y - VALUE_GAP}
                    textAnchor="middle"
                    fontFamily={theme.typography.fontFamily}
                    fontSize={VALUE_FONT_SIZE}
                    fontWeight={isHighlighted ? '700' : '400'}
                    fill={isHighlighted ? colors.title : colors.secondary}
                  >
                    {formatValue(value)}
                  </Text>
                )}
              </>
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
