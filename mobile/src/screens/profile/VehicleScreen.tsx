import { zodResolver } from '@hookform/resolvers/zod';
import Car from 'lucide-react-native/icons/car';
import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import {
  amountSchema,
  FormScreen,
  FormSection,
  MoneyField,
  TextField,
} from '../../components/forms';
import { Chip } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useUser } from '../../context/SessionContext';
import { useUpdateProfile } from '../../hooks/queries/account';
import { i18n } from '../../locales/i18n';
import { formatAmountInput, formatMoney } from '../../utils/money';

import { useSaveCallbacks } from './useSaveCallbacks';

const MAX_DESCRIPTION_LENGTH = 60;
const MAX_COST_CENTS_PER_KM = 100;

const TYPICAL_COSTS = [
  { engine: 'petrol', centsPerKm: 12 },
  { engine: 'diesel', centsPerKm: 10 },
  { engine: 'hybrid', centsPerKm: 8 },
  { engine: 'electric', centsPerKm: 4 },
] as const;

const schema = z.object({
  vehicleDescription: z.string().trim(),
  fuelCostCentsPerKm: amountSchema.pipe(
    z.number().max(MAX_COST_CENTS_PER_KM, {
      error: () =>
        i18n.t('profile.vehicle.costTooHigh', { max: formatMoney(MAX_COST_CENTS_PER_KM) }),
    }),
  ),
});

export function VehicleScreen(): ReactElement {
  const { t } = useTranslation();
  const { vehicleDescription, fuelCostCentsPerKm } = useUser();
  const update = useUpdateProfile();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      vehicleDescription,
      fuelCostCentsPerKm: formatAmountInput(fuelCostCentsPerKm),
    },
  });
  const costText = useWatch({ control: form.control, name: 'fuelCostCentsPerKm' });
  const callbacks = useSaveCallbacks(form, t('profile.vehicle.success'));

  function selectCost(centsPerKm: number): void {
    form.setValue('fuelCostCentsPerKm', formatAmountInput(centsPerKm), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormScreen
      title={t('profile.vehicle.title')}
      error={form.formState.errors.root?.message}
      submitLabel={t('common.save')}
      isSubmitting={update.isPending}
      onSubmit={form.handleSubmit((body) => update.mutate(body, callbacks))}
    >
      <FormSection icon={Car} title={t('profile.vehicle.yourCar')}>
        <TextField
          control={form.control}
          name="vehicleDescription"
          label={t('profile.vehicle.description')}
          placeholder={t('profile.vehicle.descriptionExample')}
          optional
          maxLength={MAX_DESCRIPTION_LENGTH}
        />
      </FormSection>
      <FormSection
        icon={Fuel}
        title={t('profile.vehicle.fuel')}
        description={t('profile.vehicle.fuelMessage')}
      >
        <MoneyField
          control={form.control}
          name="fuelCostCentsPerKm"
          label={t('profile.vehicle.cost')}
          hint={t('profile.vehicle.costHint')}
        />
        <View style={styles.presets}>
          {TYPICAL_COSTS.map(({ engine, centsPerKm }) => (
            <Chip
              key={engine}
              label={t(`profile.vehicle.engines.${engine}`)}
              selected={costText === formatAmountInput(centsPerKm)}
              onPress={() => selectCost(centsPerKm)}
            />
          ))}
        </View>
      </FormSection>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.sm,
  },
});
