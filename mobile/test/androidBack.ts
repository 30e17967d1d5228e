import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Declares a test under the Android preset only. */
export function testOnAndroid(name: string, runTest: () => Promise<void>): void {
  if (Platform.OS === 'android') test(name, runTest);
}

export function pressAndroidBack(): void {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
