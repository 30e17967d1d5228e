import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { FieldFrame } from './FieldFrame';
import { Input, type InputProps } from './Input';
import type { FieldProps } from './fieldProps';

export type TextFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<InputProps, 'value' | 'invalid' | 'ref'>;

export function TextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  hint,
  optional,
  onChangeText,
  onBlur,
  ...input
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: registerInput, ...field },
    fieldState,
  } = useController({ control, name });
  const error = fieldState.error?.message;
  return (
    <FieldFrame label={label} hint={hint} error={error} optional={optional}>
      <Input
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...input}
        ref={registerInput}
        value={field.value ?? ''}
        invalid={fieldState.invalid}
        onChangeText={(text) => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        onBlur={(event) => {
          field.onBlur();
          onBlur?.(event);
        }}
      />
    </FieldFrame>
  );
}
