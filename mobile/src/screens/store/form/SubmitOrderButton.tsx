import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../../components/ui';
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
  // The server's error for a preset window has no input to focus, so it may be out of view.
  const isOnlyWindowInvalid = window && Object.keys(inputErrors).length === 0;
  const windowMessage = isOnlyWindowInvalid ? t('store.form.errors.checkWindow') : undefined;
  const error = root?.message ?? windowMessage;

  return (
    <>
      {error ? <Notice tone="error" message={error} /> : null}
      <Button {...button} disabled={isOffline} />
    </>
  );
}
