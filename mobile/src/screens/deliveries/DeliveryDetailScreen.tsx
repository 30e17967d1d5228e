export function DeliveryDetailScreen(): null {
  return null;
}
