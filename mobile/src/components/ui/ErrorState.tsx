import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

type ErrorStateProps = {
  /** The cause of the failure. */
  message: string;
  title?: string;
  icon?: LucideIcon;
  onRetry?: () => void;
  retrying?: boolean;
  compact?: boolean;
};

export function ErrorState({
  message,
  title,
  icon = CircleAlert,
  onRetry,
  retrying,
  compact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      icon={icon}
      tone="warning"
      title={title ?? t('common.errorTitle')}
      message={message}
      compact={compact}
      action={
        onRetry && { label: t('common.retry'), icon: RotateCw, onPress: onRetry, loading: retrying }
      }
    />
  );
}
