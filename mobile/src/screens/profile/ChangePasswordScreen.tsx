import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, FormSection, TextField } from '../../components/forms';
import { newPasswordSchema, passwordSchema } from '../../components/forms/accountSchemas';
import {
  currentPasswordInputProps,
  newPasswordInputProps,
  nextInputProps,
} from '../../components/forms/inputProps';
import { Notice } from '../../components/ui';
import { useChangePassword } from '../../hooks/queries/account';

import { useSaveCallbacks } from './useSaveCallbacks';

const schema = z.object({ password: passwordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const change = useChangePassword();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { password: '', newPassword: '' },
  });
  const callbacks = useSaveCallbacks(form, t('profile.changePassword.success'));
  const submit = form.handleSubmit((body) => change.mutate(body, callbacks));

  return (
    <FormScreen
      title={t('profile.changePassword.title')}
      error={form.formState.errors.root?.message}
      submitLabel={t('common.save')}
      isSubmitting={change.isPending}
      onSubmit={submit}
    >
      <FormSection>
        <TextField
          control={form.control}
          name="password"
          label={t('auth.fields.currentPassword')}
          {...currentPasswordInputProps}
          {...nextInputProps}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <TextField
          control={form.control}
          name="newPassword"
          label={t('auth.fields.newPassword')}
          hint={t('auth.fields.newPasswordHint')}
          {...newPasswordInputProps}
          returnKeyType="done"
          onSubmitEditing={() => submit()}
        />
      </FormSection>
      <Notice message={t('profile.changePassword.notice')} />
    </FormScreen>
  );
}
