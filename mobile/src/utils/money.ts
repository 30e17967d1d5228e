import { getLanguage } from '../locales/i18n';

import { formatNumber, NO_BREAK_SPACE } from './numbers';

const MINUS_SIGN = '\u2212';
const MAX_AMOUNT_CENTS = 999_999_999;

export type AmountError = 'empty' | 'invalid' | 'tooManyDecimals' | 'notPositive' | 'tooLarge';

export type ParsedAmount = { ok: true; cents: number } | { ok: false; reason: AmountError };

function formatEuros(cents: number, fractionDigits: number): string {
  const sign = cents < 0 ? MINUS_SIGN : '';
  const amount = formatNumber(Math.abs(cents) / 100, fractionDigits);
  return getLanguage() === 'fr' ? `${sign}${amount}${NO_BREAK_SPACE}€` : `${sign}€${amount}`;
}

/** "€7.50" in English, "7,50 €" in French. */
export function formatMoney(cents: number): string {
  return formatEuros(cents, 2);
}

/** "+€6.00" or "−€30.00" */
export function formatSignedMoney(cents: number): string {
  return `${cents > 0 ? '+' : ''}${formatMoney(cents)}`;
}

/** Rounded to the euro: "€66". */
export function formatRoundedMoney(cents: number): string {
  return formatEuros(cents, 0);
}

/** The text that prefills a `MoneyField`: "1234.50", with no currency or digit groups. */
export function formatAmountInput(cents: number): string {
  const text = (cents / 100).toFixed(2);
  return getLanguage() === 'fr' ? text.replace('.', ',') : text;
}

/**
 * Parses a positive amount of euros, with a comma or a point as the decimal separator.
 * "1,234" is refused, since it could mean either 1234 or 1.234.
 */
export function parseAmount(text: string): ParsedAmount {
  const amountText = text.trim().replace(/^€\s*|\s*€$/, '');
  if (amountText === '') {
    return { ok: false, reason: 'empty' };
  }

  const match = /^([-\u2212]?)(\d{1,3}(?:\s\d{3})+|\d*)(?:[.,](\d*))?$/.exec(amountText);
  if (!match || !/\d/.test(amountText)) {
    return { ok: false, reason: 'invalid' };
  }

  const [, sign, integer = '', fraction = ''] = match;
  if (fraction.length > 2) {
    return { ok: false, reason: 'tooManyDecimals' };
  }

  const cents = Number(integer.replace(/\s/g, '') + fraction.padEnd(2, '0'));
  if (sign || cents === 0) {
    return { ok: false, reason: 'notPositive' };
  }
  return cents > MAX_AMOUNT_CENTS ? { ok: false, reason: 'tooLarge' } : { ok: true, cents };
}
