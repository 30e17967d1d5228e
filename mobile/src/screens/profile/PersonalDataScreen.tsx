export function PersonalDataScreen(): null {
  return null;
}
