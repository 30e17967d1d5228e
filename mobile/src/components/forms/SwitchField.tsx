import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';

import { FieldError } from './FieldError';
import type { FieldProps } from './fieldProps';

export function SwitchField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  hint,
}: Omit<FieldProps<Values, Output>, 'optional'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.field}>
      <Switch label={label} value={Boolean(field.value)} onChange={field.onChange}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{label}</Text>
          {hint ? (
            <Text variant="small" tone="secondary">
              {hint}
            </Text>
          ) : null}
        </View>
      </Switch>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  texts: { paddingRight: spacing.md },
});
