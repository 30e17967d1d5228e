import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants/theme';
import { createStyles } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

import { FieldError } from './FieldError';
import type { FieldProps } from './fieldProps';
import { useScrollingController } from './useScrollingController';

export function CheckboxField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  hint,
}: Omit<FieldProps<Values, Output>, 'optional'>): ReactElement {
  const { field, fieldState, frameRef } = useScrollingController({ control, name });
  const styles = useStyles();
  const isChecked = Boolean(field.value);
  return (
    <View ref={frameRef} style={styles.field}>
      <PressableScale
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        accessibilityHint={hint}
        onPress={() => field.onChange(!isChecked)}
        style={styles.row}
      >
        <View
          style={[styles.box, fieldState.invalid && styles.invalid, isChecked && styles.checked]}
        >
          {isChecked && <Icon icon={Check} size="sm" tone="onPrimary" />}
        </View>
        <View style={styles.texts}>
          <Text>{label}</Text>
          {hint ? (
            <Text variant="small" tone="secondary">
              {hint}
            </Text>
          ) : null}
        </View>
      </PressableScale>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  field: { gap: spacing.xs },
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error.text },
  checked: { borderColor: colors.primary.solid, backgroundColor: colors.primary.solid },
  texts: { flex: 1 },
}));
