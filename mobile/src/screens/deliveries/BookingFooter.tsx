import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FooterHint } from '../../components/data/FooterHint';
import { Button, Notice } from '../../components/ui';
import { useUser } from '../../context/SessionContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOpenTab } from '../../hooks/useOpenTab';
import type { Schema } from '../../services/api';
import { formatTime } from '../../utils/dates';

import { useBooking } from './useBooking';

type Detail = Schema<'DeliveryDetail'>;

type BookingFooterProps = {
  deliveryId: string;
  routeId: string | undefined;
  detail: Detail | undefined;
  fetchedAt: number;
};

function getUnavailableReason(
  { status, bookingClosesAt }: Detail,
  now: number,
): 'taken' | 'cancelled' | 'closed' | null {
  if (status === 'booked') return 'taken';
  if (status === 'cancelled') return 'cancelled';
  return status === 'expired' || now >= Date.parse(bookingClosesAt) ? 'closed' : null;
}

export function BookingFooter({
  deliveryId,
  routeId,
  detail,
  fetchedAt,
}: BookingFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isOffline = useIsOffline();
  const isSuspended = useUser().status === 'suspended';
  const { bookDelivery, isPending } = useBooking(deliveryId, routeId);

  if (detail?.booking) {
    return (
      <Button
        label={t('deliveries.detail.openBooking')}
        onPress={() => navigation.navigate('ActiveDelivery', { deliveryId })}
      />
    );
  }

  const unavailableReason = detail && getUnavailableReason(detail, fetchedAt);
  if (unavailableReason) {
    return (
      <>
        <Notice
          tone="warning"
          title={t(`deliveries.detail.unavailable.${unavailableReason}.title`)}
          message={t(`deliveries.detail.unavailable.${unavailableReason}.message`)}
        />
        <Button label={t('deliveries.detail.findAnother')} onPress={() => openTab('Home')} />
      </>
    );
  }

  const deadline =
    detail &&
    t('deliveries.detail.bookingCloses', {
      time: formatTime(detail.bookingClosesAt, detail.store.timeZone),
    });
  return (
    <>
      <Button
        label={t('deliveries.detail.book')}
        onPress={bookDelivery}
        loading={isPending}
        disabled={isOffline || isSuspended || !detail}
      />
      <FooterHint
        text={isSuspended ? t('deliveries.detail.suspended') : (deadline ?? t('common.loading'))}
      />
    </>
  );
}
