export function ReferralsScreen(): null {
  return null;
}
