import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { createStyles } from '../../context/ThemeContext';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text, type TextTone } from './Text';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** The colour of the icon tile. 'error' also colours the title of a row without a subtitle. */
  tone?: Tone;
  /** Replaces the icon tile, for example with an `Avatar`. */
  leading?: ReactNode;
  value?: string;
  valueTone?: TextTone;
  /** Shown at the end of the row, below `value`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `value` or `trailing`. */
  chevron?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  testID?: string;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'primary',
  leading,
  value,
  valueTone = 'default',
  trailing,
  onPress,
  chevron = Boolean(onPress) && !value && !trailing,
  disabled,
  ...props
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="bodyStrong" tone={tone === 'error' && !subtitle ? 'error' : 'default'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value || trailing ? (
        <View style={styles.trailing}>
          {value ? (
            <Text variant="bodyStrong" tone={valueTone} align="right">
              {value}
            </Text>
          ) : null}
          {trailing}
        </View>
      ) : null}
      {chevron && !disabled && <Icon icon={ChevronRight} tone="secondary" />}
    </>
  );

  if (!onPress) {
    return (
      <View testID={props.testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, disabled && styles.disabled]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  pressed: { backgroundColor: colors.neutral.tint },
  disabled: { opacity: 0.5 },
  texts: { flex: 1, gap: 1 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end', gap: 2 },
}));
