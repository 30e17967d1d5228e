import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import { usePermission } from '../../hooks/usePermission';

export function PushPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { state, request } = usePermission(useDevice().push);
  if (state === null || state === 'granted') return null;

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('notifications.permission.title')}
      message={t('notifications.permission.message')}
      action={{
        label: t(`notifications.permission.${state === 'blocked' ? 'openSettings' : 'enable'}`),
        onPress: () => void request(),
      }}
    />
  );
}
