import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  amountSchema,
  ChoiceField,
  FormScreen,
  FormSection,
  MoneyField,
  TextField,
  useDiscardGuard,
} from '../../components/forms';
import { Card, StatRow } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useAgentUser, useWalletAdjustment } from '../../hooks/queries/agent';
import { useIsOffline } from '../../hooks/useIsOffline';
import { i18n } from '../../locales/i18n';
import type { ScreenProps } from '../../navigation/types';
import { setFormErrors } from '../../services/formErrors';
import { formatMoney, formatRoundedMoney, formatSignedMoney, parseAmount } from '../../utils/money';

import { MAX_REASON_LENGTH, reasonSchema } from './reasonSchema';

const MAX_ADJUSTMENT_CENTS = 20_000;
const DIRECTIONS = ['credit', 'debit'] as const;
const SIGNS = { credit: 1, debit: -1 };

function describeLimit(): string {
  return i18n.t('agent.adjustment.limit', { amount: formatRoundedMoney(MAX_ADJUSTMENT_CENTS) });
}

const formSchema = z.object({
  direction: z.enum(DIRECTIONS),
  amount: amountSchema.pipe(z.number().max(MAX_ADJUSTMENT_CENTS, { error: describeLimit })),
  reason: reasonSchema,
});

export function AdjustmentScreen({ navigation, route }: ScreenProps<'Adjustment'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const isOffline = useIsOffline();
  const { data: user } = useAgentUser(route.params.userId);
  const adjustment = useWalletAdjustment(route.params.userId);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { direction: 'credit' as const, amount: '', reason: '' },
  });
  const { control } = form;
  const { errors, isDirty } = form.formState;
  const { allowLeave } = useDiscardGuard(isDirty);

  const [direction, amountText] = useWatch({ control, name: ['direction', 'amount'] });
  const typedAmount = parseAmount(amountText);
  const changeCents = typedAmount.ok ? SIGNS[direction] * typedAmount.cents : 0;

  const submitForm = form.handleSubmit(({ amount, reason }) => {
    const amountCents = SIGNS[direction] * amount;
    adjustment.mutate(
      { amountCents, reason },
      {
        onSuccess() {
          toast.showSuccess(t('agent.adjustment.done', { amount: formatSignedMoney(amountCents) }));
          allowLeave();
          navigation.goBack();
        },
        onError: (error) => setFormErrors(form, error, { amountCents: 'amount' }),
      },
    );
  });

  return (
    <FormScreen
      title={t('agent.adjustment.title')}
      subtitle={user?.firstName}
      error={errors.root?.message}
      submitLabel={t(`agent.adjustment.submit.${direction}`)}
      isSubmitDisabled={isOffline}
      isSubmitting={adjustment.isPending}
      onSubmit={submitForm}
    >
      {user && (
        <Card>
          <StatRow
            stats={[
              { label: t('agent.user.balance'), value: formatMoney(user.balanceCents) },
              {
                label: t('agent.adjustment.newBalance'),
                value: formatMoney(user.balanceCents + changeCents),
              },
            ]}
          />
        </Card>
      )}
      <FormSection>
        <ChoiceField
          control={control}
          name="direction"
          variant="segments"
          label={t('agent.adjustment.direction')}
          options={DIRECTIONS.map((value) => ({ value, label: t(`agent.adjustment.${value}`) }))}
        />
        <MoneyField
          control={control}
          name="amount"
          label={t('agent.adjustment.amount')}
          hint={describeLimit()}
        />
        <TextField
          multiline
          control={control}
          name="reason"
          label={t('agent.reason.label')}
          hint={t('agent.reason.visibleToUser')}
          maxLength={MAX_REASON_LENGTH}
        />
      </FormSection>
    </FormScreen>
  );
}
