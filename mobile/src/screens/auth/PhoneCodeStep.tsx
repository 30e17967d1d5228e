import { zodResolver } from '@hookform/resolvers/zod';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { CodeField, FormScreen } from '../../components/forms';
import { CODE_LENGTH, codeSchema } from '../../components/forms/accountSchemas';
import { Button } from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import { useVerifyPhone } from '../../hooks/queries/auth';
import { setFormErrors } from '../../services/formErrors';
import { formatPhone } from '../../utils/phone';

import { FormIntroduction } from './FormIntroduction';
import { ResendCodeButton } from './ResendCodeButton';

const schema = z.object({ code: codeSchema });

type PhoneCodeStepProps = {
  title: string;
  phone: string;
  onBack: () => void;
  onCorrectPhone: () => void;
  onResend: () => Promise<unknown>;
  onVerified?: () => void;
};

/** The screen that takes the code sent to `phone`, after a sign-up or a phone change. */
export function PhoneCodeStep({
  title,
  phone,
  onBack,
  onCorrectPhone,
  onResend,
  onVerified,
}: PhoneCodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const verification = useVerifyPhone();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { code: '' } });

  const submit = form.handleSubmit((body) =>
    verification.mutate(body, {
      onSuccess: onVerified,
      onError(error) {
        haptics.playFeedback('error');
        if (error.fieldErrors.code) form.reset();
        setFormErrors(form, error);
      },
    }),
  );

  return (
    <FormScreen
      title={title}
      onBack={onBack}
      error={form.formState.errors.root?.message}
      submitLabel={t('auth.code.submit')}
      isSubmitting={verification.isPending}
      onSubmit={submit}
    >
      <FormIntroduction
        icon={MessageSquareText}
        title={t('auth.code.heading')}
        message={t('auth.code.message', { phone: formatPhone(phone) })}
      />
      <CodeField
        control={form.control}
        name="code"
        label={t('auth.code.label')}
        length={CODE_LENGTH}
        autoFocus
        onComplete={() => submit()}
      />
      <View>
        <ResendCodeButton onResend={() => onResend().then(() => form.reset())} />
        <Button label={t('auth.code.wrongPhone')} variant="text" compact onPress={onCorrectPhone} />
      </View>
    </FormScreen>
  );
}
