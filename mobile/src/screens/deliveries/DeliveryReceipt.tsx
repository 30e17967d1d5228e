import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Divider, OriginDestination } from '../../components/ui';
import type { Delivery } from '../../hooks/queries/deliveries';
import { formatTown } from '../../utils/addresses';
import { formatDateTime } from '../../utils/dates';

/** The stops, order number and times of a delivery that has ended. */
export function DeliveryReceipt({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const { store, booking, status } = delivery;
  const times = [
    { label: t('deliveries.summary.collected'), instant: booking?.collectedAt },
    { label: t(`deliveries.status.${status}`), instant: booking?.endedAt },
    { label: t('deliveries.summary.returned'), instant: booking?.returnedAt },
  ];
  return (
    <Card>
      <OriginDestination
        origin={{ title: store.name }}
        destination={{ title: formatTown(delivery) }}
      />
      {booking && (
        <>
          <Divider />
          <DetailRow label={t('deliveries.summary.orderRef')} value={booking.orderRef} />
        </>
      )}
      {times.map(({ label, instant }) =>
        instant ? (
          <DetailRow key={label} label={label} value={formatDateTime(instant, store.timeZone)} />
        ) : null,
      )}
    </Card>
  );
}
