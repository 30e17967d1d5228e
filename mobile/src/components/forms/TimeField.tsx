import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { type FieldValues } from 'react-hook-form';

import { useDevice } from '../../context/DeviceContext';
import { toLocalDate, toPlainTime } from '../../utils/plainDates';

import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import type { FieldProps } from './fieldProps';
import { useScrollingController } from './useScrollingController';

/** A date without a daylight saving change, so that the picker can represent every time. */
const REFERENCE_DATE = '2025-01-15';

type TimeFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  /** The time on which the picker opens while the field is empty. */
  initialTime?: string;
};

/** Holds 'HH:mm', or '' while empty. */
export function TimeField<Values extends FieldValues, Output = Values>({
  control,
  name,
  initialTime = '12:00',
  ...frame
}: TimeFieldProps<Values, Output>): ReactElement {
  const { DateTimePicker } = useDevice();
  const { field, fieldState, frameRef } = useScrollingController({ control, name });
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const value: string = field.value ?? '';

  return (
    <FieldFrame ref={frameRef} {...frame} error={fieldState.error?.message}>
      <PickerButton
        label={frame.label}
        text={value || undefined}
        placeholder="--:--"
        icon={Clock}
        invalid={fieldState.invalid}
        onPress={() => setPickerDate(toLocalDate(REFERENCE_DATE, value || initialTime))}
      />
      {pickerDate && (
        <DateTimePicker
          isVisible
          mode="time"
          date={pickerDate}
          onConfirm={(date) => {
            setPickerDate(null);
            field.onChange(toPlainTime(date));
            field.onBlur();
          }}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </FieldFrame>
  );
}
