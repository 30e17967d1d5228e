import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../../context/ThemeContext';

import { PressableScale } from './PressableScale';

type CardProps = ViewProps & {
  /** Makes the whole card one button, so its children must not be pressable. */
  onPress?: () => void;
  /** Removes the padding and the gap, and clips the children to the corners. */
  flush?: boolean;
};

export function Card({ onPress, flush = false, style, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, flush ? styles.flush : styles.padded, style];
  return onPress ? (
    <PressableScale {...props} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

const useStyles = createStyles(({ colors, spacing, radius, shadows }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.card, boxShadow: shadows.card },
  padded: { gap: spacing.md, padding: spacing.lg },
  flush: { overflow: 'hidden' },
}));
