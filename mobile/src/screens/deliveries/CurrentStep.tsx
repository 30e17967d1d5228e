import { type ReactElement, useState } from 'react';

import type { Delivery } from '../../hooks/queries/deliveries';

import { CollectStep } from './CollectStep';
import { DriveStep } from './DriveStep';
import { EndedDelivery } from './EndedDelivery';
import { HandoverStep } from './HandoverStep';
import { LockedStep } from './LockedStep';
import { SuccessView } from './SuccessView';

const MAX_CODE_ATTEMPT_COUNT = 5;

export function CurrentStep({ delivery }: { delivery: Delivery }): ReactElement {
  const [initialStatus] = useState(delivery.status);
  const { status, booking } = delivery;
  const hasEnteredWrongCode = booking !== null && booking.attemptsLeft < MAX_CODE_ATTEMPT_COUNT;
  const [hasArrived, setHasArrived] = useState(hasEnteredWrongCode);
  if (!booking) return <EndedDelivery delivery={delivery} />;

  const bookedDelivery = { ...delivery, booking };
  if (status === 'booked' || status === 'ready') return <CollectStep delivery={bookedDelivery} />;
  if (status === 'delivered' && initialStatus !== 'delivered') {
    return <SuccessView delivery={bookedDelivery} />;
  }
  if (status !== 'collected') return <EndedDelivery delivery={delivery} />;

  if (booking.attemptsLeft === 0) return <LockedStep delivery={bookedDelivery} />;
  if (hasArrived || hasEnteredWrongCode) {
    return <HandoverStep delivery={bookedDelivery} showsAttemptsLeft={hasEnteredWrongCode} />;
  }
  return <DriveStep delivery={bookedDelivery} onArrive={() => setHasArrived(true)} />;
}
