type PostalTown = { postalCode: string; town: string };
export type Address = PostalTown & { address: string };

/** "44700 Orvault" */
export function formatTown({ postalCode, town }: PostalTown): string {
  return `${postalCode} ${town}`;
}

/** "8 rue des Tilleuls, 44700 Orvault" */
export function formatAddress({ address, ...postalTown }: Address): string {
  return `${address}, ${formatTown(postalTown)}`;
}
