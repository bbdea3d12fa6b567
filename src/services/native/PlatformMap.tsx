import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, {
  type LatLng,
  type MapPressEvent,
  Marker,
  Polyline,
  type Region,
} from 'react-native-maps';

import { FOCUS_PADDING, LINE_STYLES } from '@/components/map/mapStyles';
import { MarkerDot } from '@/components/map/MarkerDot';
import { offsetCoordinate } from '@/utils/geo/geodesy';
import type { Coordinate } from '@/utils/geo/types';

import type { MapLine, MapViewProps } from '../MapView';

const STREET_LEVEL_SPAN_M = 600;
const EDGE_PADDING = { top: FOCUS_PADDING, right: FOCUS_PADDING, bottom: FOCUS_PADDING, left: FOCUS_PADDING };

const toLatLng = ({ lat, lng }: Coordinate): LatLng => ({ latitude: lat, longitude: lng });
const toCoordinate = ({ latitude, longitude }: LatLng): Coordinate => ({ lat: latitude, lng: longitude });

function createStreetRegion(center: Coordinate): Region {
  const delta = offsetCoordinate(center, 0, STREET_LEVEL_SPAN_M).lat - center.lat;
  return { ...toLatLng(center), latitudeDelta: delta, longitudeDelta: delta };
}

const Line = memo(function Line({ path, kind }: Omit<MapLine, 'id'>) {
  const { color, width, dashes, zIndex } = LINE_STYLES[kind];
  return (
    <Polyline
      coordinates={path.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={dashes}
      zIndex={zIndex}
    />
  );
});

/** Apple Maps on iOS and Google Maps on Android. */
export function PlatformMap(props: MapViewProps): ReactNode {
  const { focus, lines, markers, accessibilityLabel, isInteractive = true, onPress, onPan } = props;
  const mapRef = useRef<NativeMapView>(null);
  const hasZoomedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  // Google Maps throws when it is asked to fit bounds before it has a size.
  const [hasLayout, setHasLayout] = useState(false);
  const [initialRegion] = useState(() => focus[0] && createStreetRegion(focus[0]));

  useEffect(() => {
    const [map, center] = [mapRef.current, focus[0]];
    if (!isReady || !hasLayout || !map || !center) return;
    if (focus.length > 1)
      map.fitToCoordinates(focus.map(toLatLng), { edgePadding: EDGE_PADDING, animated: false });
    else if (hasZoomedRef.current) map.animateCamera({ center: toLatLng(center) });
    // The camera jumps: a following animation would interrupt an animated zoom.
    else map.animateToRegion(createStreetRegion(center), 0);
    hasZoomedRef.current = true;
  }, [focus, isReady, hasLayout]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') onPress?.(toCoordinate(nativeEvent.coordinate));
  }

  return (
    // Apple Maps reports `onPanDrag` only while scrolling is disabled, so the wrapper also reports touches.
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.inert]} onTouchMove={onPan}>
      <NativeMapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        initialRegion={initialRegion}
        userInterfaceStyle="light"
        // The direction arrow assumes that north is up when there is no heading.
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        onMapReady={() => setIsReady(true)}
        onLayout={() => setHasLayout(true)}
        onPress={handlePress}
        onPanDrag={onPan}
      >
        {lines.map(({ id, path, kind }) => (
          <Line key={id} path={path} kind={kind} />
        ))}
        {markers.map(({ id, coordinate, kind, label, onPress: onMarkerPress, onDragEnd }) => (
          <Marker
            // Android rasterises the marker once, so a new kind needs a new marker.
            key={`${id}/${kind}`}
            tracksViewChanges={false}
            coordinate={toLatLng(coordinate)}
            anchor={{ x: 0.5, y: 0.5 }}
            accessibilityLabel={label}
            stopPropagation
            draggable={Boolean(onDragEnd)}
            onPress={onMarkerPress}
            onDragEnd={({ nativeEvent }) => onDragEnd?.(toCoordinate(nativeEvent.coordinate))}
          >
            <MarkerDot kind={kind} />
          </Marker>
        ))}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
