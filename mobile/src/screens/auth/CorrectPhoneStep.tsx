import { zodResolver } from '@hookform/resolvers/zod';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, FormSection, TextField } from '../../components/forms';
import { phoneSchema } from '../../components/forms/accountSchemas';
import { phoneInputProps } from '../../components/forms/inputProps';
import { useUser } from '../../context/SessionContext';
import { useResendCode } from '../../hooks/queries/auth';
import { setFormErrors } from '../../services/formErrors';
import { formatPhone } from '../../utils/phone';

import { FormIntroduction } from './FormIntroduction';

const schema = z.object({ phone: phoneSchema });

/** The screen on which an unverified user replaces a mistyped phone. */
export function CorrectPhoneStep({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { phone } = useUser();
  const resend = useResendCode();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { phone: formatPhone(phone) },
  });

  const submit = form.handleSubmit((body) =>
    resend.mutate(body, { onSuccess: onClose, onError: (error) => setFormErrors(form, error) }),
  );

  return (
    <FormScreen
      title={t('auth.verifyPhone.title')}
      onBack={onClose}
      error={form.formState.errors.root?.message}
      submitLabel={t('auth.code.send')}
      isSubmitting={resend.isPending}
      onSubmit={submit}
    >
      <FormIntroduction
        icon={Smartphone}
        title={t('auth.verifyPhone.correctHeading')}
        message={t('auth.verifyPhone.correctMessage')}
      />
      <FormSection>
        <TextField
          control={form.control}
          name="phone"
          label={t('auth.fields.phone')}
          {...phoneInputProps}
          autoFocus
        />
      </FormSection>
    </FormScreen>
  );
}
