import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Colors, Tone } from '../../constants/colors';
import {
  fontFamilies,
  MAX_FONT_SCALE,
  typography,
  type FontWeight,
  type TextVariant,
} from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';

export type TextTone = Tone | 'default' | 'secondary' | 'onPrimary';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
};

export function getTextColor(colors: Colors, tone: TextTone): string {
  switch (tone) {
    case 'default':
      return colors.text;
    case 'secondary':
      return colors.textSecondary;
    case 'onPrimary':
      return colors.onPrimary;
    default:
      return colors[tone].text;
  }
}

export function Text({
  variant = 'body',
  tone = 'default',
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: getTextColor(colors, tone), textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
