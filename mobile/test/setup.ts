import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { i18n } from '../src/locales/i18n';

// The first render of a file loads React Native's components, which is slow on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// React Query and FlashList update state from their own timers, which no test can wrap in `act`.
notifyManager.setNotifyFunction((notify) => act(notify));
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((time) => act(() => void callback(time)));

beforeEach(async () => {
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});
