import type { BankAccount, Transaction, Wallet } from '../src/hooks/queries/wallet';

export const BANK_ACCOUNT: BankAccount = {
  maskedIban: 'FR76 •••• 0189',
  holderName: 'Camille Martin',
  verifiedAt: null,
};

export function buildWallet(overrides: Partial<Wallet> = {}): Wallet {
  return {
    balanceCents: 1240,
    pendingTipsCents: 0,
    pendingTipCount: 0,
    bankAccount: BANK_ACCOUNT,
    ...overrides,
  };
}

export function buildWithdrawal(overrides: Partial<Transaction> = {}): Transaction {
  return {
    id: 'withdrawal-1',
    type: 'withdrawal',
    status: 'pending',
    amountCents: -500,
    createdAt: '2026-03-10T08:12:00Z',
    deliveryId: null,
    storeName: null,
    referredName: null,
    reason: '',
    payout: { maskedIban: BANK_ACCOUNT.maskedIban, sentAt: null, settledAt: null },
    ...overrides,
  };
}
