import { i18n } from '../locales/i18n';

import { formatKm, formatMinutes, formatPercent } from './numbers';

it.each([
  [1.84, '1.8\u00A0km'],
  [2.02, '2\u00A0km'],
  [12.4, '12\u00A0km'],
])('formatKm formats %d as %s', (km, expected) => {
  expect(formatKm(km)).toBe(expected);
});

it.each([
  [6.4, '6\u00A0min'],
  [59.7, '1\u00A0h'],
  [65, '1\u00A0h\u00A005'],
])('formatMinutes formats %d as %s', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});

it.each([
  ['en', '75%'],
  ['fr', '75\u00A0%'],
])('formatPercent follows the typography of %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatPercent(75)).toBe(expected);
});
