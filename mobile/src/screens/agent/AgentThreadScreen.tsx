import MessagesSquare from 'lucide-react-native/icons/messages-square';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Conversation } from '../../components/chat/Conversation';
import { ThreadDeliveryRow } from '../../components/chat/ThreadDeliveryRow';
import { StackHeader } from '../../components/navigation';
import { EmptyState, IconButton, RowGroup } from '../../components/ui';
import { sendReply, useAgentThread, useThreadMessages } from '../../hooks/queries/agent';
import type { ScreenProps } from '../../navigation/types';

import { ThreadToolbar } from './ThreadToolbar';
import { describeUser } from './describeUser';

export function AgentThreadScreen({ navigation, route }: ScreenProps<'AgentThread'>): ReactElement {
  const { t } = useTranslation();
  const { threadId } = route.params;
  const { data: thread } = useAgentThread(threadId);
  const messages = useThreadMessages(threadId);
  const delivery = thread?.delivery;
  const latestMessage = messages.data?.results[0];

  return (
    <Conversation
      key={threadId}
      header={
        <StackHeader
          title={thread?.user.firstName ?? t('agent.thread.title')}
          subtitle={thread && describeUser(thread.user)}
          right={
            thread && (
              <IconButton
                icon={UserRound}
                label={t('agent.thread.openAccount')}
                variant="onPrimary"
                onPress={() => navigation.navigate('AgentUser', { userId: thread.user.id })}
              />
            )
          }
        />
      }
      summary={
        thread &&
        latestMessage && (
          <RowGroup>
            {delivery && (
              <ThreadDeliveryRow
                delivery={delivery}
                onPress={() => navigation.navigate('AgentDelivery', { deliveryId: delivery.id })}
              />
            )}
            <ThreadToolbar thread={thread} lastMessageId={latestMessage.id} />
          </RowGroup>
        )
      }
      messages={messages}
      topic="inbox"
      unreadCount={thread?.unreadCount ?? 0}
      sendMessage={(message) => sendReply(message, threadId)}
      empty={
        <EmptyState
          icon={MessagesSquare}
          title={t('agent.thread.emptyTitle')}
          message={t('agent.thread.emptyMessage')}
        />
      }
    />
  );
}
