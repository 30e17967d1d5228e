import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { formatAmountInput } from '../../utils/money';

import { TextField, type TextFieldProps } from './TextField';

/** Holds the typed text. Validate it with `amountSchema`, which outputs cents. */
export function MoneyField<Values extends FieldValues, Output = Values>(
  props: TextFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      placeholder={formatAmountInput(0)}
      suffix="€"
      {...props}
    />
  );
}
