import { getLanguage } from '../locales/i18n';

export const NO_BREAK_SPACE = '\u00A0';

// Intl separates French digit groups with U+202F, whose width differs between platforms.
const SEPARATORS = {
  en: { group: ',', decimal: '.' },
  fr: { group: NO_BREAK_SPACE, decimal: ',' },
};

/** Formats `value` in the app's language with exactly `fractionDigits` decimals. */
export function formatNumber(value: number, fractionDigits = 0): string {
  const { group, decimal } = SEPARATORS[getLanguage()];
  const [integer = '', fraction] = value.toFixed(fractionDigits).split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, group);
  return fraction ? `${groupedInteger}${decimal}${fraction}` : groupedInteger;
}

/** "4.9" */
export function formatRating(rating: number): string {
  return formatNumber(rating, 1);
}

/** "75%" in English, "75 %" in French. `percent` is in the range 0 to 100. */
export function formatPercent(percent: number): string {
  return `${formatNumber(percent)}${getLanguage() === 'fr' ? NO_BREAK_SPACE : ''}%`;
}

/** "1.8 km", "2 km", "12 km": at most one decimal, and none from 10 km. */
export function formatKm(km: number): string {
  const roundedKm = km < 10 ? Math.round(km * 10) / 10 : Math.round(km);
  return `${formatNumber(roundedKm, Number.isInteger(roundedKm) ? 0 : 1)}${NO_BREAK_SPACE}km`;
}

/** "6 min", "1 h", "1 h 05" */
export function formatMinutes(minutes: number): string {
  const totalMinutes = Math.round(minutes);
  if (totalMinutes < 60) {
    return `${totalMinutes}${NO_BREAK_SPACE}min`;
  }
  const hours = `${Math.floor(totalMinutes / 60)}${NO_BREAK_SPACE}h`;
  const remainder = totalMinutes % 60;
  return remainder === 0 ? hours : `${hours}${NO_BREAK_SPACE}${String(remainder).padStart(2, '0')}`;
}
