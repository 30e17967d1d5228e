import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useCancelBooking } from '../../hooks/queries/deliveries';
import type { Schema } from '../../services/api';
import { getErrorMessage } from '../../services/apiError';

type Booked = Schema<'DelivererDelivery'>;

type BookingCancellation = {
  /** Asks first. Resolves to true once the server has cancelled the booking. */
  cancelBooking: (delivery: Booked) => Promise<boolean>;
  pendingDeliveryId: string | undefined;
};

function getMessageKey(delivery: Booked): 'storeClosedMessage' | 'lateMessage' | 'message' {
  if (delivery.booking?.storeClosedReportedAt) return 'storeClosedMessage';
  return Date.now() > Date.parse(delivery.freeCancellationEndsAt) ? 'lateMessage' : 'message';
}

export function useBookingCancellation(): BookingCancellation {
  const { t } = useTranslation();
  const dialog = useDialog();
  const toast = useToast();
  const { mutateAsync, isPending, variables } = useCancelBooking();

  const cancelBooking = useCallback(
    async (delivery: Booked) => {
      const messageKey = getMessageKey(delivery);
      const isLate = messageKey === 'lateMessage';
      const isConfirmed = await dialog.confirm({
        title: t(isLate ? 'deliveries.cancel.lateTitle' : 'deliveries.cancel.title'),
        message: t(`deliveries.cancel.${messageKey}`),
        tone: isLate ? 'warning' : 'primary',
        confirmLabel: t('deliveries.cancel.button'),
        cancelLabel: t('deliveries.cancel.keep'),
        destructive: true,
      });
      if (!isConfirmed) return false;
      try {
        await mutateAsync(delivery.id);
      } catch (error) {
        toast.showError(getErrorMessage(error));
        return false;
      }
      toast.showSuccess(t('deliveries.cancel.done'));
      return true;
    },
    [dialog, mutateAsync, t, toast],
  );

  return { cancelBooking, pendingDeliveryId: isPending ? variables : undefined };
}
