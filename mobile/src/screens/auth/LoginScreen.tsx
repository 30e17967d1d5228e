import { zodResolver } from '@hookform/resolvers/zod';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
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
import { Button } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useLogin } from '../../hooks/queries/auth';
import type { ScreenProps } from '../../navigation/types';
import { setFormErrors } from '../../services/formErrors';

import { FormIntroduction } from './FormIntroduction';

const schema = z.object({ email: emailSchema, password: passwordSchema });

export function LoginScreen({ navigation }: ScreenProps<'Login'>): ReactElement {
  const { t } = useTranslation();
  const { expiredUser } = useSession();
  const login = useLogin();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: expiredUser?.email ?? '', password: '' },
  });

  const submit = form.handleSubmit((body) =>
    login.mutate(body, { onError: (error) => setFormErrors(form, error) }),
  );

  return (
    <FormScreen
      title={t('auth.login.title')}
      error={form.formState.errors.root?.message}
      submitLabel={t('auth.login.submit')}
      isSubmitting={login.isPending}
      onSubmit={submit}
    >
      <FormIntroduction
        icon={ShoppingBag}
        title={t('auth.login.heading')}
        message={t('auth.login.message')}
      />
      <FormSection>
        <TextField
          control={form.control}
          name="email"
          label={t('auth.fields.email')}
          {...emailInputProps}
          {...nextInputProps}
          autoComplete="username"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <TextField
          control={form.control}
          name="password"
          label={t('auth.fields.password')}
          {...currentPasswordInputProps}
          returnKeyType="go"
          onSubmitEditing={() => submit()}
        />
      </FormSection>
      <Button
        label={t('auth.login.forgotPassword')}
        variant="text"
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </FormScreen>
  );
}
