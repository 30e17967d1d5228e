import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { PagedList } from '../../components/data/PagedList';
import { Screen, StackHeader } from '../../components/navigation';
import {
  EmptyState,
  IconButton,
  RowGroupItem,
  SectionTitle,
  SkeletonList,
} from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useUser } from '../../context/SessionContext';
import {
  type Notification,
  useMarkNotificationRead,
  useNotifications,
  useUnreadSummary,
} from '../../hooks/queries/notifications';
import { getNotificationAction } from '../../navigation/notificationTargets';
import type { ScreenProps } from '../../navigation/types';

import { MarkAllReadButton } from './MarkAllReadButton';
import { NotificationRow } from './NotificationRow';
import { buildInboxRows, type InboxRow } from './inboxRows';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const notifications = useNotifications();
  const unreadCount = useUnreadSummary().data?.notificationCount ?? 0;
  const { mutate: markRead } = useMarkNotificationRead();
  const results = notifications.data?.results;
  const rows = useMemo(() => results && buildInboxRows(results), [results]);
  const openSettings = () => navigation.navigate('NotificationSettings');

  const openNotification = useCallback(
    (notification: Notification) => {
      if (notification.readAt === null) markRead(notification.id);
      navigation.dispatch(getNotificationAction(notification));
    },
    [markRead, navigation],
  );

  function renderRow({ item, index }: { item: InboxRow; index: number }): ReactElement {
    if (item.type === 'day') {
      return (
        <View style={[styles.day, index > 0 && styles.laterDay]}>
          <SectionTitle title={item.title} />
        </View>
      );
    }
    return (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <NotificationRow notification={item.notification} onPress={openNotification} />
      </RowGroupItem>
    );
  }

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={t('notifications.title')}
          subtitle={
            unreadCount ? t('notifications.unreadCount', { count: unreadCount }) : undefined
          }
          right={
            <IconButton
              icon={Settings}
              variant="onPrimary"
              label={t('notifications.settings.title')}
              onPress={openSettings}
            />
          }
        />
      }
      banner={<OfflineBanner updatedAt={notifications.dataUpdatedAt} />}
      footer={unreadCount > 0 && <MarkAllReadButton />}
    >
      <PagedList
        query={notifications}
        items={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ItemSeparatorComponent={null}
        skeleton={<SkeletonList variant="row" count={6} />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.empty.title')}
            message={t(`notifications.empty.${role}`)}
            action={{ label: t('notifications.empty.action'), onPress: openSettings }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.sm },
  laterDay: { paddingTop: spacing.lg },
});
