/**
 * The part of Reanimated that the app and Gesture Handler use, with every animation already
 * finished. The library's own mock loads all 300 of its modules in each test file.
 */
import { useState } from 'react';
import { View } from 'react-native';

function createSharedValue<Value>(initialValue: Value) {
  const sharedValue = {
    value: initialValue,
    get: () => sharedValue.value,
    set: (value: Value) => void (sharedValue.value = value),
  };
  return sharedValue;
}

function getFinalValue<Value>(value: Value): Value {
  return value;
}

export const reanimatedMock = {
  __esModule: true,
  default: { View, createAnimatedComponent: (component: unknown) => component },
  clamp: (value: number, min: number, max: number) => Math.min(Math.max(value, min), max),
  useAnimatedStyle: (getStyle: () => object) => getStyle(),
  useEvent: () => undefined,
  useReducedMotion: () => false,
  useSharedValue: (initialValue: unknown) => useState(() => createSharedValue(initialValue))[0],
  withRepeat: getFinalValue,
  withSpring: getFinalValue,
  withTiming: getFinalValue,
};
