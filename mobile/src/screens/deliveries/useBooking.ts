import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useBookDelivery } from '../../hooks/queries/deliveries';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { ApiError } from '../../services/apiError';

type Booking = { bookDelivery: () => void; isPending: boolean };

export function useBooking(deliveryId: string, routeId: string | undefined): Booking {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const dialog = useDialog();
  const toast = useToast();
  const openTab = useOpenTab();
  const booking = useBookDelivery(deliveryId);

  function handleSuccess(): void {
    haptics.playFeedback('success');
    toast.showSuccess(t('deliveries.detail.booked'));
    openTab('Deliveries', { tab: 'upcoming' });
  }

  async function handleError({ code, message, isUnreachable }: ApiError): Promise<void> {
    haptics.playFeedback('error');
    if (code !== 'booking_limit') {
      // Without a response, the server may still have stored the booking.
      const title = t(
        `deliveries.detail.${isUnreachable ? 'bookingUnconfirmed' : 'bookingFailed'}`,
      );
      return dialog.showResult({ title, message, tone: 'warning' });
    }
    const isAccepted = await dialog.confirm({
      title: t('deliveries.detail.limitTitle'),
      message,
      tone: 'warning',
      confirmLabel: t('deliveries.detail.seeMyDeliveries'),
      cancelLabel: t('common.close'),
    });
    if (isAccepted) openTab('Deliveries', { tab: 'upcoming' });
  }

  return {
    bookDelivery: () =>
      booking.mutate(
        { routeId },
        { onSuccess: handleSuccess, onError: (error) => void handleError(error) },
      ),
    isPending: booking.isPending,
  };
}
