import { useIsFocused, useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '../../components/navigation';
import { HeaderActions } from '../../components/navigation/HeaderActions';
import { EmptyState } from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import { usePermission } from '../../hooks/usePermission';

import { PickupScanner } from './scan/PickupScanner';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { state, request } = usePermission(useDevice().camera);

  function renderBody(): ReactNode {
    if (state === null) return null;
    // Unmounting releases the camera and clears the last result.
    if (state === 'granted') return isFocused && <PickupScanner />;
    return (
      <EmptyState
        icon={state === 'undetermined' ? Camera : CameraOff}
        tone={state === 'undetermined' ? 'primary' : 'warning'}
        title={t(`store.scan.permission.${state}.title`)}
        message={t(`store.scan.permission.${state}.message`)}
        action={{
          label: t(`store.scan.permission.${state}.action`),
          onPress: () => void request(),
        }}
        secondaryAction={{
          label: t('store.scan.withoutCamera'),
          onPress: () => navigation.navigate('StoreTabs', { screen: 'Orders' }),
        }}
      />
    );
  }

  return (
    <Screen header={<TabHeader title={t('store.scan.title')} actions={<HeaderActions />} />}>
      {renderBody()}
    </Screen>
  );
}
