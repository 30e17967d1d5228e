import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, FormSection, TextField } from '../../components/forms';
import { emailSchema } from '../../components/forms/accountSchemas';
import { emailInputProps } from '../../components/forms/inputProps';
import { useRequestPasswordReset } from '../../hooks/queries/auth';
import type { ScreenProps } from '../../navigation/types';
import { setFormErrors } from '../../services/formErrors';

import { FormIntroduction } from './FormIntroduction';

const schema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const resetRequest = useRequestPasswordReset();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: route.params });

  const submit = form.handleSubmit(({ email }) =>
    resetRequest.mutate(
      { email },
      {
        onSuccess: () => navigation.navigate('ResetPassword', { email }),
        onError: (error) => setFormErrors(form, error),
      },
    ),
  );

  return (
    <FormScreen
      title={t('auth.forgotPassword.title')}
      error={form.formState.errors.root?.message}
      submitLabel={t('common.continue')}
      isSubmitting={resetRequest.isPending}
      onSubmit={submit}
    >
      <FormIntroduction
        icon={KeyRound}
        title={t('auth.forgotPassword.heading')}
        message={t('auth.forgotPassword.message')}
      />
      <FormSection>
        <TextField
          control={form.control}
          name="email"
          label={t('auth.fields.email')}
          {...emailInputProps}
          returnKeyType="send"
          onSubmitEditing={() => submit()}
        />
      </FormSection>
    </FormScreen>
  );
}
