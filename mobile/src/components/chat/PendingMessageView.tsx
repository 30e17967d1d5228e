import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatTime } from '../../utils/dates';
import { Button, Text } from '../ui';
import { useAnnouncement } from '../ui/useAnnouncement';

import { MessageBubble } from './MessageBubble';
import type { PendingMessage } from './usePendingMessages';

type PendingMessageViewProps = {
  message: PendingMessage;
  onRetry: () => void;
  onDiscard: () => void;
};

export function PendingMessageView({
  message,
  onRetry,
  onDiscard,
}: PendingMessageViewProps): ReactElement {
  const { t } = useTranslation();
  const error = message.state === 'failed' ? message.error : undefined;
  useAnnouncement(error);
  return (
    <View style={styles.container}>
      <MessageBubble
        isOutgoing
        isFailed={message.state === 'failed'}
        text={message.text}
        photoSource={message.photo ?? undefined}
        caption={
          message.state === 'sent' ? formatTime(message.sentAt) : t(`help.message.${message.state}`)
        }
      />
      {error ? (
        <View style={styles.failure}>
          <Text role="alert" variant="small" tone="error" align="right">
            {error}
          </Text>
          <View style={styles.actions}>
            <Button compact variant="dangerText" label={t('common.delete')} onPress={onDiscard} />
            <Button compact variant="secondary" label={t('common.retry')} onPress={onRetry} />
          </View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  failure: { alignSelf: 'flex-end', maxWidth: '90%', gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
