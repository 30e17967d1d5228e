import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { createStyles } from '../../context/ThemeContext';

import { PressableScale } from './PressableScale';
import { Text } from './Text';
import type { Option, OptionValue } from './option';

/** The share of the track that is split equally; the rest goes to the longer labels. */
const MIN_WIDTH_PERCENT = 84;

type SegmentedControlProps<Value extends OptionValue> = {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** 'tablist' switches between views; 'radiogroup' sets a value. */
  role?: 'tablist' | 'radiogroup';
  'aria-label'?: string;
};

export function SegmentedControl<Value extends OptionValue>({
  options,
  value,
  onChange,
  role = 'tablist',
  'aria-label': ariaLabel,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role={role} aria-label={ariaLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={String(option.value)}
            {...(role === 'tablist'
              ? { role: 'tab', 'aria-selected': isSelected }
              : { role: 'radio', 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={[styles.target, { minWidth: `${MIN_WIDTH_PERCENT / options.length}%` }]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="smallStrong"
                tone={isSelected ? 'onPrimary' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.muted,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TARGET_SIZE, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radius.tile - 3,
  },
  selected: { backgroundColor: colors.primary.solid },
}));
