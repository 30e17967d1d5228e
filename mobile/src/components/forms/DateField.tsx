import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { formatPlainDate, toLocalDate, toPlainDate } from '../../utils/plainDates';
import { getToday } from '../../utils/timeZones';

import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import type { FieldProps } from './fieldProps';
import { useScrollingController } from './useScrollingController';

type DateFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  minimumDate?: string;
  maximumDate?: string;
  /** The date on which the picker opens while the field is empty. Defaults to today. */
  initialDate?: string;
  formatValue?: (plainDate: string) => string;
};

/** Holds 'YYYY-MM-DD', or '' while empty. The date props use the same format. */
export function DateField<Values extends FieldValues, Output = Values>({
  control,
  name,
  minimumDate,
  maximumDate,
  initialDate,
  formatValue = formatPlainDate,
  ...frame
}: DateFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { field, fieldState, frameRef } = useScrollingController({ control, name });
  // Set once on opening: a new `Date` on each render would reset the user's selection.
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const value: string = field.value ?? '';

  return (
    <FieldFrame ref={frameRef} {...frame} error={fieldState.error?.message}>
      <PickerButton
        label={frame.label}
        text={value ? formatValue(value) : undefined}
        placeholder={t('common.form.chooseDate')}
        icon={Calendar}
        invalid={fieldState.invalid}
        onPress={() => setPickerDate(toLocalDate(value || initialDate || getToday()))}
      />
      {pickerDate && (
        <DateTimePicker
          isVisible
          mode="date"
          date={pickerDate}
          minimumDate={minimumDate ? toLocalDate(minimumDate, '00:00') : undefined}
          maximumDate={maximumDate ? toLocalDate(maximumDate, '23:59') : undefined}
          onConfirm={(date) => {
            setPickerDate(null);
            field.onChange(toPlainDate(date));
            field.onBlur();
          }}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </FieldFrame>
  );
}
