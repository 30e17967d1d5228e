import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { DeliveryStatusPill } from '../../components/deliveries/DeliveryStatusPill';
import { Card, Text } from '../../components/ui';
import { fixedColors } from '../../constants/colors';
import { radius, spacing } from '../../constants/theme';

import type { StepProps } from './types';

const MAX_QR_CODE_SIZE = 188;
const QR_CODE_WINDOW_HEIGHT_RATIO = 0.22;

/** The order number and the QR code that the store's staff scan. */
export function PickupPass({ delivery }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <DeliveryStatusPill status={delivery.status} />
      <View>
        <Text variant="small" tone="secondary" align="center">
          {t('deliveries.collect.showToStaff')}
        </Text>
        <Text role="heading" variant="title" align="center">
          {t('deliveries.orderRef', { orderRef: delivery.booking.orderRef })}
        </Text>
      </View>
      {delivery.pickupToken ? (
        <View
          accessible
          role="img"
          aria-label={t('deliveries.collect.qrCode')}
          style={styles.quietZone}
        >
          <QRCode
            value={delivery.pickupToken}
            size={Math.min(MAX_QR_CODE_SIZE, height * QR_CODE_WINDOW_HEIGHT_RATIO)}
            ecl="L"
            color={fixedColors.ink}
            backgroundColor={fixedColors.white}
          />
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
  quietZone: { padding: spacing.md, borderRadius: radius.tile, backgroundColor: fixedColors.white },
});
