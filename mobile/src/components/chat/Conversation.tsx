import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { spacing } from '../../constants/theme';
import type { ChatMessage, OutgoingMessage } from '../../hooks/queries/chat';
import type { PagedQueryResult } from '../../hooks/usePagedQuery';
import type { Page } from '../../services/api';
import { OfflineBanner } from '../data/OfflineBanner';
import { QueryState } from '../data/QueryState';
import { Screen } from '../navigation';

import { Composer } from './Composer';
import { ConversationSkeleton } from './ConversationSkeleton';
import { MessageList } from './MessageList';
import { buildMessageRows } from './messageRows';
import { useMarkAsRead } from './useMarkAsRead';
import { usePendingMessages } from './usePendingMessages';

type ConversationProps = {
  header: ReactNode;
  /** Shown above the messages, except while the keyboard needs the space. */
  summary?: ReactNode;
  messages: PagedQueryResult<Page<ChatMessage>>;
  /** The live topic that `messages` belongs to. */
  topic: 'chat' | 'inbox';
  unreadCount: number;
  sendMessage: (message: OutgoingMessage) => Promise<ChatMessage>;
  /** Asks for a photo with this text. */
  photoPrompt?: string;
  empty: ReactNode;
};

/** The whole screen of a support thread, for its user and for an agent. */
export function Conversation({
  header,
  summary,
  messages,
  topic,
  unreadCount,
  sendMessage,
  photoPrompt,
  empty,
}: ConversationProps): ReactElement {
  const queryClient = useQueryClient();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const storedMessages = messages.data?.results ?? [];
  const { pendingMessages, submitMessage, discardMessage } = usePendingMessages({
    storedMessages,
    sendMessage,
    onSent: () => void queryClient.invalidateQueries({ queryKey: [topic] }),
  });
  useMarkAsRead(storedMessages[0]?.id, unreadCount);

  const rows = buildMessageRows(storedMessages, pendingMessages);
  const hasPendingPhoto = pendingMessages.some(({ photo }) => photo);

  return (
    <Screen
      scroll={false}
      header={header}
      banner={<OfflineBanner updatedAt={messages.dataUpdatedAt} />}
      footer={
        <Composer
          photoPrompt={hasPendingPhoto ? undefined : photoPrompt}
          hasUnsentMessages={pendingMessages.some(({ state }) => state !== 'sent')}
          onSubmit={(draft) => submitMessage({ ...draft, clientId: randomUUID() })}
        />
      }
    >
      {summary && !isKeyboardVisible ? <View style={styles.summary}>{summary}</View> : null}
      {rows.length > 0 ? (
        <MessageList
          query={messages}
          rows={rows}
          onRetry={submitMessage}
          onDiscard={discardMessage}
        />
      ) : (
        <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.placeholder}>
          <QueryState query={messages} skeleton={<ConversationSkeleton />}>
            {() => empty}
          </QueryState>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  placeholder: { flexGrow: 1, padding: spacing.lg },
});
