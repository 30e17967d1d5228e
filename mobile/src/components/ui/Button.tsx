import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Colors } from '../../constants/colors';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { createStyles, useTheme } from '../../context/ThemeContext';

import { Icon } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

export type ButtonVariant =
  'primary' | 'secondary' | 'danger' | 'text' | 'dangerText' | 'onPrimary' | 'onPrimaryText';

type ButtonProps = Omit<PressableScaleProps, 'children' | 'onPress' | 'disabled'> & {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** 44 points high with a smaller label, for buttons inside cards and rows. */
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
};

type ButtonColors = { label: string; background?: string; border?: string };

function getEnabledColors(colors: Colors, variant: ButtonVariant): ButtonColors {
  switch (variant) {
    case 'primary':
      return { label: colors.onPrimary, background: colors.primary.solid };
    case 'secondary':
      return { label: colors.primary.text, border: colors.primary.text };
    case 'danger':
      return { label: colors.onPrimary, background: colors.error.solid };
    case 'text':
      return { label: colors.primary.text };
    case 'dangerText':
      return { label: colors.error.text };
    case 'onPrimary':
      return { label: colors.primaryOnWhite, background: colors.onPrimary };
    case 'onPrimaryText':
      return { label: colors.onPrimary };
  }
}

function getDisabledColors(colors: Colors, variant: ButtonVariant): ButtonColors {
  switch (variant) {
    case 'secondary':
      return { label: colors.textSecondary, border: colors.divider };
    case 'text':
    case 'dangerText':
      return { label: colors.textSecondary };
    case 'onPrimaryText':
      return { label: colors.primarySoft };
    default:
      return { label: colors.textSecondary, background: colors.muted };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  disabled = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const buttonColors = (disabled ? getDisabledColors : getEnabledColors)(colors, variant);
  const isTextOnly = !buttonColors.background && !buttonColors.border;
  const isSmall = compact || isTextOnly;

  return (
    <PressableScale
      aria-label={label}
      aria-busy={loading}
      {...props}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.compact,
        isTextOnly && styles.textOnly,
        {
          backgroundColor: buttonColors.background,
          borderColor: buttonColors.border ?? 'transparent',
        },
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={buttonColors.label} />}
      {!loading && icon && <Icon icon={icon} size={isSmall ? 18 : 20} color={buttonColors.label} />}
      <Text
        variant={compact && isTextOnly ? 'smallStrong' : 'bodyStrong'}
        align="center"
        style={[styles.label, !isSmall && styles.largeLabel, { color: buttonColors.label }]}
      >
        {label}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.lg },
  textOnly: { minWidth: MIN_TARGET_SIZE, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 17, lineHeight: 22 },
}));
