import type { ReactElement } from 'react';
import { type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldFrame, useScrollingController } from '../../components/forms';
import { PressableScale } from '../../components/ui';
import { MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import { formatWeekday } from '../../utils/plainDates';

import { DayCircle, WEEKDAYS } from './DayCircle';
import type { RouteValues } from './routeSchema';

export function DaysField({ control }: { control: Control<RouteValues> }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState, frameRef } = useScrollingController({ control, name: 'days' });
  const isSelected = (day: number) => field.value.includes(day);

  function toggleDay(toggledDay: number) {
    field.onChange(WEEKDAYS.filter((day) => isSelected(day) !== (day === toggledDay)));
  }

  return (
    <FieldFrame ref={frameRef} label={t('routes.form.days')} error={fieldState.error?.message}>
      <View style={styles.days}>
        {WEEKDAYS.map((day) => (
          <PressableScale
            key={day}
            role="checkbox"
            aria-label={formatWeekday(day, 'long')}
            aria-checked={isSelected(day)}
            onPress={() => toggleDay(day)}
            style={styles.target}
          >
            <DayCircle day={day} size={38} isSelected={isSelected(day)} />
          </PressableScale>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Seven targets of 44 need part of the card's padding on a 360-point screen.
  days: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  target: { flex: 1, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
