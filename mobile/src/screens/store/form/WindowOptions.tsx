import Car from 'lucide-react-native/icons/car';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isCompletePostalCode } from '../../../components/forms/address/addressSchema';
import { Icon, PressableScale, Text } from '../../../components/ui';
import { createStyles } from '../../../context/ThemeContext';
import { useCoverage } from '../../../hooks/queries/store';

import type { OrderForm } from './useOrderForm';
import { isSameWindow, toTimeWindow, type WindowValue } from './windows';

type WindowOptionsProps = {
  control: OrderForm['control'];
  timeZone: string;
  windows: WindowValue[];
  value: WindowValue;
  onChange: (value: WindowValue) => void;
};

/** Each of `windows` with the number of drivers whose routes match it, once that is known. */
export function WindowOptions({
  control,
  timeZone,
  windows,
  value,
  onChange,
}: WindowOptionsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [postalCode, town, pin] = useWatch({
    control,
    name: ['dropOff.postalCode', 'dropOff.town', 'dropOff.pin'],
  });
  const coverage = useCoverage(
    windows.map((window) => toTimeWindow(window, timeZone)),
    isCompletePostalCode(postalCode) && town ? { postalCode, town, ...pin } : undefined,
  ).data?.results;
  if (windows.length === 0) return null;

  return (
    <View role="radiogroup" aria-label={t('store.form.windowSection')} style={styles.grid}>
      {windows.map((window, index) => {
        const isSelected = isSameWindow(window, value);
        const driverCount = coverage?.[index]?.driverCount;
        const tone = driverCount ? 'success' : 'secondary';
        return (
          <PressableScale
            key={window.start}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(window)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Text variant="bodyStrong" tone={isSelected ? 'primary' : 'default'}>
              {window.start}–{window.end}
            </Text>
            {driverCount !== undefined && (
              <View style={styles.coverage}>
                <Icon icon={Car} size="sm" tone={tone} />
                <Text variant="caption" tone={tone} style={styles.coverageText}>
                  {driverCount === null
                    ? t('store.form.fewDrivers')
                    : t('store.form.drivers', { count: driverCount })}
                </Text>
              </View>
            )}
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  selected: {
    borderWidth: 2,
    borderColor: colors.primary.text,
    backgroundColor: colors.primary.tint,
  },
  coverage: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  coverageText: { flexShrink: 1 },
}));
