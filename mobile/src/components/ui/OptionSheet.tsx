import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import type { Option, OptionValue } from './option';

type OptionSheetProps<Value extends OptionValue> = Omit<SheetProps, 'children'> & {
  options: readonly Option<Value>[];
  /** The current choice. Without it, the options are actions (buttons) instead of radios. */
  value?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
};

export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onSelect,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  const styles = useStyles();
  const hasValue = value !== undefined;
  return (
    <Sheet {...sheet}>
      <View role={hasValue ? 'radiogroup' : undefined} style={styles.options}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <PressableScale
              key={String(option.value)}
              role={hasValue ? 'radio' : 'button'}
              aria-checked={hasValue ? isSelected : undefined}
              onPress={() => {
                sheet.onClose();
                onSelect(option.value);
              }}
              style={[styles.option, isSelected && styles.selected]}
            >
              {option.icon && <IconTile icon={option.icon} size={40} solid={isSelected} />}
              <View style={styles.texts}>
                <Text variant="bodyStrong" tone={isSelected ? 'primary' : 'default'}>
                  {option.label}
                </Text>
                {option.description ? (
                  <Text variant="small" tone="secondary">
                    {option.description}
                  </Text>
                ) : null}
              </View>
              {isSelected && <Icon icon={Check} tone="primary" />}
            </PressableScale>
          );
        })}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  options: { gap: spacing.xs, marginHorizontal: -spacing.md },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.input,
  },
  selected: { backgroundColor: colors.primary.tint },
  texts: { flex: 1 },
}));
