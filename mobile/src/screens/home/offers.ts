import type { DeliveryOffer } from '../../hooks/queries/search';

/** Returns the id of the delivery with the highest positive gain, if there are several. */
export function findBestGainId(deliveries: DeliveryOffer[]): string | undefined {
  const [best, secondBest] = [...deliveries].sort(
    (a, b) => b.offer.netGainCents - a.offer.netGainCents,
  );
  return best && secondBest && best.offer.netGainCents > 0 ? best.id : undefined;
}

/** Returns each store's delivery with the highest tip, in the order of the stores' first rows. */
export function listBestTipsByStore(deliveries: DeliveryOffer[]): DeliveryOffer[] {
  const bestByStore = new Map<string, DeliveryOffer>();
  for (const delivery of deliveries) {
    if (delivery.tipCents > (bestByStore.get(delivery.store.id)?.tipCents ?? 0)) {
      bestByStore.set(delivery.store.id, delivery);
    }
  }
  return [...bestByStore.values()];
}

export function moveStoreFirst(deliveries: DeliveryOffer[], storeId: string): DeliveryOffer[] {
  return [
    ...deliveries.filter(({ store }) => store.id === storeId),
    ...deliveries.filter(({ store }) => store.id !== storeId),
  ];
}
