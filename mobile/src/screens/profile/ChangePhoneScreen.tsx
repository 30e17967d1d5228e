import { zodResolver } from '@hookform/resolvers/zod';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, FormSection, TextField } from '../../components/forms';
import { passwordSchema, phoneSchema } from '../../components/forms/accountSchemas';
import { currentPasswordInputProps, phoneInputProps } from '../../components/forms/inputProps';
import { useUser } from '../../context/SessionContext';
import { useRequestPhoneChange } from '../../hooks/queries/account';
import { formatPhone } from '../../utils/phone';
import { PhoneCodeStep } from '../auth/PhoneCodeStep';

import { useSaveCallbacks } from './useSaveCallbacks';

const schema = z.object({ phone: phoneSchema, password: passwordSchema });

export function ChangePhoneScreen(): ReactElement {
  const { t } = useTranslation();
  const { phone } = useUser();
  const request = useRequestPhoneChange();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { phone: '', password: '' },
  });
  const { onSuccess, onError } = useSaveCallbacks(form, t('profile.changePhone.success'));
  const submit = form.handleSubmit((body) =>
    request.mutate(body, { onSuccess: () => setIsCodeSent(true), onError }),
  );

  if (isCodeSent) {
    return (
      <PhoneCodeStep
        title={t('profile.changePhone.title')}
        phone={form.getValues('phone')}
        onBack={() => setIsCodeSent(false)}
        onCorrectPhone={() => setIsCodeSent(false)}
        onResend={() => request.mutateAsync(form.getValues())}
        onVerified={onSuccess}
      />
    );
  }

  return (
    <FormScreen
      title={t('profile.changePhone.title')}
      error={form.formState.errors.root?.message}
      submitLabel={t('auth.code.send')}
      isSubmitting={request.isPending}
      onSubmit={submit}
    >
      <FormSection
        icon={Smartphone}
        title={t('profile.changePhone.current')}
        description={formatPhone(phone)}
      >
        <TextField
          control={form.control}
          name="phone"
          label={t('profile.changePhone.label')}
          hint={t('auth.fields.phoneHint')}
          {...phoneInputProps}
        />
        <TextField
          control={form.control}
          name="password"
          label={t('auth.fields.currentPassword')}
          {...currentPasswordInputProps}
          returnKeyType="send"
          onSubmitEditing={() => submit()}
        />
      </FormSection>
    </FormScreen>
  );
}
