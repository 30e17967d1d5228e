export function RouteFormScreen(): null {
  return null;
}
