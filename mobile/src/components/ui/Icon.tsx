import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { iconSizes } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

import { getTextColor, type TextTone } from './Text';

type IconProps = {
  icon: LucideIcon;
  size?: keyof typeof iconSizes | number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
  filled?: boolean;
};

/** A decorative icon, hidden from screen readers. */
export function Icon({
  icon: Glyph,
  size = 'md',
  tone = 'default',
  color,
  filled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  const strokeColor = color ?? getTextColor(colors, tone);
  return (
    <View aria-hidden>
      <Glyph
        size={typeof size === 'number' ? size : iconSizes[size]}
        color={strokeColor}
        fill={filled ? strokeColor : 'none'}
      />
    </View>
  );
}
