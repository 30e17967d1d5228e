import { useIsMutating, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { api, type Page, type Schema } from '../../services/api';
import { ApiError } from '../../services/apiError';
import { useAccountPreference } from '../useAccountPreference';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';

export type Wallet = Schema<'Wallet'>;
export type BankAccount = Schema<'BankAccount'>;
export type Transaction = Schema<'WalletTransaction'>;

type WithdrawalAttempt = { amountCents: number; idempotencyKey: string; expiresAt: number };

type Withdrawal = ApiMutation<Transaction, Schema<'WithdrawalRequest'>> & {
  /** Also true for a request sent from a form that has since been closed. */
  isSending: boolean;
  /** The amount of the last withdrawal, while its outcome is unknown. */
  unconfirmedCents: number | undefined;
};

const WALLET_KEY = ['wallet', 'summary'] as const;
const WITHDRAWAL_KEY = ['wallet', 'withdrawal'];
/** Must be shorter than the 7 days for which the server keeps an idempotency key. */
const ATTEMPT_LIFETIME_MS = 24 * 60 * 60 * 1000;

function getTransactionKey(transactionId: string): ['wallet', 'transaction', string] {
  return ['wallet', 'transaction', transactionId];
}

export function useWallet(): UseQueryResult<Wallet> {
  return useApiQuery({
    queryKey: WALLET_KEY,
    queryFn: ({ signal }) => api.get('/wallet', { signal }),
    meta: { persist: true },
  });
}

export function useTransactions(): PagedQueryResult<Page<Transaction>> {
  return usePagedQuery({
    queryKey: ['wallet', 'transactions'],
    queryFn: ({ signal }) => api.get('/wallet/transactions', { signal }),
    meta: { persist: true },
  });
}

export function useTransaction(transactionId: string): UseQueryResult<Transaction> {
  return useApiQuery({
    queryKey: getTransactionKey(transactionId),
    queryFn: ({ signal }) =>
      api.get('/wallet/transactions/{transactionId}', { path: { transactionId }, signal }),
  });
}

/** Returns a function that lets `useTransaction` show a known row at once, also offline. */
export function useCacheTransaction(): (transaction: Transaction) => void {
  const queryClient = useQueryClient();
  return (transaction) =>
    queryClient.setQueryData(getTransactionKey(transaction.id), transaction, { updatedAt: 0 });
}

export function useSaveBankAccount(): ApiMutation<BankAccount, Schema<'SaveBankAccountRequest'>> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body) => api.put('/wallet/bank-account', { body }),
    onSuccess: (bankAccount) =>
      queryClient.setQueryData<Wallet>(
        WALLET_KEY,
        (wallet) => wallet && { ...wallet, bankAccount },
      ),
    invalidates: ['wallet'],
  });
}

/**
 * Stores each attempt until its outcome is known, so that a retry of its amount repeats its
 * idempotency key, also after the form is closed or the app restarts.
 */
export function useWithdrawal(): Withdrawal {
  const cacheTransaction = useCacheTransaction();
  const [storedAttempt, storeAttempt] = useAccountPreference<WithdrawalAttempt>('withdrawal');
  const [mountedAt] = useState(Date.now);
  const openAttempt = storedAttempt && storedAttempt.expiresAt > mountedAt ? storedAttempt : null;
  const isSending = useIsMutating({ mutationKey: WITHDRAWAL_KEY }) > 0;

  const mutation = useApiMutation({
    mutationKey: WITHDRAWAL_KEY,
    async mutationFn(body: Schema<'WithdrawalRequest'>, newKey) {
      const idempotencyKey =
        openAttempt?.amountCents === body.amountCents ? openAttempt.idempotencyKey : newKey;
      storeAttempt({ ...body, idempotencyKey, expiresAt: Date.now() + ATTEMPT_LIFETIME_MS });
      try {
        return await api.post('/wallet/withdrawals', { body, idempotencyKey });
      } catch (error) {
        // A refusal says nothing about the outcome of an earlier attempt.
        if (error instanceof ApiError && !error.isOutcomeUnknown) storeAttempt(openAttempt);
        throw error;
      }
    },
    onSuccess(transaction) {
      storeAttempt(null);
      cacheTransaction(transaction);
    },
    invalidates: ['wallet', 'account'],
  });
  return { ...mutation, isSending, unconfirmedCents: openAttempt?.amountCents };
}
