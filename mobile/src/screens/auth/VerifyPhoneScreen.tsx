export function VerifyPhoneScreen(): null {
  return null;
}
