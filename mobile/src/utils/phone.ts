import { NO_BREAK_SPACE } from './numbers';

/** Formats a French E.164 number as "06 12 34 56 78". Other numbers are returned unchanged. */
export function formatPhone(phone: string): string {
  const match = /^\+33(\d{9})$/.exec(phone);
  return match ? `0${match[1]}`.replace(/\d{2}(?=\d)/g, `$&${NO_BREAK_SPACE}`) : phone;
}
