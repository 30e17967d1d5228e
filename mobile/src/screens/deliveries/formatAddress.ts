export type Address = { address: string; postalCode: string; town: string };

/** "8 rue des Tilleuls, 44700 Orvault" */
export function formatAddress({ address, postalCode, town }: Address): string {
  return `${address}, ${postalCode} ${town}`;
}
