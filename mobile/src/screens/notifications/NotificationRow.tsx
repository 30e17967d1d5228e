import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconTile, Text } from '../../components/ui';
import { createStyles } from '../../context/ThemeContext';
import type { Notification } from '../../hooks/queries/notifications';
import { formatTime } from '../../utils/dates';

import { getKindIcon } from './kindIcons';

type NotificationRowProps = {
  notification: Notification;
  onPress: (notification: Notification) => void;
};

export const NotificationRow = memo(function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, body, kind } = notification;
  const isUnread = notification.readAt === null;
  const time = formatTime(notification.createdAt);
  const label = `${title}. ${body} ${time}`;

  return (
    <Pressable
      role="button"
      aria-label={isUnread ? `${t('notifications.unread')}. ${label}` : label}
      onPress={() => onPress(notification)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <IconTile {...getKindIcon(kind)} solid={isUnread} />
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" weight={isUnread ? 'bold' : 'medium'} style={styles.title}>
            {title}
          </Text>
          <View style={styles.time}>
            <Text variant="caption" tone={isUnread ? 'primary' : 'secondary'}>
              {time}
            </Text>
            {isUnread && <View style={styles.unreadDot} />}
          </View>
        </View>
        <Text variant="small" tone={isUnread ? 'default' : 'secondary'}>
          {body}
        </Text>
      </View>
    </Pressable>
  );
});

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.neutral.tint },
  texts: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  time: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 3 },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radius.full,
    backgroundColor: colors.primary.text,
  },
}));
