import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useResendHandoverCode } from '../../hooks/queries/deliveries';
import { useIsOffline } from '../../hooks/useIsOffline';

import type { StepProps } from './types';

export function ResendCodeButton({ delivery }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess, showError } = useToast();
  const isOffline = useIsOffline();
  const resend = useResendHandoverCode(delivery.id);

  if (delivery.booking.resendsLeft === 0) {
    return (
      <Button
        compact
        variant="text"
        label={t('deliveries.handover.noResendLeft')}
        onPress={() => navigation.navigate('Chat', { deliveryId: delivery.id })}
      />
    );
  }
  return (
    <Button
      compact
      variant="text"
      label={t('deliveries.handover.resend')}
      loading={resend.isPending}
      disabled={isOffline}
      onPress={() =>
        resend.mutate(undefined, {
          onSuccess: () => showSuccess(t('deliveries.handover.resent')),
          onError: ({ message }) => showError(message),
        })
      }
    />
  );
}
