import type { DeliveryOffer } from '../../hooks/queries/search';

/** Returns the id of the delivery with the highest positive gain, if there are several. */
export function findBestGainId(deliveries: DeliveryOffer[]): string | undefined {
  const [best, secondBest] = [...deliveries].sort(
    (a, b) => b.offer.netGainCents - a.offer.netGainCents,
  );
  return best && secondBest && best.offer.netGainCents > 0 ? best.id : undefined;
}

export function listFirstByStore(deliveries: DeliveryOffer[]): DeliveryOffer[] {
  const firstByStore = new Map<string, DeliveryOffer>();
  for (const delivery of deliveries) {
    if (!firstByStore.has(delivery.store.id)) firstByStore.set(delivery.store.id, delivery);
  }
  return [...firstByStore.values()];
}

export function moveStoreFirst(deliveries: DeliveryOffer[], storeId: string): DeliveryOffer[] {
  return [
    ...deliveries.filter(({ store }) => store.id === storeId),
    ...deliveries.filter(({ store }) => store.id !== storeId),
  ];
}
