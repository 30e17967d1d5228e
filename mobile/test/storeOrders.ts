import type { Order } from '../src/hooks/queries/orders';
import type { StoreProfile } from '../src/hooks/queries/store';

export const STAFF = { role: 'retailer_staff' } as const;

export const STORE_PROFILE: StoreProfile = {
  id: 'store-1',
  name: 'Marché Bellevue',
  category: 'supermarket',
  address: '12 route de Vannes',
  postalCode: '44000',
  town: 'Nantes',
  timeZone: 'Europe/Paris',
};

/** A booked order, as its store sees it. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: 'order-1',
    orderRef: '48213',
    status: 'booked',
    attention: null,
    recipientName: 'Léa Moreau',
    recipientPhone: '+33612345678',
    address: '8 rue des Tilleuls',
    postalCode: '44700',
    town: 'Orvault',
    pin: null,
    windowStart: '2027-03-12T16:30:00.000Z',
    windowEnd: '2027-03-12T18:00:00.000Z',
    timeZone: 'Europe/Paris',
    bags: 3,
    weightClass: 'medium',
    tipCents: 600,
    retailerNotes: '',
    accessNotes: '',
    requiresAgeCheck: false,
    deliverer: { firstName: 'Camille', vehicleDescription: '', averageRating: 4.9 },
    givenStars: null,
    canCancel: true,
    canRepublish: false,
    events: [],
    ...overrides,
  };
}
