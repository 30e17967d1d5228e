import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryState } from '../../components/data/QueryState';
import { FormScreen, TextField, useDiscardGuard } from '../../components/forms';
import { Avatar, Card, StarsInput, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useToast } from '../../context/ToastContext';
import { useDelivererRating, useOrder } from '../../hooks/queries/orders';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import { setFormErrors } from '../../services/formErrors';

import { MAX_NOTE_LENGTH } from './orderLimits';

const STAR_LABELS = ['none', 'bad', 'poor', 'fair', 'good', 'excellent'] as const;

export function RateDelivererScreen({
  route,
  navigation,
}: ScreenProps<'RateDeliverer'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const isOffline = useIsOffline();
  const query = useOrder(route.params.deliveryId);
  const rating = useDelivererRating(route.params.deliveryId);
  const form = useForm({ defaultValues: { stars: 0, comment: '' } });
  const { field: stars } = useController({ control: form.control, name: 'stars' });
  const { allowLeave } = useDiscardGuard(Boolean(form.formState.dirtyFields.comment));

  const submit = form.handleSubmit((body) =>
    rating.mutate(body, {
      onSuccess() {
        toast.showSuccess(t('store.rating.success'));
        allowLeave();
        navigation.goBack();
      },
      onError: (error) => setFormErrors(form, error),
    }),
  );

  return (
    <FormScreen
      title={t('store.actions.rate')}
      subtitle={query.data && t('deliveries.orderRef', { orderRef: query.data.orderRef })}
      error={form.formState.errors.root?.message}
      submitLabel={t('store.rating.submit')}
      isSubmitDisabled={stars.value === 0 || isOffline}
      isSubmitting={rating.isPending}
      onSubmit={submit}
    >
      <QueryState query={query}>
        {({ deliverer }) => (
          <Card>
            <View style={styles.question}>
              <Avatar name={deliverer?.firstName ?? ''} size={64} />
              <Text role="heading" variant="section" align="center">
                {t('store.rating.question', {
                  name: deliverer?.firstName || t('store.rating.unnamed'),
                })}
              </Text>
              <StarsInput
                label={t('store.actions.rate')}
                value={stars.value}
                onChange={stars.onChange}
              />
              <Text variant="smallStrong" tone="secondary">
                {t(`store.rating.labels.${STAR_LABELS[stars.value] ?? 'none'}`)}
              </Text>
            </View>
            <TextField
              control={form.control}
              name="comment"
              label={t('store.rating.comment')}
              optional
              multiline
              maxLength={MAX_NOTE_LENGTH}
            />
          </Card>
        )}
      </QueryState>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  question: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
