import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { CHART_FONT_FAMILY } from '@/constants/typography';
import { clamp } from '@/utils/numbers';

export const TICK_SPACING = 11;
/** On each side of the pointer. */
const SIDE_TICK_COUNT = 15;
const FADING_TICK_COUNT = 5;
const WIDTH = 2 * SIDE_TICK_COUNT * TICK_SPACING;
const HEIGHT = 72;
const BASELINE_Y = 46;
const MIN_DRAG_DISTANCE = 6;

export interface RulerProps {
  /** Null while the field is empty or invalid. The pointer then rests at `defaultValue`. */
  value: number | null;
  defaultValue: number;
  minimum: number;
  maximum: number;
  /** Receives whole numbers. */
  onChange: (value: number) => void;
  labelInterval?: number;
  formatLabel?: (value: number) => string;
  /** The span between this value and the pointer is shaded. */
  referenceValue?: number;
}

/** A scale that is dragged under a fixed pointer. It accompanies a text field, which screen readers use. */
export function Ruler({
  value,
  defaultValue,
  minimum,
  maximum,
  onChange,
  labelInterval = 5,
  formatLabel = String,
  referenceValue,
}: RulerProps): ReactNode {
  const [drag, setDrag] = useState<{ start: number; position: number } | null>(null);
  const [firstTick, lastTick] = [Math.ceil(minimum), Math.floor(maximum)];
  const position = drag?.position ?? clamp(value ?? defaultValue, firstTick, lastTick);
  const getX = (tick: number) => WIDTH / 2 + (tick - position) * TICK_SPACING;
  const ticks = Array.from(
    { length: 2 * SIDE_TICK_COUNT + 1 },
    (_, index) => Math.round(position) - SIDE_TICK_COUNT + index,
  ).filter((tick) => tick >= firstTick && tick <= lastTick);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId('ruler')
    .activeOffsetX([-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE])
    .onUpdate(({ translationX }) => {
      const start = drag?.start ?? position;
      const nextPosition = clamp(start - translationX / TICK_SPACING, firstTick, lastTick);
      setDrag({ start, position: nextPosition });
      if (Math.round(nextPosition) !== value) onChange(Math.round(nextPosition));
    })
    .onFinalize(() => setDrag(null));

  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} style={styles.ruler} testID="ruler">
        <Svg width={WIDTH} height={HEIGHT} style={styles.drawing}>
          {referenceValue !== undefined && (
            <Rect
              x={Math.min(WIDTH / 2, getX(referenceValue))}
              y={BASELINE_Y - 30}
              width={Math.abs(getX(referenceValue) - WIDTH / 2)}
              height={30}
              fill={colors.primaryTintStrong}
            />
          )}
          {ticks.map((tick) => {
            const x = getX(tick);
            const hasLabel = tick % labelInterval === 0;
            // Ticks fade out towards both ends.
            const opacity = clamp((SIDE_TICK_COUNT - Math.abs(tick - position)) / FADING_TICK_COUNT, 0, 1);
            return (
              <G key={tick} opacity={opacity}>
                <Line
                  x1={x}
                  x2={x}
                  y1={BASELINE_Y - (hasLabel ? 30 : 16)}
                  y2={BASELINE_Y}
                  stroke={hasLabel ? colors.secondary : colors.outline}
                  strokeWidth={1.5}
                  strokeLinecap="round"
                />
                {hasLabel && (
                  <Text
                    x={x}
                    y={HEIGHT - 6}
                    textAnchor="middle"
                    fontFamily={CHART_FONT_FAMILY}
                    fontSize={13}
                    fill={colors.secondary}
                  >
                    {formatLabel(tick)}
                  </Text>
                )}
              </G>
            );
          })}
          <Rect x={WIDTH / 2 - 2} width={4} height={BASELINE_Y + 3} rx={2} fill={colors.primary} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  ruler: { alignItems: 'center', overflow: 'hidden', marginHorizontal: -spacing.lg },
  drawing: { flexShrink: 0 },
});
