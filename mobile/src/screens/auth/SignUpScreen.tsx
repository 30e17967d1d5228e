import { zodResolver } from '@hookform/resolvers/zod';
import Car from 'lucide-react-native/icons/car';
import Gift from 'lucide-react-native/icons/gift';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  ChoiceField,
  DateField,
  FormScreen,
  FormSection,
  TextField,
  useDiscardGuard,
} from '../../components/forms';
import {
  birthDateSchema,
  emailSchema,
  firstNameSchema,
  hasCarSchema,
  newPasswordSchema,
  phoneSchema,
} from '../../components/forms/accountSchemas';
import {
  emailInputProps,
  firstNameInputProps,
  newPasswordInputProps,
  nextInputProps,
  phoneInputProps,
} from '../../components/forms/inputProps';
import { Button } from '../../components/ui';
import { useSignUp } from '../../hooks/queries/auth';
import { setFormErrors } from '../../services/formErrors';
import { getToday } from '../../utils/timeZones';
import { LegalConsent } from '../legal/LegalConsent';

const INITIAL_PICKER_DATE = '1995-01-01';

const schema = z.object({
  firstName: firstNameSchema,
  birthDate: birthDateSchema,
  hasCar: hasCarSchema,
  email: emailSchema,
  phone: phoneSchema,
  password: newPasswordSchema,
  referralCode: z.string(),
});

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const [hasReferralCode, setHasReferralCode] = useState(false);
  const form = useForm({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: {
      firstName: '',
      birthDate: '',
      hasCar: null,
      email: '',
      phone: '',
      password: '',
      referralCode: '',
    },
  });
  const { control } = form;
  const { errors, isDirty } = form.formState;
  useDiscardGuard(isDirty);

  const submit = form.handleSubmit((body) =>
    signUp.mutate(body, { onError: (error) => setFormErrors(form, error) }),
  );

  return (
    <FormScreen
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      error={errors.root?.message}
      submitLabel={t('auth.signUp.submit')}
      isSubmitting={signUp.isPending}
      onSubmit={submit}
    >
      <FormSection icon={UserRound} title={t('auth.signUp.aboutYou')}>
        <TextField
          control={control}
          name="firstName"
          label={t('auth.fields.firstName')}
          {...firstNameInputProps}
        />
        <DateField
          control={control}
          name="birthDate"
          label={t('auth.fields.birthDate')}
          initialDate={INITIAL_PICKER_DATE}
          maximumDate={getToday()}
        />
        <ChoiceField
          control={control}
          name="hasCar"
          label={t('auth.signUp.hasCar')}
          options={[
            { value: true, label: t('auth.signUp.yes'), icon: Car },
            { value: false, label: t('auth.signUp.no') },
          ]}
        />
      </FormSection>

      <FormSection icon={KeyRound} title={t('auth.signUp.yourAccount')}>
        <TextField
          control={control}
          name="email"
          label={t('auth.fields.email')}
          {...emailInputProps}
          {...nextInputProps}
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <TextField
          control={control}
          name="phone"
          label={t('auth.fields.phone')}
          hint={t('auth.fields.phoneHint')}
          {...phoneInputProps}
        />
        <TextField
          control={control}
          name="password"
          label={t('auth.fields.password')}
          hint={t('auth.fields.newPasswordHint')}
          {...newPasswordInputProps}
        />
      </FormSection>

      {hasReferralCode ? (
        <FormSection>
          <TextField
            control={control}
            name="referralCode"
            label={t('auth.signUp.referralCode')}
            hint={t('auth.signUp.referralHint')}
            optional
            icon={Gift}
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        </FormSection>
      ) : (
        <Button
          label={t('auth.signUp.addReferralCode')}
          icon={Gift}
          variant="secondary"
          onPress={() => setHasReferralCode(true)}
        />
      )}
      <LegalConsent />
    </FormScreen>
  );
}
