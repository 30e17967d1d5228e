import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Counter, Pill, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import type { AgentThread } from '../../hooks/queries/agent';
import { formatRelativeTime } from '../../utils/dates';

import { describeUser } from './describeUser';

export function ThreadCard({ thread }: { thread: AgentThread }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, lastMessage, delivery, assignee, unreadCount, isUrgent } = thread;

  function getPreview(): string {
    const text = lastMessage?.text || t('help.photo.label');
    return lastMessage?.kind === 'agent'
      ? t('agent.inbox.reply', { name: lastMessage.authorName, text })
      : text;
  }

  return (
    <Card
      onPress={() => navigation.navigate('AgentThread', { threadId: thread.id })}
      style={styles.card}
    >
      <Avatar name={user.firstName} />
      <View style={styles.body}>
        <View style={styles.row}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.grow}>
            {user.firstName}
            <Text variant="small" tone="secondary">
              {` · ${describeUser(user)}`}
            </Text>
          </Text>
          {lastMessage && (
            <Text variant="caption" tone="secondary">
              {formatRelativeTime(lastMessage.sentAt)}
            </Text>
          )}
        </View>
        <View style={styles.row}>
          <Text
            variant="small"
            weight={unreadCount > 0 ? 'medium' : 'regular'}
            tone={unreadCount > 0 ? 'default' : 'secondary'}
            numberOfLines={2}
            style={styles.grow}
          >
            {getPreview()}
          </Text>
          {unreadCount > 0 && (
            <View role="img" aria-label={t('agent.inbox.unread', { count: unreadCount })}>
              <Counter count={unreadCount} />
            </View>
          )}
        </View>
        {(delivery || assignee) && (
          <View style={styles.pills}>
            {delivery && (
              <Pill
                icon={Package}
                tone={isUrgent ? 'warning' : 'neutral'}
                label={`${delivery.orderRef} · ${t(`deliveries.status.${delivery.status}`)}`}
              />
            )}
            {assignee && <Pill icon={UserCheck} label={assignee.firstName} />}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  body: { flex: 1, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
