export function NewOrderScreen(): null {
  return null;
}
