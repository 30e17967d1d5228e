import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { SchematicMap } from '../components/map/SchematicMap';
import type { MapViewProps } from '../components/map/types';

import { NativeMap } from './NativeMap';

/** Google Maps crashes on Android without an API key, so it must never mount there. */
function isNativeMapAvailable(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}

export function MapView(props: MapViewProps): ReactElement {
  return isNativeMapAvailable() ? <NativeMap {...props} /> : <SchematicMap {...props} />;
}
