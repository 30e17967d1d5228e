import { i18n } from '../locales/i18n';

import { formatAmountInput, formatMoney, formatSignedMoney, parseAmount } from './money';

describe('formatMoney', () => {
  it.each([
    ['en', 750, '€7.50'],
    ['en', 0, '€0.00'],
    ['en', 123456, '€1,234.56'],
    ['fr', 750, '7,50\u00A0€'],
    ['fr', 123456, '1\u00A0234,56\u00A0€'],
  ])('in %s formats %i cents as %s', async (language, cents, expected) => {
    await i18n.changeLanguage(language);

    expect(formatMoney(cents)).toBe(expected);
  });
});

describe('formatSignedMoney', () => {
  it.each([
    [500, '+€5.00'],
    [-3000, '−€30.00'],
    [0, '€0.00'],
  ])('formats %i cents as %s', (cents, expected) => {
    expect(formatSignedMoney(cents)).toBe(expected);
  });
});

describe('parseAmount', () => {
  it.each([
    ['8,20', 820],
    ['8.20', 820],
    ['8,2', 820],
    [' 8 € ', 800],
    ['€8', 800],
    [',01', 1],
    ['19.99', 1999],
    ['1 234,50', 123450],
  ])('converts "%s" to %i cents', (text, cents) => {
    expect(parseAmount(text)).toEqual({ ok: true, cents });
  });

  it.each([
    ['', 'empty'],
    ['0', 'notPositive'],
    ['-1', 'notPositive'],
    ['1,234', 'tooManyDecimals'],
    ['8 20', 'invalid'],
    ['1e3', 'invalid'],
    ['1.2.3', 'invalid'],
    [',', 'invalid'],
    ['99999999999', 'tooLarge'],
  ])('refuses "%s" as %s', (text, reason) => {
    expect(parseAmount(text)).toEqual({ ok: false, reason });
  });

  it.each(['en', 'fr'])('accepts the output of formatAmountInput in %s', async (language) => {
    await i18n.changeLanguage(language);

    expect(parseAmount(formatAmountInput(123405))).toEqual({ ok: true, cents: 123405 });
  });
});
