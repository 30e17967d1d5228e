import { useMutation } from '@tanstack/react-query';
import { useId, useState } from 'react';

import type { ChatMessage, OutgoingMessage } from '../../hooks/queries/chat';
import { getErrorMessage } from '../../services/apiError';

export type PendingMessage = OutgoingMessage &
  ({ state: 'sending' } | { state: 'sent'; sentAt: string } | { state: 'failed'; error: string });

type PendingMessagesOptions = {
  storedMessages: readonly ChatMessage[];
  sendMessage: (message: OutgoingMessage) => Promise<ChatMessage>;
  onSent: () => void;
};

type PendingMessages = {
  /** Oldest first. */
  pendingMessages: PendingMessage[];
  /** Sends a new message, or a failed one again. */
  submitMessage: (message: OutgoingMessage) => void;
  discardMessage: (clientId: string) => void;
};

/** Holds each outgoing message until `storedMessages` contains it, so that it is shown once. */
export function usePendingMessages({
  storedMessages,
  sendMessage,
  onSent,
}: PendingMessagesOptions): PendingMessages {
  const [pendingMessages, setPendingMessages] = useState<PendingMessage[]>([]);

  const storedClientIds = new Set(storedMessages.map(({ clientId }) => clientId));
  const unstoredMessages = pendingMessages.filter(({ clientId }) => !storedClientIds.has(clientId));
  if (unstoredMessages.length < pendingMessages.length) setPendingMessages(unstoredMessages);

  function updateMessage(updatedMessage: PendingMessage): void {
    setPendingMessages((messages) =>
      messages.map((message) =>
        message.clientId === updatedMessage.clientId ? updatedMessage : message,
      ),
    );
  }

  function discardMessage(clientId: string): void {
    setPendingMessages((messages) => messages.filter((message) => message.clientId !== clientId));
  }

  const mutation = useMutation({
    // Mutations of one scope run in series, so a text cannot overtake an earlier photo.
    scope: { id: useId() },
    mutationFn: (message: OutgoingMessage) => sendMessage(message),
    onSuccess({ sentAt }, message) {
      updateMessage({ ...message, state: 'sent', sentAt });
      onSent();
    },
    onError(error, message) {
      updateMessage({ ...message, state: 'failed', error: getErrorMessage(error) });
    },
  });

  function submitMessage(message: OutgoingMessage): void {
    discardMessage(message.clientId);
    setPendingMessages((messages) => [...messages, { ...message, state: 'sending' }]);
    mutation.mutate(message);
  }

  return { pendingMessages: unstoredMessages, submitMessage, discardMessage };
}
