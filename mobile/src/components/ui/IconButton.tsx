import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { Colors } from '../../constants/colors';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { createStyles, useTheme } from '../../context/ThemeContext';

import { Counter } from './Counter';
import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';

type IconButtonVariant = 'plain' | 'neutral' | 'tinted' | 'filled' | 'onPrimary';

type IconButtonProps = Omit<PressableScaleProps, 'children' | 'onPress' | 'disabled'> & {
  icon: LucideIcon;
  /** The accessible name. Include `count` in it, since the counter itself is not read aloud. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  count?: number;
  loading?: boolean;
  disabled?: boolean;
};

function getVariantColors(
  colors: Colors,
  variant: IconButtonVariant,
): { icon: string; background?: string } {
  switch (variant) {
    case 'plain':
      return { icon: colors.primary.text };
    case 'neutral':
      return { icon: colors.textSecondary };
    case 'tinted':
      return { icon: colors.primary.text, background: colors.primary.tint };
    case 'filled':
      return { icon: colors.onPrimary, background: colors.primary.solid };
    case 'onPrimary':
      return { icon: colors.onPrimary };
  }
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  count = 0,
  loading = false,
  disabled = false,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const variantColors = getVariantColors(colors, variant);
  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      {...props}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: variantColors.background },
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={variantColors.icon} />
      ) : (
        <Icon icon={icon} size={variant === 'onPrimary' ? 'lg' : 'md'} color={variantColors.icon} />
      )}
      <View aria-hidden style={styles.counter}>
        <Counter count={count} />
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ radius }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  disabled: { opacity: 0.4 },
  counter: { position: 'absolute', top: 0, right: 0 },
}));
