import { zodResolver } from '@hookform/resolvers/zod';
import Landmark from 'lucide-react-native/icons/landmark';
import { useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { amountSchema } from '../../components/forms';
import { useDevice } from '../../context/DeviceContext';
import { useDialog } from '../../context/DialogContext';
import { useWithdrawal, type BankAccount, type Transaction } from '../../hooks/queries/wallet';
import type { ApiError } from '../../services/apiError';
import { setFormErrors } from '../../services/formErrors';
import { formatMoney } from '../../utils/money';

const schema = z.object({ amount: amountSchema });

export type TransferOptions = {
  balanceCents: number;
  bankAccount: BankAccount;
  onTransferred: (transaction: Transaction) => void;
};

type TransferFormState = {
  form: UseFormReturn<z.input<typeof schema>, unknown, z.output<typeof schema>>;
  submit: () => Promise<void>;
  isSending: boolean;
  /** The error that belongs to no field, or the warning about an unconfirmed transfer. */
  error: string | undefined;
};

export function useTransferForm({
  balanceCents,
  bankAccount,
  onTransferred,
}: TransferOptions): TransferFormState {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { haptics } = useDevice();
  const withdrawal = useWithdrawal();
  const { isSending, unconfirmedCents } = withdrawal;
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { amount: '' } });
  const isConfirming = useRef(false);

  function showError(error: ApiError): void {
    if (!error.isOutcomeUnknown) setFormErrors(form, error, { amountCents: 'amount' });
  }

  async function confirmTransfer(amountCents: number): Promise<void> {
    // A retry repeats its idempotency key, and the balance may already show its debit.
    const isRetry = amountCents === unconfirmedCents;
    if (amountCents > balanceCents && !isRetry) {
      const message = t('wallet.transfer.aboveBalance', { amount: formatMoney(balanceCents) });
      form.setError('amount', { message }, { shouldFocus: true });
      return;
    }

    Keyboard.dismiss();
    const textKey = isRetry ? 'wallet.transfer.retry' : 'wallet.transfer.confirmation';
    const isConfirmed = await dialog.confirm({
      icon: Landmark,
      title: t(`${textKey}.title`, { amount: formatMoney(amountCents) }),
      message: t(`${textKey}.message`, {
        name: bankAccount.holderName,
        iban: bankAccount.maskedIban,
      }),
      confirmLabel: t('wallet.transfer.confirmation.action'),
    });
    if (!isConfirmed) return;
    withdrawal.mutate(
      { amountCents },
      {
        onSuccess: (transaction) => {
          haptics.playFeedback('success');
          onTransferred(transaction);
        },
        onError: showError,
      },
    );
  }

  /** Ignores a double tap, which would queue a second confirmation for a second transfer. */
  async function submit(): Promise<void> {
    if (isConfirming.current) return;
    isConfirming.current = true;
    await form.handleSubmit(({ amount }) => confirmTransfer(amount))();
    isConfirming.current = false;
  }

  const warning =
    unconfirmedCents && !isSending
      ? t('wallet.transfer.unconfirmed', { amount: formatMoney(unconfirmedCents) })
      : undefined;
  return { form, submit, isSending, error: form.formState.errors.root?.message ?? warning };
}
