import { formatPhone } from './phone';

describe('formatPhone', () => {
  it('writes a French number in national pairs', () => {
    expect(formatPhone('+33612345678')).toBe('06\u00A012\u00A034\u00A056\u00A078');
  });

  it('keeps the country code of a foreign number', () => {
    expect(formatPhone('+32470123456')).toBe('+32470123456');
  });
});
