import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  FormSection,
  MoneyField,
  StepperField,
  SwitchField,
} from '../../../components/forms';
import { MAX_BAGS, MIN_BAGS } from '../orderLimits';

import { WEIGHT_CLASSES } from './orderSchema';
import type { OrderForm } from './useOrderForm';

type GoodsSectionProps = { control: OrderForm['control'] };

export const GoodsSection = memo(function GoodsSection({
  control,
}: GoodsSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSection icon={ShoppingBag} title={t('store.form.goodsSection')}>
      <StepperField
        control={control}
        name="bags"
        label={t('store.form.bags')}
        min={MIN_BAGS}
        max={MAX_BAGS}
      />
      <ChoiceField
        control={control}
        name="weightClass"
        variant="segments"
        label={t('store.form.weight')}
        options={WEIGHT_CLASSES.map((value) => ({
          value,
          label: t(`deliveries.weightClass.${value}`),
        }))}
      />
      <MoneyField control={control} name="tip" label={t('store.form.tip')} />
      <SwitchField
        control={control}
        name="requiresAgeCheck"
        label={t('store.form.ageCheck')}
        hint={t('store.form.ageCheckHint')}
      />
    </FormSection>
  );
});
