import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeliveryStatusPill } from '../../components/deliveries/DeliveryStatusPill';
import { DeliveryTimeline } from '../../components/deliveries/DeliveryTimeline';
import { OrderFacts } from '../../components/deliveries/OrderFacts';
import {
  Avatar,
  Card,
  Divider,
  ListRow,
  Notice,
  OriginDestination,
  RowGroup,
  StatRow,
  Text,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import type { AgentDelivery } from '../../hooks/queries/agent';
import { formatTown } from '../../utils/addresses';
import { formatWindow } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

import { ActionRow } from './ActionRow';
import { RowSection } from './RowSection';

export function DeliveryDetails({ delivery }: { delivery: AgentDelivery }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deliverer, timeZone } = delivery;

  return (
    <>
      {delivery.isHandoverLocked && delivery.status === 'collected' && (
        <Notice tone="warning" icon={Lock} message={t('agent.delivery.locked')} />
      )}
      <Card>
        <View style={styles.statusRow}>
          <DeliveryStatusPill status={delivery.status} />
          <Text variant="cardTitle">
            {formatMoney(delivery.tipCents)}
            <Text variant="small" tone="secondary">
              {` ${t('agent.delivery.tip')}`}
            </Text>
          </Text>
        </View>
        <OriginDestination
          origin={{
            title: delivery.storeName,
            subtitle: `${delivery.storeAddress}, ${delivery.storeTown}`,
          }}
          destination={{ title: formatTown(delivery), subtitle: delivery.recipientName }}
        />
        <Divider />
        <StatRow
          stats={[
            {
              label: t('agent.delivery.window'),
              value: formatWindow(delivery.windowStart, delivery.windowEnd, timeZone),
            },
          ]}
        />
        <OrderFacts
          bags={delivery.bags}
          weightClass={delivery.weightClass}
          requiresAgeCheck={delivery.requiresAgeCheck}
        />
        {delivery.retailerNotes ? (
          <Text variant="small" tone="secondary">
            {delivery.retailerNotes}
          </Text>
        ) : null}
      </Card>
      {deliverer && (
        <RowGroup>
          <ListRow
            leading={<Avatar name={deliverer.firstName} />}
            title={deliverer.firstName}
            subtitle={t('agent.role.deliverer')}
            onPress={() => navigation.navigate('AgentUser', { userId: deliverer.id })}
          />
        </RowGroup>
      )}
      <RowSection title={t('agent.actions.title')}>
        {delivery.allowedActions.map((action) => (
          <ActionRow
            key={action}
            action={action}
            onPress={() =>
              navigation.navigate('DeliveryAction', { deliveryId: delivery.id, action })
            }
          />
        ))}
      </RowSection>
      <RowSection title={t('agent.delivery.timeline')}>
        <View style={styles.timeline}>
          <DeliveryTimeline events={delivery.events} timeZone={timeZone} />
        </View>
      </RowSection>
    </>
  );
}

const styles = StyleSheet.create({
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  timeline: { padding: spacing.lg },
});
