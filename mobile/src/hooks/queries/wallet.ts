import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { api, type Page, type Schema } from '../../services/api';
import { useApiMutation, type ApiMutation } from '../useApiMutation';
import { useApiQuery } from '../useApiQuery';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';

export type Wallet = Schema<'Wallet'>;
export type BankAccount = Schema<'BankAccount'>;
export type Transaction = Schema<'WalletTransaction'>;

const WALLET_KEY = ['wallet', 'summary'] as const;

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

export function useWithdrawal(): ApiMutation<Transaction, Schema<'WithdrawalRequest'>> {
  const cacheTransaction = useCacheTransaction();
  return useApiMutation({
    mutationFn: (body, idempotencyKey) => api.post('/wallet/withdrawals', { body, idempotencyKey }),
    onSuccess: (transaction) => cacheTransaction(transaction),
    invalidates: ['wallet', 'account'],
  });
}
