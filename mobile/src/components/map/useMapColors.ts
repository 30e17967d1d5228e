import { darkMapColors, lightMapColors, type MapColors } from '../../constants/mapColors';
import { useTheme } from '../../context/ThemeContext';

export function useMapColors(): MapColors {
  return useTheme().isDark ? darkMapColors : lightMapColors;
}
