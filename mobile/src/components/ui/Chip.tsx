import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Colors } from '../../constants/colors';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { createStyles, useTheme } from '../../context/ThemeContext';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  selected?: boolean;
  disabled?: boolean;
  onHeader?: boolean;
  /** With 'radio' or 'checkbox', screen readers announce `selected` as the checked state. */
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
};

type ChipColors = { label: string; background: string; border?: string };

function getHeaderColors(colors: Colors, selected: boolean): ChipColors {
  return selected
    ? { label: colors.primaryOnWhite, background: colors.onPrimary }
    : { label: colors.onPrimary, background: colors.headerControl };
}

function getPageColors(colors: Colors, selected: boolean): ChipColors {
  return selected
    ? { label: colors.onPrimary, background: colors.primary.solid }
    : { label: colors.text, background: colors.card, border: colors.inputBorder };
}

export function Chip({
  label,
  onPress,
  icon,
  selected = false,
  disabled = false,
  onHeader = false,
  role = 'button',
  'aria-label': ariaLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const chipColors = (onHeader ? getHeaderColors : getPageColors)(colors, selected);
  return (
    <PressableScale
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: chipColors.background,
            borderColor: chipColors.border ?? chipColors.background,
          },
        ]}
      >
        {icon && <Icon icon={icon} size="sm" color={chipColors.label} />}
        <Text
          variant="smallStrong"
          numberOfLines={1}
          style={[styles.label, { color: chipColors.label }]}
        >
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md - 1,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
}));
