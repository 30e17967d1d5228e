import CircleX from 'lucide-react-native/icons/circle-x';
import ScanLine from 'lucide-react-native/icons/scan-line';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { usePickupScan } from '../../../hooks/queries/orders';
import { useIsOffline } from '../../../hooks/useIsOffline';

import { PickupConfirmation } from './PickupConfirmation';
import { Viewfinder } from './Viewfinder';

export function PickupScanner(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const isOffline = useIsOffline();
  const scan = usePickupScan();
  // A ref, because the camera reports several frames before the next render.
  const isArmed = useRef(true);

  function confirmPickup(pickupToken: string): void {
    if (!isArmed.current) return;
    isArmed.current = false;
    scan.mutate(pickupToken, {
      onSuccess: () => haptics.playFeedback('success'),
      onError: () => haptics.playFeedback('error'),
    });
  }

  function scanAgain(): void {
    scan.reset();
    isArmed.current = true;
  }

  if (scan.data) return <PickupConfirmation order={scan.data} onScanNext={scanAgain} />;
  if (scan.error) {
    return (
      <EmptyState
        icon={CircleX}
        tone="error"
        title={t('store.scan.refused')}
        message={scan.error.fieldErrors.pickupToken?.join(' ') ?? scan.error.message}
        action={{ label: t('store.scan.again'), icon: ScanLine, onPress: scanAgain }}
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('store.scan.offline.title')}
        message={t('store.scan.offline.message')}
      />
    );
  }
  return <Viewfinder isChecking={scan.isPending} onScan={confirmPickup} />;
}
