import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, IconButton } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import { useDevice } from '../../../context/DeviceContext';
import { formatPlainDay } from '../../../utils/dates';
import { toLocalDate, toPlainDate } from '../../../utils/plainDates';
import { getToday } from '../../../utils/timeZones';

type DayFilterProps = {
  day: string | undefined;
  timeZone: string | undefined;
  onChange: (day: string | undefined) => void;
};

export function DayFilter({ day, timeZone, onChange }: DayFilterProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const [pickerDate, setPickerDate] = useState<Date | null>(null);
  const shownDay = day ?? getToday(timeZone);

  return (
    <View style={styles.row}>
      <Chip
        role="radio"
        label={t('store.orders.allDays')}
        selected={!day}
        onPress={() => onChange(undefined)}
      />
      <Chip
        role="radio"
        label={formatPlainDay(shownDay, timeZone)}
        selected={Boolean(day)}
        onPress={() => onChange(shownDay)}
      />
      <IconButton
        icon={CalendarDays}
        label={t('common.form.chooseDate')}
        onPress={() => setPickerDate(toLocalDate(shownDay))}
        style={styles.calendar}
      />
      {pickerDate && (
        <DateTimePicker
          isVisible
          mode="date"
          date={pickerDate}
          onConfirm={(date) => {
            setPickerDate(null);
            onChange(toPlainDate(date));
          }}
          onCancel={() => setPickerDate(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  calendar: { marginLeft: -spacing.sm },
});
