import { useCollectedDeliveries } from '../hooks/useCollectedDeliveries';
import { usePositionTracking } from '../hooks/usePositionTracking';
import { useRecipientSync } from '../hooks/useRecipientSync';

/** Follows the collected deliveries, whichever screen is open. */
export function DelivererEffects(): null {
  const collected = useCollectedDeliveries();
  usePositionTracking(collected?.ids);
  useRecipientSync(collected);
  return null;
}
