import type { UseQueryResult } from '@tanstack/react-query';

import { api, type Page, type Schema } from '../../services/api';
import { type ApiMutation, useApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { type PagedQueryResult, usePagedQuery } from '../usePagedQuery';

import type { ChatMessage, OutgoingMessage } from './chat';

export type AgentThread = Schema<'AgentThread'>;
export type AgentDelivery = Schema<'AgentDelivery'>;
export type AgentUser = Schema<'AgentUser'>;
export type DeliveryAction = Schema<'DeliveryActionRequest'>['action'];
export type AccountAction = 'suspend' | 'reinstate';
export type InboxFilter = 'open' | 'mine' | 'resolved';

export function useInbox(filter: InboxFilter): PagedQueryResult<Page<AgentThread>> {
  return usePagedQuery({
    queryKey: ['inbox', 'threads', filter],
    queryFn: ({ signal }) => api.get('/agent/threads', { query: { filter }, signal }),
  });
}

export function useAgentThread(threadId: string): UseQueryResult<AgentThread> {
  return useApiQuery({
    queryKey: ['inbox', 'thread', threadId],
    queryFn: ({ signal }) => api.get('/agent/threads/{threadId}', { path: { threadId }, signal }),
  });
}

export function useThreadMessages(threadId: string): PagedQueryResult<Page<ChatMessage>> {
  return usePagedQuery({
    queryKey: ['inbox', 'messages', threadId],
    queryFn: ({ signal }) =>
      api.get('/agent/threads/{threadId}/messages', { path: { threadId }, signal }),
  });
}

export function sendReply(
  { clientId, text, photo }: OutgoingMessage,
  threadId: string,
): Promise<ChatMessage> {
  const template = '/agent/threads/{threadId}/messages';
  const options = { path: { threadId }, idempotencyKey: clientId };
  return photo
    ? api.postForm(template, { ...options, body: { text, photo: photo.part } })
    : api.post(template, { ...options, body: { text } });
}

export function useThreadAssignment(
  threadId: string,
): ApiMutation<AgentThread, 'assign' | 'unassign'> {
  return useApiMutation({
    mutationFn: (action) => api.post(`/agent/threads/{threadId}/${action}`, { path: { threadId } }),
    invalidates: ['inbox'],
  });
}

export function useThreadResolution(
  threadId: string,
): ApiMutation<AgentThread, Schema<'ResolutionRequest'>> {
  return useApiMutation({
    mutationFn: (body) =>
      api.post('/agent/threads/{threadId}/resolve', { path: { threadId }, body }),
    invalidates: ['inbox'],
  });
}

/** Gets or creates the thread of a user. */
export function useUserThread(): ApiMutation<AgentThread, string> {
  return useApiMutation({
    mutationFn: (userId) => api.post('/agent/threads', { body: { userId } }),
  });
}

export function useLookup(search: string): UseQueryResult<Schema<'LookupResult'>> {
  return useApiQuery({
    queryKey: ['inbox', 'lookup', search],
    queryFn: ({ signal }) => api.get('/agent/lookup', { query: { search }, signal }),
    enabled: search !== '',
  });
}

export function useAgentDelivery(deliveryId: string): UseQueryResult<AgentDelivery> {
  return useApiQuery({
    queryKey: ['inbox', 'delivery', deliveryId],
    queryFn: ({ signal }) =>
      api.get('/agent/deliveries/{deliveryId}', { path: { deliveryId }, signal }),
  });
}

export function useDeliveryAction(
  deliveryId: string,
): ApiMutation<AgentDelivery, Schema<'DeliveryActionRequest'>> {
  return useApiMutation({
    mutationFn: (body, idempotencyKey) =>
      api.post('/agent/deliveries/{deliveryId}/actions', {
        path: { deliveryId },
        body,
        idempotencyKey,
      }),
    invalidates: ['inbox'],
  });
}

export function useAgentUser(userId: string): UseQueryResult<AgentUser> {
  return useApiQuery({
    queryKey: ['inbox', 'user', userId],
    queryFn: ({ signal }) => api.get('/agent/users/{userId}', { path: { userId }, signal }),
  });
}

export function useAccountAction(
  userId: string,
  action: AccountAction,
): ApiMutation<Schema<'AgentAction'>, Schema<'ActionReasonRequest'>> {
  return useApiMutation({
    mutationFn: (body, idempotencyKey) =>
      api.post(`/agent/users/{userId}/${action}`, { path: { userId }, body, idempotencyKey }),
    invalidates: ['inbox'],
  });
}

export function useWalletAdjustment(
  userId: string,
): ApiMutation<Schema<'AgentAction'>, Schema<'AdjustmentRequest'>> {
  return useApiMutation({
    mutationFn: (body, idempotencyKey) =>
      api.post('/agent/users/{userId}/adjustments', { path: { userId }, body, idempotencyKey }),
    invalidates: ['inbox'],
  });
}
