export function TransferStatusScreen(): null {
  return null;
}
