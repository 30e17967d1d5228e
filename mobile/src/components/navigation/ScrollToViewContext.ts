import { createContext } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing `Screen` to one of its views. It does nothing outside a scrolling screen. */
export const ScrollToViewContext = createContext<(view: View) => void>(() => {});
