import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

import { FieldFrame } from './FieldFrame';
import type { FieldProps } from './fieldProps';
import { useInputStyles } from './inputStyles';

type StepperFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  min: number;
  max: number;
};

/** Holds an integer from `min` to `max`. */
export function StepperField<Values extends FieldValues, Output = Values>({
  control,
  name,
  min,
  max,
  ...frame
}: StepperFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const inputStyles = useInputStyles();
  const value: number = field.value ?? min;

  const changeValue = (nextValue: number) => {
    field.onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  };

  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <View style={[inputStyles.box, styles.box, fieldState.invalid && inputStyles.invalid]}>
        <IconButton
          icon={Minus}
          label={t('common.form.decrease', { label: frame.label })}
          variant="tinted"
          disabled={value <= min}
          onPress={() => changeValue(value - 1)}
        />
        <Text variant="section">{value}</Text>
        <IconButton
          icon={Plus}
          label={t('common.form.increase', { label: frame.label })}
          variant="tinted"
          disabled={value >= max}
          onPress={() => changeValue(value + 1)}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'space-between', paddingHorizontal: 6 },
});
