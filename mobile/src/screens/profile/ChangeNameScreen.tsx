import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen, FormSection, TextField } from '../../components/forms';
import { firstNameSchema } from '../../components/forms/accountSchemas';
import { firstNameInputProps } from '../../components/forms/inputProps';
import { useUser } from '../../context/SessionContext';
import { useUpdateProfile } from '../../hooks/queries/account';

import { useSaveCallbacks } from './useSaveCallbacks';

const schema = z.object({ firstName: firstNameSchema });

export function ChangeNameScreen(): ReactElement {
  const { t } = useTranslation();
  const { firstName, role } = useUser();
  const update = useUpdateProfile();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { firstName } });
  const callbacks = useSaveCallbacks(form, t('profile.changeName.success'));
  const submit = form.handleSubmit((body) => update.mutate(body, callbacks));

  return (
    <FormScreen
      title={t('profile.changeName.title')}
      error={form.formState.errors.root?.message}
      submitLabel={t('common.save')}
      isSubmitting={update.isPending}
      onSubmit={submit}
    >
      <FormSection>
        <TextField
          control={form.control}
          name="firstName"
          label={t('auth.fields.firstName')}
          hint={role === 'deliverer' ? t('profile.changeName.hint') : undefined}
          {...firstNameInputProps}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => submit()}
        />
      </FormSection>
    </FormScreen>
  );
}
