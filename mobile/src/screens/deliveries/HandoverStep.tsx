import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { LocationSharingCard } from '../../components/cards/LocationSharingCard';
import { FooterHint } from '../../components/data/FooterHint';
import { CheckboxField, CodeField } from '../../components/forms';
import { Button, Card, Divider, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useHandOverDelivery } from '../../hooks/queries/deliveries';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ApiError } from '../../services/apiError';

import { RecipientCard } from './RecipientCard';
import { ResendCodeButton } from './ResendCodeButton';
import { StepLayout } from './StepLayout';
import type { StepProps } from './types';

const CODE_LENGTH = 4;

type HandoverStepProps = StepProps & { showsAttemptsLeft: boolean };

export function HandoverStep({ delivery, showsAttemptsLeft }: HandoverStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const isOffline = useIsOffline();
  const handover = useHandOverDelivery(delivery.id);
  const { recipient, booking, requiresAgeCheck } = delivery;
  const schema = z.object({
    code: z.string().length(CODE_LENGTH, t('deliveries.handover.incompleteCode')),
    isAgeChecked: z.boolean().refine(Boolean, t('deliveries.ageCheck.required')),
  });
  const { control, handleSubmit, setValue, setError, clearErrors, subscribe } = useForm({
    resolver: zodResolver(schema),
    reValidateMode: 'onSubmit',
    defaultValues: { code: '', isAgeChecked: !requiresAgeCheck },
  });

  // An error stays until the user types or ticks, and is not replaced while a code is partial.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type }) => type === 'change' && clearErrors(),
      }),
    [subscribe, clearErrors],
  );

  function handleError(error: ApiError): void {
    haptics.playFeedback('error');
    if (error.code === 'handover_locked') {
      navigation.navigate('Chat');
      return;
    }
    if (error.code === 'invalid_handover_code') setValue('code', '');
    setError('code', { message: error.message }, { shouldFocus: true });
  }

  const submitCode = handleSubmit(({ code }) => {
    handover.mutateAsync(code).catch(handleError);
  });

  return (
    <StepLayout
      delivery={delivery}
      step="handOver"
      mainAction={
        <>
          <Button
            label={t('deliveries.handover.complete')}
            loading={handover.isPending}
            disabled={isOffline}
            onPress={() => void submitCode()}
          />
          <FooterHint />
        </>
      }
    >
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text role="heading" variant="section" align="center">
            {recipient
              ? t('deliveries.handover.title', { name: recipient.firstName })
              : t('deliveries.handover.titleWithoutName')}
          </Text>
          <Text variant="small" tone="secondary" align="center">
            {t('deliveries.handover.hint')}
          </Text>
        </View>
        <CodeField
          control={control}
          name="code"
          label={t('deliveries.handover.code')}
          length={CODE_LENGTH}
          smsAutofill={false}
          disabled={isOffline}
          onComplete={Keyboard.dismiss}
        />
        {showsAttemptsLeft && (
          <Text aria-live="polite" variant="smallStrong" tone="warning" align="center">
            {t('deliveries.handover.attemptsLeft', { count: booking.attemptsLeft })}
          </Text>
        )}
        <ResendCodeButton delivery={delivery} />
        {requiresAgeCheck && (
          <View style={styles.ageCheck}>
            <Divider />
            <CheckboxField
              control={control}
              name="isAgeChecked"
              label={t('deliveries.ageCheck.confirm')}
            />
          </View>
        )}
      </Card>
      <RecipientCard recipient={recipient} />
      <LocationSharingCard />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xl, paddingBottom: spacing.sm },
  heading: { gap: 2, marginBottom: spacing.sm },
  ageCheck: { gap: spacing.sm },
});
