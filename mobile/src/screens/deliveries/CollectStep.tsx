import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterHint } from '../../components/data/FooterHint';
import { Button, Notice } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useCollectDelivery } from '../../hooks/queries/deliveries';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOpenTab } from '../../hooks/useOpenTab';

import { PickupPass } from './PickupPass';
import { StepLayout } from './StepLayout';
import { StoreCard } from './StoreCard';
import type { StepProps } from './types';
import { useBookingCancellation } from './useBookingCancellation';

export function CollectStep({ delivery }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const openTab = useOpenTab();
  const isOffline = useIsOffline();
  const collection = useCollectDelivery(delivery.id);
  const { cancelBooking, pendingDeliveryId } = useBookingCancellation();
  const isReady = delivery.status === 'ready';

  async function cancelAndLeave(): Promise<void> {
    if (await cancelBooking(delivery)) openTab('Deliveries', { tab: 'upcoming' });
  }

  return (
    <StepLayout
      delivery={delivery}
      step="collect"
      mainAction={
        <>
          <Button
            label={t('deliveries.collect.confirm')}
            loading={collection.isPending}
            disabled={isOffline || !isReady}
            onPress={() =>
              collection.mutate(undefined, { onError: ({ message }) => showError(message) })
            }
          />
          <FooterHint text={isReady ? undefined : t('deliveries.collect.notReady')} />
        </>
      }
    >
      {delivery.booking.storeClosedReportedAt ? (
        <Notice
          tone="warning"
          message={t('deliveries.collect.storeClosed')}
          action={
            isOffline
              ? undefined
              : { label: t('deliveries.cancel.button'), onPress: () => void cancelAndLeave() }
          }
        />
      ) : null}
      <PickupPass delivery={delivery} />
      <StoreCard delivery={delivery} />
      {delivery.retailerNotes ? <Notice message={delivery.retailerNotes} /> : null}
      {!delivery.booking.storeClosedReportedAt && (
        <Button
          compact
          variant="text"
          label={t('deliveries.cancel.button')}
          loading={pendingDeliveryId === delivery.id}
          disabled={isOffline}
          onPress={() => void cancelAndLeave()}
        />
      )}
    </StepLayout>
  );
}
