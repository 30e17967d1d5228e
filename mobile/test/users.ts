import type { User } from '../src/services/sessionStorage';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '11111111-1111-4111-8111-111111111111',
    role: 'deliverer',
    status: 'active',
    suspensionReason: '',
    email: 'camille@example.com',
    phone: '+33612345678',
    firstName: 'Camille',
    birthDate: '1990-04-12',
    hasCar: true,
    vehicleDescription: '',
    fuelCostCentsPerKm: 12,
    language: 'en',
    referralCode: 'K7M2QX9D',
    createdAt: '2026-03-02T09:00:00Z',
    ...overrides,
  };
}
