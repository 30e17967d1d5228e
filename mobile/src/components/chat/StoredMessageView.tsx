import { memo, type ReactElement, useMemo } from 'react';

import { useSession, useUser } from '../../context/SessionContext';
import type { ChatMessage } from '../../hooks/queries/chat';
import { buildAuthorization, httpClient } from '../../services/httpClient';
import { formatTime } from '../../utils/dates';

import { MessageBubble } from './MessageBubble';
import { SystemEntry } from './SystemEntry';

export const StoredMessageView = memo(function StoredMessageView({
  message,
}: {
  message: ChatMessage;
}): ReactElement {
  const user = useUser();
  const { token } = useSession();
  const { photoUrl } = message;

  // The token goes to the configured API address only, whatever origin `photoUrl` names.
  const photoSource = useMemo(() => {
    if (!photoUrl || !token) return undefined;
    return {
      uri: httpClient.getUri({ url: new URL(photoUrl).pathname }),
      headers: { Authorization: buildAuthorization(token) },
    };
  }, [photoUrl, token]);

  if (message.kind === 'report' || message.kind === 'resolution') {
    return <SystemEntry message={message} />;
  }
  const time = formatTime(message.sentAt);
  return (
    <MessageBubble
      isOutgoing={(message.kind === 'agent') === (user.role === 'agent')}
      text={message.text}
      photoSource={photoSource}
      caption={message.authorId === user.id ? time : `${message.authorName} · ${time}`}
    />
  );
});
