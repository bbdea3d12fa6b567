import type { ReactNode } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';

import { colors } from '@/constants/colors';
import { formatNumber } from '@/utils/numbers';

import { ChartFrame } from './ChartFrame';

const MAX_POINTS_WITH_DOTS = 14;

interface TrendChartProps {
  /** Sorted by `x`. */
  data: { x: number; y: number }[];
  label: string;
  height?: number;
  formatX?: (x: number) => string;
  target?: { value: number; label: string };
  /** Draws the line only, without axes. */
  compact?: boolean;
}

export function TrendChart({
  data,
  label,
  compact = false,
  height = compact ? 64 : 180,
  formatX = formatNumber,
  target,
}: TrendChartProps): ReactNode {
  const values = data.map(({ y }) => y).concat(target?.value ?? []);
  const min = values.reduce((lowest, value) => Math.min(lowest, value), Infinity);
  const max = values.reduce((highest, value) => Math.max(highest, value), -Infinity);
  const margin = Math.max(0.5, (max - min) * 0.15);

  return (
    <ChartFrame
      label={label}
      height={height}
      renderChart={(width, theme) =>
        data.length > 0 && (
          <LineChart
            data={data}
            xKey="x"
            series={[{ yKey: 'y', color: colors.primary, strokeWidth: 2.5 }]}
            width={width}
            height={height}
            theme={theme}
            curve="monotone"
            area
            legend={false}
            showDots={data.length === 1 || (!compact && data.length <= MAX_POINTS_WITH_DOTS)}
            showHorizontalGridLines={!compact}
            labelStrategy={compact ? 'hide' : 'skip'}
            yAxisLabelWidth={compact ? 0 : 'auto'}
            yDomain={{ min: min - margin, max: max + margin, nice: !compact }}
            formatXLabel={(x) => formatX(Number(x))}
            formatYLabel={(y) => (compact ? '' : formatNumber(y, 1))}
            referenceLines={
              target && [
                {
                  y: target.value,
                  label: target.label,
                  color: colors.success,
                  labelColor: colors.successText,
                  strokeDasharray: [4, 4],
                },
              ]
            }
          />
        )
      }
    />
  );
}
