import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';

import { Text } from './Text';

type AvatarProps = { name: string; size?: number; onHeader?: boolean };

/** The initial of `name` in a circle. Decorative: show the name beside it. */
export function Avatar({ name, size = 44, onHeader = false }: AvatarProps): ReactElement {
  const styles = useStyles();
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[styles.avatar, onHeader && styles.headerAvatar, { width: size, height: size }]}
    >
      <Text
        tone="primary"
        weight="bold"
        maxFontSizeMultiplier={1}
        style={[
          onHeader && styles.headerInitial,
          { fontSize: Math.max(12, size * 0.4), lineHeight: size * 0.6 },
        ]}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary.tint,
  },
  headerAvatar: { backgroundColor: colors.onPrimary },
  headerInitial: { color: colors.primaryOnWhite },
}));
