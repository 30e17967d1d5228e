import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChoiceField,
  FormSection,
  MoneyField,
  StepperField,
  SwitchField,
  TextField,
} from '../../../components/forms';
import { AddressFields } from '../../../components/forms/address/AddressFields';
import { MAX_BAGS, MAX_NOTE_LENGTH, MIN_BAGS } from '../orderLimits';

import { WindowField } from './WindowField';
import { WEIGHT_CLASSES } from './orderSchema';
import type { OrderForm } from './useOrderForm';

type OrderFieldsProps = { form: OrderForm; timeZone: string };

export const OrderFields = memo(function OrderFields({
  form,
  timeZone,
}: OrderFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;

  return (
    <>
      <FormSection icon={UserRound} title={t('store.form.recipientSection')}>
        <TextField
          control={control}
          name="orderRef"
          label={t('store.form.orderRef')}
          maxLength={40}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('recipientName')}
        />
        <TextField
          control={control}
          name="recipientName"
          label={t('store.form.recipientName')}
          placeholder={t('store.form.recipientNamePlaceholder')}
          maxLength={100}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('recipientPhone')}
        />
        <TextField
          control={control}
          name="recipientPhone"
          label={t('store.form.recipientPhone')}
          hint={t('store.form.recipientPhoneHint')}
          maxLength={40}
          inputMode="tel"
          autoComplete="off"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('dropOff.address')}
        />
        <AddressFields control={control} name="dropOff" />
      </FormSection>

      <FormSection
        icon={Clock}
        title={t('store.form.windowSection')}
        description={t('store.form.windowDescription')}
      >
        <WindowField control={control} timeZone={timeZone} />
      </FormSection>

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

      <FormSection icon={NotebookPen} title={t('store.form.notesSection')}>
        <TextField
          control={control}
          name="retailerNotes"
          label={t('store.form.retailerNotes')}
          hint={t('store.form.retailerNotesHint')}
          optional
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
        <TextField
          control={control}
          name="accessNotes"
          label={t('store.form.accessNotes')}
          hint={t('store.form.accessNotesHint')}
          optional
          multiline
          maxLength={MAX_NOTE_LENGTH}
        />
      </FormSection>
    </>
  );
});
