import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Conversation } from '../../components/chat/Conversation';
import { ThreadDeliveryRow } from '../../components/chat/ThreadDeliveryRow';
import { StackHeader } from '../../components/navigation';
import { Card, EmptyState, IconButton } from '../../components/ui';
import { useIsLiveConnected } from '../../context/LiveContext';
import { useUser } from '../../context/SessionContext';
import {
  type ChatMessage,
  sendChatMessage,
  useChatMessages,
  useChatThread,
} from '../../hooks/queries/chat';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';

/** True after a damage report, until a photo, an answer or another system entry follows it. */
function isDamagePhotoMissing(newestFirst: readonly ChatMessage[]): boolean {
  const latest = newestFirst.find((message) => message.kind !== 'user' || message.photoUrl);
  return latest?.reason === 'damaged_goods';
}

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useUser();
  const isOffline = useIsOffline();
  const isLiveConnected = useIsLiveConnected();
  const deliveryId = route.params?.deliveryId;
  const messages = useChatMessages();
  const { data: thread } = useChatThread(deliveryId);
  const delivery = thread?.delivery;

  function getConnectionText(): string {
    if (isOffline) return t('help.chat.offline');
    return t(isLiveConnected ? 'help.chat.connected' : 'help.chat.connecting');
  }

  function openDelivery(id: string): void {
    const screenName = role === 'deliverer' ? 'ActiveDelivery' : 'OrderDetail';
    navigation.navigate(screenName, { deliveryId: id }, { pop: true });
  }

  return (
    <Conversation
      header={
        <StackHeader
          title={t('help.chat.title')}
          subtitle={getConnectionText()}
          right={
            <IconButton
              icon={CircleQuestionMark}
              label={t('help.chat.openFaq')}
              variant="onPrimary"
              onPress={() => navigation.navigate('Help', undefined, { pop: true })}
            />
          }
        />
      }
      summary={
        delivery && (
          <Card flush>
            <ThreadDeliveryRow delivery={delivery} onPress={() => openDelivery(delivery.id)} />
          </Card>
        )
      }
      messages={messages}
      topic="chat"
      unreadCount={thread?.unreadCount ?? 0}
      sendMessage={(message) => sendChatMessage(message, deliveryId)}
      photoPrompt={
        isDamagePhotoMissing(messages.data?.results ?? []) ? t('help.chat.photoPrompt') : undefined
      }
      empty={
        <EmptyState
          icon={MessagesSquare}
          title={t('help.chat.emptyTitle')}
          message={t('help.chat.emptyMessage')}
        />
      }
    />
  );
}
