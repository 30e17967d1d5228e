import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, FormSection, TextField } from '../../components/forms';
import { emailSchema, passwordSchema } from '../../components/forms/accountSchemas';
import {
  currentPasswordInputProps,
  emailInputProps,
  nextInputProps,
} from '../../components/forms/inputProps';
import { useUser } from '../../context/SessionContext';
import { useChangeEmail } from '../../hooks/queries/account';

import { useSaveCallbacks } from './useSaveCallbacks';

const schema = z.object({ email: emailSchema, password: passwordSchema });

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const { email } = useUser();
  const change = useChangeEmail();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const callbacks = useSaveCallbacks(form, t('profile.changeEmail.success'));
  const submit = form.handleSubmit((body) => change.mutate(body, callbacks));

  return (
    <FormScreen
      title={t('profile.changeEmail.title')}
      error={form.formState.errors.root?.message}
      submitLabel={t('common.save')}
      isSubmitting={change.isPending}
      onSubmit={submit}
    >
      <FormSection icon={Mail} title={t('profile.changeEmail.current')} description={email}>
        <TextField
          control={form.control}
          name="email"
          label={t('profile.changeEmail.label')}
          hint={t('profile.changeEmail.hint')}
          {...emailInputProps}
          {...nextInputProps}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          label={t('auth.fields.currentPassword')}
          {...currentPasswordInputProps}
          returnKeyType="done"
          onSubmitEditing={() => submit()}
        />
      </FormSection>
    </FormScreen>
  );
}
