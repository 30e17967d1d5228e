import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** A view filled with the brand gradient. Its text uses the 'onPrimary' tone. */
export function Gradient({ style, ...props }: ViewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      {...props}
      colors={colors.headerGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ backgroundColor: colors.header }, style]}
    />
  );
}
