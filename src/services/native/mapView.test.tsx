import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SvgMap } from '@/components/map/SvgMap';

import { createMapView } from './mapView';
import { PlatformMap } from './PlatformMap';

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return { __esModule: true, default: View, Marker: View, Polyline: View };
});

const coordinate = { latitude: 51, longitude: -1 };

function renderMap() {
  const [onPress, onDragEnd] = [jest.fn(), jest.fn()];
  const marker = {
    id: '0',
    kind: 'start',
    label: 'Point 1',
    coordinate: { lat: 0, lng: 0 },
    onDragEnd,
  } as const;
  render(<PlatformMap accessibilityLabel="Map" focus={[]} lines={[]} markers={[marker]} onPress={onPress} />);
  return { onPress, onDragEnd };
}

it('uses the SVG map only on Android when there is no Google Maps key', () => {
  expect(createMapView()).toBe(Platform.OS === 'android' ? SvgMap : PlatformMap);
});

it('does not report a press on a marker as a press on the map', () => {
  const { onPress } = renderMap();

  fireEvent.press(screen.getByLabelText('Map'), { nativeEvent: { coordinate, action: 'marker-press' } });
  fireEvent.press(screen.getByLabelText('Map'), { nativeEvent: { coordinate, action: 'press' } });

  expect(onPress.mock.calls).toEqual([[{ lat: 51, lng: -1 }]]);
});

it('reports where a marker was dropped', () => {
  const { onDragEnd } = renderMap();

  fireEvent(screen.getByLabelText('Point 1'), 'dragEnd', { nativeEvent: { coordinate } });

  expect(onDragEnd).toHaveBeenCalledWith({ lat: 51, lng: -1 });
});
