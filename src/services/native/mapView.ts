import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { SvgMap } from '@/components/map/SvgMap';

import type { MapView } from '../MapView';
import { PlatformMap } from './PlatformMap';

export function createMapView(): MapView {
  // Mounting Google Maps without an API key crashes the app.
  const isKeyMissing = Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey;
  return isKeyMissing ? SvgMap : PlatformMap;
}
