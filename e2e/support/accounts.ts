import { randomInt } from 'node:crypto';

import { readDemoAccounts } from '../../dev/server';

import { callApi } from './api';

export const PASSWORD = 'correct-horse-42';

export type Account = {
  id: string;
  email: string;
  password: string;
  firstName: string;
  phone: string;
  referralCode: string;
  token: string;
};

type Role = 'agent' | 'deliverer' | 'operator' | 'retailer_staff';

type AccountFields = {
  email?: string;
  firstName?: string;
  phone?: string;
  language?: 'en' | 'fr';
  status?: 'active' | 'pending_phone' | 'suspended';
  suspensionReason?: string;
  referredById?: string;
};

type RoleFields = { role: Role; birthDate?: string; hasCar?: boolean; storeId?: string };

/** Returns a random French mobile number in E.164. */
export function generatePhone(): string {
  return `+336${randomInt(10_000_000, 30_000_000)}`;
}

export function generateEmail(name = 'camille'): string {
  return `${name}.${randomInt(10_000_000)}@example.com`;
}

export async function createAccount(fields: AccountFields & RoleFields): Promise<Account> {
  const body = {
    email: generateEmail(),
    password: PASSWORD,
    firstName: 'Camille',
    phone: '',
    language: 'en',
    ...fields,
  };
  const created = await callApi<Pick<Account, 'id' | 'referralCode' | 'token'>>(
    'POST',
    '/e2e/users',
    { body },
  );
  return { ...body, ...created };
}

/** Creates a deliverer whose phone is verified. */
export function createDeliverer(fields: AccountFields = {}): Promise<Account> {
  return createAccount({
    role: 'deliverer',
    phone: generatePhone(),
    birthDate: '1990-05-17',
    hasCar: true,
    ...fields,
  });
}

export function createAgent(fields: AccountFields = {}): Promise<Account> {
  return createAccount({
    role: 'agent',
    firstName: 'Nora',
    email: generateEmail('nora'),
    ...fields,
  });
}

/** Logs in as the demo account of `role` at `index`. Only screenshot runs load the demo data. */
export async function logInDemoAccount(role: Role, index = 0): Promise<Account> {
  const demoAccount = readDemoAccounts().filter((account) => account.role === role)[index];
  if (!demoAccount) throw new Error(`accounts.json has no ${role} at index ${index}.`);
  const { email, password } = demoAccount;
  const { token, user } = await callApi<{
    token: string;
    user: Omit<Account, 'password' | 'token'>;
  }>('POST', '/auth/login', { body: { email, password } });
  return { ...user, password, token };
}
