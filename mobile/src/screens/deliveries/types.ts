import type { Delivery } from '../../hooks/queries/deliveries';
import type { Schema } from '../../services/api';

/** A delivery that the signed-in deliverer booked. */
export type BookedDelivery = Delivery & { booking: Schema<'Booking'> };

export type StepProps = { delivery: BookedDelivery };
