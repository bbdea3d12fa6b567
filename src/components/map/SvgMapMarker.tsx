import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_TARGET } from '@/constants/layout';
import type { MapMarker } from '@/services/MapView';
import { projectCoordinate, unprojectPoint, type Viewport } from '@/utils/geo/projection';

import { MarkerDot } from './MarkerDot';

const NO_OFFSET = { x: 0, y: 0 };
const MIN_DRAG_DISTANCE = 4;

export function SvgMapMarker({ marker, viewport }: { marker: MapMarker; viewport: Viewport }): ReactNode {
  const { coordinate, kind, label, onPress, onDragEnd } = marker;
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const { x, y } = projectCoordinate(viewport, coordinate);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(Boolean(onDragEnd))
    .minDistance(MIN_DRAG_DISTANCE)
    .onUpdate(({ translationX, translationY }) => setDragOffset({ x: translationX, y: translationY }))
    .onEnd(({ translationX, translationY }, isCompleted) => {
      if (isCompleted) onDragEnd?.(unprojectPoint(viewport, { x: x + translationX, y: y + translationY }));
    })
    .onFinalize(() => setDragOffset(NO_OFFSET));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onPress?.());

  return (
    <GestureDetector gesture={Gesture.Exclusive(drag, tap)}>
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onPress}
        style={[styles.marker, { left: x + dragOffset.x, top: y + dragOffset.y }]}
      >
        <MarkerDot kind={kind} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', margin: -MIN_TOUCH_TARGET / 2 },
});
