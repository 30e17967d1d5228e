import type { AgentDelivery, AgentThread, AgentUser } from '../src/hooks/queries/agent';
import type { ChatMessage } from '../src/hooks/queries/chat';

import { buildUser } from './users';

export const AGENT = { id: 'agent-1', role: 'agent', firstName: 'Nora' } as const;

export function buildMessage(overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: 'message-1',
    clientId: '',
    kind: 'user',
    authorId: buildUser().id,
    authorName: 'Camille',
    text: 'Two eggs are broken',
    photoUrl: null,
    reason: null,
    orderRef: null,
    sentAt: '2027-03-12T16:52:00Z',
    ...overrides,
  };
}

export function buildAgentUser(overrides: Partial<AgentUser> = {}): AgentUser {
  return {
    id: 'user-1',
    firstName: 'Camille',
    role: 'deliverer',
    status: 'active',
    email: 'camille@example.com',
    phone: '+33612345678',
    storeName: null,
    createdAt: '2026-03-02T09:00:00Z',
    suspensionReason: '',
    balanceCents: 1240,
    averageRating: 4.9,
    lateCancellationCount: 0,
    recentDeliveries: [],
    recentTransactions: [],
    recentActions: [],
    ...overrides,
  };
}

export function buildAgentThread(overrides: Partial<AgentThread> = {}): AgentThread {
  return {
    id: 'thread-1',
    status: 'open',
    isUrgent: false,
    unreadCount: 0,
    user: buildAgentUser(),
    assignee: null,
    delivery: null,
    lastMessage: buildMessage(),
    ...overrides,
  };
}

export function buildAgentDelivery(overrides: Partial<AgentDelivery> = {}): AgentDelivery {
  return {
    id: 'delivery-1',
    orderRef: '48213',
    status: 'collected',
    storeName: 'Marché Bellevue',
    storeAddress: '12 route de Vannes',
    storeTown: 'Nantes',
    timeZone: 'Europe/Paris',
    postalCode: '44700',
    town: 'Orvault',
    windowStart: '2027-03-12T16:30:00Z',
    windowEnd: '2027-03-12T18:00:00Z',
    tipCents: 600,
    deliverer: { id: 'user-1', firstName: 'Camille' },
    recipientName: 'Léa Moreau',
    bags: 3,
    weightClass: 'medium',
    requiresAgeCheck: false,
    retailerNotes: '',
    isHandoverLocked: false,
    events: [],
    allowedActions: ['unlock', 'complete', 'fail'],
    ...overrides,
  };
}
