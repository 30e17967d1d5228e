import type { Schema } from '../src/services/api';

type Delivery = Schema<'DeliveryDetail'>;

export const RECIPIENT: Schema<'Recipient'> = {
  firstName: 'Léa',
  phone: '+33698765432',
  address: '12 bis rue de l’Église, Bât. A&B #3',
  postalCode: '01000',
  town: 'Bourg-en-Bresse',
  lat: 46.205,
  lon: 5.225,
  hasPin: true,
  accessNotes: 'Door code 12B',
};

export function buildBooking(overrides: Partial<Schema<'Booking'>> = {}): Schema<'Booking'> {
  return {
    orderRef: '48213',
    onRouteId: null,
    storeClosedReportedAt: null,
    collectedAt: null,
    endedAt: null,
    returnedAt: null,
    attemptsLeft: 5,
    resendsLeft: 2,
    ...overrides,
  };
}

/** An open delivery with a window from 18:00 to 20:00 in Paris, far in the future. */
export function buildDelivery(overrides: Partial<Delivery> = {}): Delivery {
  return {
    id: 'delivery-1',
    status: 'open',
    store: {
      id: 'store-1',
      name: 'Marché Bellevue',
      category: 'supermarket',
      address: '12 route de Vannes',
      postalCode: '44000',
      town: 'Nantes',
      lat: 47.2184,
      lon: -1.5536,
      timeZone: 'Europe/Paris',
    },
    postalCode: '44700',
    town: 'Orvault',
    approximatePosition: { lat: 47.271, lon: -1.623 },
    windowStart: '2099-01-12T17:00:00Z',
    windowEnd: '2099-01-12T19:00:00Z',
    bookingClosesAt: '2099-01-12T18:30:00Z',
    freeCancellationEndsAt: '2099-01-12T15:00:00Z',
    bags: 3,
    weightClass: 'medium',
    tipCents: 750,
    requiresAgeCheck: false,
    retailerNotes: '',
    booking: null,
    pickupToken: null,
    recipient: null,
    itinerary: {
      offer: { storeDistanceKm: 1.8, extraKm: 2, extraMinutes: 6, netGainCents: 726 },
      start: { lat: 47.21, lon: -1.54 },
      end: { lat: 47.26, lon: -1.67 },
      routeName: 'Work → home',
    },
    ...overrides,
  };
}

export function buildReadyDelivery(overrides: Partial<Delivery> = {}): Delivery {
  return buildDelivery({
    status: 'ready',
    booking: buildBooking(),
    pickupToken: 'pickup-token',
    ...overrides,
  });
}

export function buildCollectedDelivery(overrides: Partial<Delivery> = {}): Delivery {
  return buildDelivery({
    status: 'collected',
    booking: buildBooking(),
    recipient: RECIPIENT,
    ...overrides,
  });
}

export function buildOffer(storeName: string, tipCents: number): Schema<'DeliveryOffer'> {
  return {
    id: `delivery-${storeName}`,
    status: 'open',
    store: {
      id: `store-${storeName}`,
      name: storeName,
      category: 'supermarket',
      lat: 47.22,
      lon: -1.56,
      timeZone: 'Europe/Paris',
    },
    postalCode: '44700',
    town: 'Orvault',
    windowStart: '2027-03-22T16:30:00Z',
    windowEnd: '2027-03-22T18:00:00Z',
    bags: 3,
    weightClass: 'medium',
    tipCents,
    requiresAgeCheck: false,
    offer: { storeDistanceKm: 1.8, extraKm: 2, extraMinutes: 6, netGainCents: tipCents - 40 },
  };
}
