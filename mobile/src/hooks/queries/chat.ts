import type { UseQueryResult } from '@tanstack/react-query';

import type { PickedFile } from '../../adapters/types';
import { useUser } from '../../context/SessionContext';
import { api, type Page, type Schema } from '../../services/api';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';

export type ChatMessage = Schema<'ChatMessage'>;

/** `clientId` is the idempotency key, which the stored message carries too. */
export type OutgoingMessage = { clientId: string; text: string; photo: PickedFile | null };

export function useChatMessages(): PagedQueryResult<Page<ChatMessage>> {
  const { role } = useUser();
  return usePagedQuery({
    queryKey: ['chat', 'messages'],
    queryFn: ({ signal }) => api.get('/chat', { signal }),
    meta: { persist: role === 'deliverer' },
  });
}

/** With `deliveryId`, the result holds that delivery instead of the attached one. */
export function useChatThread(deliveryId?: string): UseQueryResult<Schema<'ChatThread'>> {
  const { role } = useUser();
  return useApiQuery({
    queryKey: ['chat', 'thread', deliveryId],
    queryFn: ({ signal }) => api.get('/chat/thread', { query: { deliveryId }, signal }),
    meta: { persist: role === 'deliverer' },
  });
}

export function sendChatMessage(
  { clientId: idempotencyKey, text, photo }: OutgoingMessage,
  deliveryId?: string,
): Promise<ChatMessage> {
  return photo
    ? api.postForm('/chat', { body: { text, deliveryId, photo: photo.part }, idempotencyKey })
    : api.post('/chat', { body: { text, deliveryId }, idempotencyKey });
}

export function useReadMark(): ApiMutation<void, string> {
  return useApiMutation({
    mutationFn: (messageId) => api.post('/chat/read', { body: { messageId } }),
    invalidates: ['chat', 'inbox', 'notifications'],
  });
}
