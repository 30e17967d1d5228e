import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CodeField, FormScreen, FormSection, TextField } from '../../components/forms';
import { CODE_LENGTH, codeSchema, newPasswordSchema } from '../../components/forms/accountSchemas';
import { newPasswordInputProps } from '../../components/forms/inputProps';
import { Notice } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useRequestPasswordReset, useResetPassword } from '../../hooks/queries/auth';
import type { ScreenProps } from '../../navigation/types';
import { setFormErrors } from '../../services/formErrors';

import { ResendCodeButton } from './ResendCodeButton';

const schema = z.object({ code: codeSchema, newPassword: newPasswordSchema });

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const { showSuccess } = useToast();
  const resetRequest = useRequestPasswordReset();
  const reset = useResetPassword();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', newPassword: '' },
  });

  const submit = form.handleSubmit((values) =>
    reset.mutateAsync({ email, ...values }).then(
      () => showSuccess(t('auth.resetPassword.success')),
      (error: unknown) => setFormErrors(form, error),
    ),
  );

  return (
    <FormScreen
      title={t('auth.resetPassword.title')}
      subtitle={email}
      error={form.formState.errors.root?.message}
      submitLabel={t('auth.resetPassword.submit')}
      isSubmitting={reset.isPending}
      onSubmit={submit}
    >
      <FormSection
        icon={MessageSquareText}
        title={t('auth.code.heading')}
        description={t('auth.resetPassword.message')}
      >
        <CodeField
          control={form.control}
          name="code"
          label={t('auth.code.label')}
          length={CODE_LENGTH}
          onComplete={() => form.setFocus('newPassword')}
        />
        <TextField
          control={form.control}
          name="newPassword"
          label={t('auth.fields.newPassword')}
          hint={t('auth.fields.newPasswordHint')}
          {...newPasswordInputProps}
          returnKeyType="go"
          onSubmitEditing={() => submit()}
        />
      </FormSection>
      <ResendCodeButton onResend={() => resetRequest.mutateAsync({ email })} />
      <Notice
        icon={Mail}
        title={t('auth.resetPassword.staffTitle')}
        message={t('auth.resetPassword.staffMessage')}
        action={{
          label: t('auth.resetPassword.backToLogin'),
          onPress: () => navigation.popTo('Login'),
        }}
      />
    </FormScreen>
  );
}
