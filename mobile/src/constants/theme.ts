import { darkColors, lightColors, type Colors } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { tile: 12, input: 14, card: 16, sheet: 25, full: 999 } as const;

export const iconSizes = { sm: 16, md: 20, lg: 24 } as const;

export const shadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.08)',
  floating: '0 4px 12px rgba(15, 23, 42, 0.25)',
} as const;

/** The minimum width and height of a pressable element, in points. */
export const MIN_TARGET_SIZE = 44;

export const TRANSITION_DURATION_MS = 180;

export type Theme = {
  isDark: boolean;
  colors: Colors;
  spacing: typeof spacing;
  radius: typeof radius;
  shadows: typeof shadows;
};

export const lightTheme: Theme = { isDark: false, colors: lightColors, spacing, radius, shadows };
export const darkTheme: Theme = { isDark: true, colors: darkColors, spacing, radius, shadows };
