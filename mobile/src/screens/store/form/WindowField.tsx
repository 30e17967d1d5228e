import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  DateField,
  FieldError,
  FieldRow,
  TimeField,
  useScrollingController,
} from '../../../components/forms';
import { Button, Chip, ChipRow } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { formatPlainDay } from '../../../utils/dates';
import { addPlainDays } from '../../../utils/plainDates';
import { getToday } from '../../../utils/timeZones';
import { MAX_HORIZON_DAYS } from '../orderLimits';

import { WindowOptions } from './WindowOptions';
import type { OrderForm } from './useOrderForm';
import {
  EMPTY_WINDOW,
  isSameWindow,
  isWindowComplete,
  listPresetDates,
  listPresets,
} from './windows';

type WindowFieldProps = { control: OrderForm['control']; timeZone: string };

/** A day and one of its presets, or any date and times. */
export function WindowField({ control, timeZone }: WindowFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, frameRef } = useScrollingController({ control, name: 'window' });
  const errors = useFormState({ control, name: 'window' }).errors.window;
  const today = getToday(timeZone);
  const dates = listPresetDates(timeZone);
  const date = field.value.date || (dates[0] ?? today);
  const presets = listPresets(date, timeZone);
  const isPreset =
    dates.includes(date) && presets.some((preset) => isSameWindow(preset, field.value));
  const [isCustom, setIsCustom] = useState(isWindowComplete(field.value) && !isPreset);

  function toggleCustom(): void {
    field.onChange(isCustom && !isPreset ? EMPTY_WINDOW : { ...field.value, date });
    setIsCustom(!isCustom);
  }

  return (
    <View ref={frameRef} style={styles.field}>
      {isCustom ? (
        <>
          <DateField
            control={control}
            name="window.date"
            label={t('store.form.date')}
            minimumDate={today}
            maximumDate={addPlainDays(today, MAX_HORIZON_DAYS)}
          />
          <FieldRow>
            <TimeField control={control} name="window.start" label={t('store.form.start')} />
            <TimeField control={control} name="window.end" label={t('store.form.end')} />
          </FieldRow>
        </>
      ) : (
        <ChipRow>
          {dates.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={formatPlainDay(option, timeZone)}
              selected={option === date}
              onPress={() => option !== date && field.onChange({ ...EMPTY_WINDOW, date: option })}
            />
          ))}
        </ChipRow>
      )}
      <WindowOptions
        control={control}
        timeZone={timeZone}
        windows={isCustom ? [field.value].filter(isWindowComplete) : presets}
        value={field.value}
        onChange={field.onChange}
      />
      {!isCustom && <FieldError message={errors?.start?.message ?? errors?.end?.message} />}
      <Button
        compact
        variant="text"
        label={isCustom ? t('store.form.presetWindows') : t('store.form.customWindow')}
        onPress={toggleCustom}
        style={styles.toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  toggle: { marginVertical: -spacing.sm },
});
