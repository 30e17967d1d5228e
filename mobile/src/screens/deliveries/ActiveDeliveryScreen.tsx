export function ActiveDeliveryScreen(): null {
  return null;
}
