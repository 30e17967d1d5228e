import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CelebrationScreen } from '../../components/navigation';
import { Button, Card, FadeInView, OriginDestination, Text } from '../../components/ui';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { spacing } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useOpenTab } from '../../hooks/useOpenTab';
import { formatTown } from '../../utils/addresses';
import { formatTime } from '../../utils/dates';
import { formatSignedMoney } from '../../utils/money';

import { SuccessArtwork } from './SuccessArtwork';
import type { StepProps } from './types';

const ARTWORK_WINDOW_HEIGHT_RATIO = 0.23;

/** Shown once, when the delivery becomes delivered while its screen is open. */
export function SuccessView({ delivery }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const openTab = useOpenTab();
  const { height } = useWindowDimensions();
  const { store, booking } = delivery;

  useAnnouncement(t('deliveries.success.title'));
  useEffect(() => haptics.playFeedback('success'), [haptics]);

  function formatStopTime(field: 'collectedAt' | 'endedAt'): string | undefined {
    const instant = booking[field];
    if (!instant) return undefined;
    return t(`deliveries.success.${field}`, { time: formatTime(instant, store.timeZone) });
  }

  return (
    <CelebrationScreen
      actions={
        <>
          <Button
            variant="onPrimary"
            label={t('deliveries.success.openWallet')}
            onPress={() => openTab('Wallet')}
          />
          <Button
            variant="onPrimaryText"
            label={t('deliveries.detail.findAnother')}
            onPress={() => openTab('Home')}
          />
        </>
      }
    >
      <View style={styles.hero}>
        <SuccessArtwork height={height * ARTWORK_WINDOW_HEIGHT_RATIO} />
        <Text role="heading" variant="title" tone="onPrimary" align="center">
          {t('deliveries.success.title')}
        </Text>
        <Text variant="display" tone="onPrimary" align="center">
          {formatSignedMoney(delivery.tipCents)}
        </Text>
        <Text tone="onPrimary" align="center">
          {t('deliveries.success.message')}
        </Text>
      </View>
      <FadeInView offsetY={spacing.xl}>
        <Card>
          <OriginDestination
            origin={{ title: store.name, subtitle: formatStopTime('collectedAt') }}
            destination={{
              title: formatTown(delivery),
              subtitle: formatStopTime('endedAt'),
            }}
          />
        </Card>
      </FadeInView>
    </CelebrationScreen>
  );
}

const styles = StyleSheet.create({ hero: { alignItems: 'center', gap: spacing.xs } });
