import type { ReactElement } from 'react';
import { type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Chip } from '../ui/Chip';
import { SegmentedControl } from '../ui/SegmentedControl';
import type { Option, OptionValue } from '../ui/option';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { useScrollingController } from './useScrollingController';

type ChoiceFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  options: readonly Option<OptionValue>[];
  variant?: 'chips' | 'segments';
};

/** Holds the value of one of `options`. */
export function ChoiceField<Values extends FieldValues, Output = Values>({
  control,
  name,
  options,
  variant = 'chips',
  ...frame
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState, frameRef } = useScrollingController({ control, name });
  return (
    <FieldFrame ref={frameRef} {...frame} error={fieldState.error?.message}>
      {variant === 'segments' ? (
        <SegmentedControl
          role="radiogroup"
          aria-label={frame.label}
          options={options}
          value={field.value}
          onChange={field.onChange}
        />
      ) : (
        <View role="radiogroup" aria-label={frame.label} style={styles.chips}>
          {options.map(({ value, label, icon }) => (
            <Chip
              key={String(value)}
              role="radio"
              label={label}
              icon={icon}
              selected={value === field.value}
              onPress={() => field.onChange(value)}
            />
          ))}
        </View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
