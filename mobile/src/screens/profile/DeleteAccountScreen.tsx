import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { QueryState } from '../../components/data/QueryState';
import { FormScreen, FormSection, TextField } from '../../components/forms';
import { passwordSchema } from '../../components/forms/accountSchemas';
import { currentPasswordInputProps } from '../../components/forms/inputProps';
import { SkeletonList } from '../../components/ui';
import { useDialog } from '../../context/DialogContext';
import { useDeleteAccount, useDeletionBlockers } from '../../hooks/queries/account';
import { useIsOffline } from '../../hooks/useIsOffline';
import { setFormErrors } from '../../services/formErrors';
import { formatMoney } from '../../utils/money';

import { DeletionBlockers } from './DeletionBlockers';
import { DeletionConsequences } from './DeletionConsequences';

const schema = z.object({ password: passwordSchema });

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const dialog = useDialog();
  const isOffline = useIsOffline();
  const blockersQuery = useDeletionBlockers();
  const deletion = useDeleteAccount();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: '' } });
  const isAllowed = blockersQuery.data?.activeDeliveries.length === 0;
  const balanceCents = blockersQuery.data?.balanceCents ?? 0;

  function confirmDeletion(): Promise<boolean> {
    const variant = balanceCents > 0 ? 'forfeit' : 'confirm';
    return dialog.confirm({
      title: t(`profile.deletion.${variant}Title`, { amount: formatMoney(balanceCents) }),
      message: t(`profile.deletion.${variant}Message`),
      confirmLabel: t(`profile.deletion.${variant}`),
      cancelLabel: t('profile.deletion.keep'),
      destructive: true,
    });
  }

  const submit = form.handleSubmit(async ({ password }) => {
    if (!(await confirmDeletion())) return;
    try {
      await deletion.mutateAsync({ password, forfeitBalance: balanceCents > 0 });
    } catch (deletionError) {
      setFormErrors(form, deletionError);
      return;
    }
    void dialog.showResult({
      tone: 'success',
      title: t('profile.deletion.successTitle'),
      message: t('profile.deletion.successMessage'),
    });
  });

  return (
    <FormScreen
      title={t('profile.deletion.title')}
      error={form.formState.errors.root?.message}
      submitLabel={t('profile.deletion.submit')}
      submitVariant="danger"
      isSubmitDisabled={!isAllowed || isOffline}
      isSubmitting={deletion.isPending}
      onSubmit={submit}
    >
      <QueryState query={blockersQuery} skeleton={<SkeletonList variant="row" count={3} />}>
        {(blockers) => (
          <>
            <DeletionBlockers blockers={blockers} />
            <DeletionConsequences />
            {isAllowed && (
              <FormSection>
                <TextField
                  control={form.control}
                  name="password"
                  label={t('auth.fields.password')}
                  hint={t('profile.deletion.passwordHint')}
                  {...currentPasswordInputProps}
                />
              </FormSection>
            )}
          </>
        )}
      </QueryState>
    </FormScreen>
  );
}
