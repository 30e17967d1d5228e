import type { OrderSummary } from '../../hooks/queries/orders';

export type NextAction = 'ready' | 'scan' | 'return' | 'rate' | 'republish';

/** Returns what the store does next, or null while the order waits for someone else. */
export function findNextAction(order: OrderSummary): NextAction | null {
  if (order.status === 'booked') return 'ready';
  if (order.status === 'ready') return 'scan';
  if (order.attention === 'awaiting_return') return 'return';
  if (order.status === 'delivered' && order.givenStars === null) return 'rate';
  return order.canRepublish ? 'republish' : null;
}
