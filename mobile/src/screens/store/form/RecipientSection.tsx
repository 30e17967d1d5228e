import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSection, TextField } from '../../../components/forms';
import { AddressFields } from '../../../components/forms/address/AddressFields';
import { nextInputProps } from '../../../components/forms/inputProps';

import type { OrderForm } from './useOrderForm';

type RecipientSectionProps = { form: OrderForm };

export const RecipientSection = memo(function RecipientSection({
  form,
}: RecipientSectionProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  return (
    <FormSection icon={UserRound} title={t('store.form.recipientSection')}>
      <TextField
        control={control}
        name="orderRef"
        label={t('store.form.orderRef')}
        maxLength={40}
        autoCapitalize="characters"
        autoCorrect={false}
        {...nextInputProps}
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
        {...nextInputProps}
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
        {...nextInputProps}
        onSubmitEditing={() => setFocus('dropOff.address')}
      />
      <AddressFields control={control} name="dropOff" />
    </FormSection>
  );
});
