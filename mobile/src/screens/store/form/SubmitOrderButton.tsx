import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../../components/forms';
import { Button } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';

import type { OrderForm } from './useOrderForm';

type SubmitOrderButtonProps = {
  control: OrderForm['control'];
  label: string;
  loading: boolean;
  onPress: () => void;
};

export function SubmitOrderButton({ control, ...button }: SubmitOrderButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { root, window, ...inputErrors } = useFormState({ control }).errors;
  // An input with an error takes the focus. The window cannot, so its error may be out of view.
  const isOnlyWindowInvalid = window && Object.keys(inputErrors).length === 0;
  const windowMessage = isOnlyWindowInvalid ? t('store.form.errors.checkWindow') : undefined;

  return (
    <>
      <FieldError message={root?.message ?? windowMessage} />
      <Button {...button} disabled={isOffline} />
    </>
  );
}
