import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { QueryState } from '../../components/data/QueryState';
import { DeliveryTimeline } from '../../components/deliveries/DeliveryTimeline';
import { Screen, StackHeader } from '../../components/navigation';
import { Button, Card, Notice, SectionTitle } from '../../components/ui';
import { useOrder } from '../../hooks/queries/orders';
import type { ScreenProps } from '../../navigation/types';
import { formatWindow } from '../../utils/dates';

import { CancelOrderButton } from './detail/CancelOrderButton';
import { OpenOrderFooter } from './detail/OpenOrderFooter';
import { OrderFooter } from './detail/OrderFooter';
import { OrderOverview } from './detail/OrderOverview';
import { RecipientCard } from './detail/RecipientCard';
import { findNextAction } from './nextAction';

export function OrderDetailScreen({ route, navigation }: ScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useOrder(route.params.deliveryId);
  const order = query.data;
  const action = order && findNextAction(order);

  return (
    <Screen
      header={
        <StackHeader
          title={
            order
              ? t('deliveries.orderRef', { orderRef: order.orderRef })
              : t('store.order.loadingTitle')
          }
          subtitle={order && formatWindow(order.windowStart, order.windowEnd, order.timeZone)}
        />
      }
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      footer={
        order?.status === 'open' ? (
          <OpenOrderFooter order={order} />
        ) : (
          action && <OrderFooter order={order} action={action} />
        )
      }
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(order) => (
          <>
            {order.attention && (
              <Notice
                tone="warning"
                icon={ClockAlert}
                title={t(`store.attention.${order.attention}.title`)}
                message={t(`store.attention.${order.attention}.message`)}
              />
            )}
            <OrderOverview order={order} />
            <RecipientCard order={order} />
            <SectionTitle title={t('store.order.timeline')} />
            <Card>
              <DeliveryTimeline events={order.events} timeZone={order.timeZone} />
            </Card>
            <Button
              variant="secondary"
              icon={MessageCircle}
              label={t('store.actions.chat')}
              onPress={() => navigation.navigate('Chat', { deliveryId: order.id })}
            />
            {order.canCancel && <CancelOrderButton order={order} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
