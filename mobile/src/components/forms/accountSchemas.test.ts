import { birthDateSchema } from './accountSchemas';

afterEach(() => jest.useRealTimers());

test('accepts a birth date at 00:30 in Paris on the 18th birthday', () => {
  jest.useFakeTimers({ now: new Date('2027-03-14T23:30:00Z') });

  expect(birthDateSchema.safeParse('2009-03-15').success).toBe(true);
});

test('refuses a birth date at 23:30 in Paris on the eve of the 18th birthday', () => {
  jest.useFakeTimers({ now: new Date('2027-03-14T22:30:00Z') });

  expect(birthDateSchema.safeParse('2009-03-15').success).toBe(false);
});
