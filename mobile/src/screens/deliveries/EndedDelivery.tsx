import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { STATUS_APPEARANCES } from '../../components/deliveries/DeliveryStatusPill';
import { Screen, StackHeader } from '../../components/navigation';
import { Button, EmptyState } from '../../components/ui';
import type { Delivery } from '../../hooks/queries/deliveries';
import { useOpenTab } from '../../hooks/useOpenTab';
import { formatWindow } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

import { DeliveryReceipt } from './DeliveryReceipt';
import { RecipientCard } from './RecipientCard';
import { StoreCard } from './StoreCard';

const OUTCOME_APPEARANCES = {
  delivered: STATUS_APPEARANCES.delivered,
  cancelled: STATUS_APPEARANCES.cancelled,
  expired: STATUS_APPEARANCES.expired,
  failed: { tone: 'warning', icon: Undo2 },
  returned: { tone: 'primary', icon: Undo2 },
  released: { tone: 'neutral', icon: CalendarX },
} as const;

function getOutcome({ status, booking }: Delivery): keyof typeof OUTCOME_APPEARANCES {
  if (!booking) return 'released';
  if (status === 'delivered' || status === 'cancelled' || status === 'expired') return status;
  return booking.returnedAt ? 'returned' : 'failed';
}

export function EndedDelivery({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { store, recipient } = delivery;
  const outcome = getOutcome(delivery);
  const isReturnDue = outcome === 'failed';

  return (
    <Screen
      header={
        <StackHeader
          title={store.name}
          subtitle={formatWindow(delivery.windowStart, delivery.windowEnd, store.timeZone)}
        />
      }
      banner={<OfflineBanner />}
      footer={
        isReturnDue ? (
          <Button
            label={t('deliveries.openChat')}
            onPress={() => navigation.navigate('Chat', { deliveryId: delivery.id })}
          />
        ) : (
          <Button label={t('deliveries.findDelivery')} onPress={() => openTab('Home')} />
        )
      }
    >
      <EmptyState
        compact={isReturnDue || recipient !== null}
        {...OUTCOME_APPEARANCES[outcome]}
        title={t(`deliveries.ended.${outcome}.title`)}
        message={t(`deliveries.ended.${outcome}.message`, {
          store: store.name,
          amount: formatMoney(delivery.tipCents),
        })}
      />
      {isReturnDue && <StoreCard delivery={delivery} />}
      <DeliveryReceipt delivery={delivery} />
      {recipient && <RecipientCard recipient={recipient} />}
    </Screen>
  );
}
