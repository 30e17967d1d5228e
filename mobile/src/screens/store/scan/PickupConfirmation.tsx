import { useNavigation } from '@react-navigation/native';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, DetailRow, Illustration, Perforation, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { spacing } from '../../../constants/theme';
import type { Order } from '../../../hooks/queries/orders';

type PickupConfirmationProps = { order: Order; onScanNext: () => void };

/** Tells staff which bags to give to whom. */
export function PickupConfirmation({ order, onScanNext }: PickupConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t('store.scan.confirmed'));

  return (
    <>
      <Card flush style={styles.ticket}>
        <View style={styles.result}>
          <Illustration icon={PackageCheck} tone="success" size={96} />
          <Text role="heading" variant="bodyStrong" tone="success" align="center">
            {t('store.scan.confirmed')}
          </Text>
          <Text variant="hero" align="center">
            {t('deliveries.orderRef', { orderRef: order.orderRef })}
          </Text>
        </View>
        <Perforation />
        <View style={styles.details}>
          <DetailRow
            label={t('store.scan.handOver')}
            value={t('deliveries.bags', { count: order.bags })}
          />
          <DetailRow label={t('store.scan.deliverer')} value={order.deliverer?.firstName ?? ''} />
          <DetailRow label={t('store.scan.recipient')} value={order.recipientName} />
        </View>
      </Card>
      <Button
        label={t('store.scan.next')}
        icon={ScanLine}
        onPress={onScanNext}
        style={styles.next}
      />
      <Button
        variant="text"
        label={t('store.scan.viewOrder')}
        onPress={() => navigation.navigate('OrderDetail', { deliveryId: order.id })}
        style={styles.viewOrder}
      />
    </>
  );
}

const styles = StyleSheet.create({
  ticket: { marginTop: 'auto' },
  result: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  details: { gap: spacing.sm, padding: spacing.lg },
  next: { marginTop: 'auto' },
  viewOrder: { marginVertical: -spacing.sm },
});
