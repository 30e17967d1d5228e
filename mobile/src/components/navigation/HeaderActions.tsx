import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../context/SessionContext';
import { useUnreadSummary } from '../../hooks/queries/notifications';
import { IconButton } from '../ui/IconButton';

/** The chat and bell buttons with their unread counts, for the `actions` of `TabHeader`. */
export function HeaderActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  const { data: summary } = useUnreadSummary();

  function buildLabel(label: string, count: number | undefined): string {
    return count ? t('shell.header.unread', { label, count }) : label;
  }

  return (
    <>
      {role !== 'agent' && (
        <IconButton
          icon={MessageCircle}
          variant="onPrimary"
          label={buildLabel(t('shell.header.chat'), summary?.chatMessageCount)}
          count={summary?.chatMessageCount}
          onPress={() => navigation.navigate('Chat')}
        />
      )}
      <IconButton
        icon={Bell}
        variant="onPrimary"
        label={buildLabel(t('shell.header.notifications'), summary?.notificationCount)}
        count={summary?.notificationCount}
        onPress={() => navigation.navigate('Notifications')}
      />
    </>
  );
}
