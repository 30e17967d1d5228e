import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FormScreen, TextField, useDiscardGuard } from '../../components/forms';
import { passwordSchema } from '../../components/forms/accountSchemas';
import { currentPasswordInputProps, nextInputProps } from '../../components/forms/inputProps';
import { Notice, SectionTitle, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useToast } from '../../context/ToastContext';
import { useSaveBankAccount, type BankAccount } from '../../hooks/queries/wallet';
import { i18n } from '../../locales/i18n';
import { setFormErrors } from '../../services/formErrors';

import { BankAccountCard } from './BankAccountCard';

const MAX_HOLDER_NAME_LENGTH = 70;

const requiredText = z
  .string()
  .trim()
  .min(1, { error: () => i18n.t('common.form.required') });

// The server validates the IBAN, with its registry of national formats.
const additionSchema = z.object({
  holderName: requiredText,
  iban: requiredText,
  password: z.string(),
});
const replacementSchema = additionSchema.extend({ password: passwordSchema });

/** Formats `text` in groups of four characters, as bank documents print an IBAN. */
function formatIban(text: string): string {
  const characters = text.toUpperCase().replace(/[^A-Z0-9]/g, '');
  return characters.replace(/^IBAN/, '').replace(/(.{4})(?=.)/g, '$1 ');
}

export function BankAccountForm({ current }: { current: BankAccount | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const save = useSaveBankAccount();
  const form = useForm({
    resolver: zodResolver(current ? replacementSchema : additionSchema),
    defaultValues: { holderName: current?.holderName ?? '', iban: '', password: '' },
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);
  const submit = form.handleSubmit((body) =>
    save.mutate(body, {
      onSuccess: () => {
        toast.showSuccess(t('wallet.bankAccount.saved'));
        allowLeave();
        navigation.goBack();
      },
      onError: (error) => setFormErrors(form, error),
    }),
  );

  return (
    <FormScreen
      title={t('wallet.bankAccount.title')}
      error={form.formState.errors.root?.message}
      submitLabel={t(current ? 'wallet.bankAccount.replace' : 'common.save')}
      isSubmitting={save.isPending}
      onSubmit={submit}
    >
      {current && <BankAccountCard bankAccount={current} />}
      {/* No card: its padding would clip a French IBAN on a phone that is 360 points wide. */}
      <View style={styles.fields}>
        <View style={styles.heading}>
          <SectionTitle
            title={t(current ? 'wallet.bankAccount.replaceTitle' : 'wallet.bankAccount.addTitle')}
          />
          <Text variant="small" tone="secondary">
            {t(current ? 'wallet.bankAccount.replaceHint' : 'wallet.bankAccount.addHint')}
          </Text>
        </View>
        <TextField
          control={form.control}
          name="holderName"
          label={t('wallet.bankAccount.holderName')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          maxLength={MAX_HOLDER_NAME_LENGTH}
          {...nextInputProps}
          onSubmitEditing={() => form.setFocus('iban')}
        />
        <TextField
          control={form.control}
          name="iban"
          label={t('wallet.bankAccount.iban')}
          hint={t('wallet.bankAccount.ibanHint')}
          placeholder={t('wallet.bankAccount.ibanPlaceholder')}
          autoComplete="off"
          autoCapitalize="characters"
          autoCorrect={false}
          {...(current ? nextInputProps : { returnKeyType: 'done' })}
          // Formatting at each keystroke would move the cursor during a correction.
          onBlur={() => form.setValue('iban', formatIban(form.getValues('iban')))}
          onSubmitEditing={() => (current ? form.setFocus('password') : submit())}
        />
        {current && (
          <TextField
            control={form.control}
            name="password"
            label={t('auth.fields.currentPassword')}
            {...currentPasswordInputProps}
            returnKeyType="done"
            onSubmitEditing={() => submit()}
          />
        )}
      </View>
      <Notice icon={ShieldCheck} message={t('wallet.bankAccount.privacy')} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.lg }, heading: { gap: spacing.xs } });
