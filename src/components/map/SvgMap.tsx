import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import type { MapViewProps } from '@/services/MapView';
import { projectCoordinate, unprojectPoint, type Viewport } from '@/utils/geo/projection';

import { IconButton } from '../IconButton';
import { SvgMapLines } from './SvgMapLines';
import { SvgMapMarker } from './SvgMapMarker';
import { useMapViewport } from './useMapViewport';

const INITIAL_SIZE = { width: 360, height: 360 };
const ZOOM_BUTTON_FACTOR = 1.6;
const GRID_SPACING = 64;
const MAX_TAP_DISTANCE = 8;

export interface MapBackgroundProps {
  viewport: Viewport;
}

interface SvgMapProps extends MapViewProps {
  /** SVG elements drawn under the lines. */
  Background?: ComponentType<MapBackgroundProps>;
}

/** A grid that is fixed to the ground, so that panning is visible. */
function Grid({ viewport }: MapBackgroundProps): ReactNode {
  const { width, height, center } = viewport;
  const { x, y } = projectCoordinate(viewport, { lat: Math.round(center.lat), lng: Math.round(center.lng) });
  const listOffsets = (origin: number, length: number): number[] =>
    Array.from(
      { length: length / GRID_SPACING + 2 },
      (_, index) => (origin % GRID_SPACING) + index * GRID_SPACING,
    );
  const columns = listOffsets(x, width).map((offset) => `M${offset} 0V${height}`);
  const rows = listOffsets(y, height).map((offset) => `M0 ${offset}H${width}`);
  return <Path d={[...columns, ...rows].join('')} stroke={colors.inputBorder} />;
}

/** A map without tiles, for phones that cannot show the platform's map. */
export function SvgMap({ Background = Grid, isInteractive = true, ...props }: SvgMapProps): ReactNode {
  const { focus, lines, markers, accessibilityLabel, onPress, onPan } = props;
  const { t } = useTranslation();
  const [size, setSize] = useState(INITIAL_SIZE);
  const { viewport, panBy, zoomBy } = useMapViewport(focus, size);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onStart(() => {
      // Pins the camera first, because `onPan` may clear the focus that it was derived from.
      panBy(0, 0);
      onPan?.();
    })
    .onChange(({ changeX, changeY }) => panBy(changeX, changeY));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => zoomBy(scaleChange));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((point) => onPress?.(unprojectPoint(viewport, point)));

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.map, !isInteractive && styles.inert]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View accessible role="img" aria-label={accessibilityLabel} style={StyleSheet.absoluteFill}>
          <Svg {...size}>
            <Background viewport={viewport} />
            <SvgMapLines lines={lines} viewport={viewport} />
          </Svg>
        </View>
      </GestureDetector>
      {markers.map((marker) => (
        <SvgMapMarker key={marker.id} marker={marker} viewport={viewport} />
      ))}
      {isInteractive && (
        <View style={styles.zoomButtons}>
          <IconButton
            icon={Minus}
            label={t('walks.map.zoomOut')}
            variant="floating"
            size={36}
            onPress={() => zoomBy(1 / ZOOM_BUTTON_FACTOR)}
          />
          <IconButton
            icon={Plus}
            label={t('walks.map.zoomIn')}
            variant="floating"
            size={36}
            onPress={() => zoomBy(ZOOM_BUTTON_FACTOR)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: colors.muted },
  inert: { pointerEvents: 'none' },
  zoomButtons: { position: 'absolute', left: spacing.md, bottom: spacing.lg, flexDirection: 'row' },
});
