import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { FormScreen, FormSection, TextField, useDiscardGuard } from '../../components/forms';
import { Card, IconTile, Text } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { setFormErrors } from '../../services/formErrors';

import { ACTION_APPEARANCES, type AgentAction } from './actionAppearances';
import { MAX_REASON_LENGTH, reasonSchema } from './reasonSchema';

const formSchema = z.object({ reason: reasonSchema });

type ReasonFormProps = {
  action: AgentAction;
  /** Names the order or the user. */
  subject: string | undefined;
  /** Says who can read the reason. */
  reasonHint: string;
  performAction: (reason: string) => Promise<unknown>;
};

/** The screen that explains `action` and asks for its reason. It closes on success. */
export function ReasonForm({
  action,
  subject,
  reasonHint,
  performAction,
}: ReasonFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const isOffline = useIsOffline();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { reason: '' } });
  const { errors, isDirty, isSubmitting } = form.formState;
  const { allowLeave } = useDiscardGuard(isDirty);
  const appearance = ACTION_APPEARANCES[action];

  const submitForm = form.handleSubmit(async ({ reason }) => {
    try {
      await performAction(reason);
    } catch (error) {
      return setFormErrors(form, error);
    }
    toast.showSuccess(t(`agent.actions.${action}.done`));
    allowLeave();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <FormScreen
      title={t(`agent.actions.${action}.title`)}
      subtitle={subject}
      error={errors.root?.message}
      submitLabel={t(`agent.actions.${action}.title`)}
      submitVariant={appearance.tone === 'error' ? 'danger' : 'primary'}
      isSubmitDisabled={isOffline}
      isSubmitting={isSubmitting}
      onSubmit={submitForm}
    >
      <Card style={styles.effect}>
        <IconTile {...appearance} />
        <View style={styles.effectText}>
          <Text variant="bodyStrong">{t('agent.actions.effectTitle')}</Text>
          <Text variant="small" tone="secondary">
            {t(`agent.actions.${action}.effect`)}
          </Text>
        </View>
      </Card>
      <FormSection>
        <TextField
          multiline
          control={form.control}
          name="reason"
          label={t('agent.reason.label')}
          hint={reasonHint}
          maxLength={MAX_REASON_LENGTH}
        />
      </FormSection>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  effect: { flexDirection: 'row' },
  effectText: { flex: 1, gap: 2 },
});
