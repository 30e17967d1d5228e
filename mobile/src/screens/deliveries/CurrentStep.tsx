import { type ReactElement, useState } from 'react';

import type { Delivery } from '../../hooks/queries/deliveries';

import { CollectStep } from './CollectStep';
import { DriveStep } from './DriveStep';
import { EndedDelivery } from './EndedDelivery';
import { HandoverStep } from './HandoverStep';
import { LockedStep } from './LockedStep';
import { SuccessView } from './SuccessView';

const MAX_CODE_ATTEMPT_COUNT = 5;

type CurrentStepProps = { delivery: Delivery; hasArrived: boolean; onArrive: () => void };

function hasWrongCode({ booking }: Delivery): boolean {
  return booking !== null && booking.attemptsLeft < MAX_CODE_ATTEMPT_COUNT;
}

export function CurrentStep({ delivery, hasArrived, onArrive }: CurrentStepProps): ReactElement {
  const [initialDelivery] = useState(delivery);
  const { status, booking } = delivery;
  if (!booking) return <EndedDelivery delivery={delivery} />;

  const bookedDelivery = { ...delivery, booking };
  if (status === 'booked' || status === 'ready') return <CollectStep delivery={bookedDelivery} />;
  if (status === 'delivered' && initialDelivery.status !== 'delivered') {
    return <SuccessView delivery={bookedDelivery} />;
  }
  if (status !== 'collected') return <EndedDelivery delivery={delivery} />;

  if (booking.attemptsLeft === 0) return <LockedStep delivery={bookedDelivery} />;
  // A wrong code also shows that the deliverer has arrived, even once an agent has reset the count.
  if (hasArrived || hasWrongCode(delivery) || hasWrongCode(initialDelivery)) {
    return <HandoverStep delivery={bookedDelivery} showsAttemptsLeft={hasWrongCode(delivery)} />;
  }
  return <DriveStep delivery={bookedDelivery} onArrive={onArrive} />;
}
