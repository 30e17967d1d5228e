import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useMarkAllNotificationsRead } from '../../hooks/queries/notifications';
import { useIsOffline } from '../../hooks/useIsOffline';

export function MarkAllReadButton(): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const isOffline = useIsOffline();
  const markAllRead = useMarkAllNotificationsRead();

  return (
    <Button
      variant="secondary"
      icon={CheckCheck}
      label={t('notifications.markAllRead')}
      loading={markAllRead.isPending}
      disabled={isOffline}
      onPress={() =>
        markAllRead.mutate(undefined, { onError: (error) => showError(error.message) })
      }
    />
  );
}
