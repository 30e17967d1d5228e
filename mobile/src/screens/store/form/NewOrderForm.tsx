import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../../components/data/OfflineBanner';
import { Screen } from '../../../components/navigation';
import { useToast } from '../../../context/ToastContext';
import { type Order, useOrderCreation } from '../../../hooks/queries/orders';

import { GoodsSection } from './GoodsSection';
import { NewOrderHeader } from './NewOrderHeader';
import { NotesSection } from './NotesSection';
import { RecipientSection } from './RecipientSection';
import { SubmitOrderButton } from './SubmitOrderButton';
import { WindowSection } from './WindowSection';
import { buildEmptyValues } from './orderSchema';
import { useOrderForm } from './useOrderForm';

type NewOrderFormProps = { timeZone: string; onPublished: () => void };

export function NewOrderForm({ timeZone, onPublished }: NewOrderFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const mutation = useOrderCreation();
  const { form, submit } = useOrderForm({ defaultValues: buildEmptyValues(), timeZone, mutation });

  function showOrders({ orderRef }: Order): void {
    toast.showSuccess(t('store.form.published', { orderRef }));
    navigation.navigate('StoreTabs', { screen: 'Orders' });
    onPublished();
  }

  return (
    <Screen
      header={<NewOrderHeader />}
      banner={<OfflineBanner />}
      footer={
        <SubmitOrderButton
          control={form.control}
          label={t('store.form.create')}
          loading={mutation.isPending}
          onPress={() => submit(showOrders)}
        />
      }
    >
      <RecipientSection form={form} />
      <WindowSection control={form.control} timeZone={timeZone} />
      <GoodsSection control={form.control} />
      <NotesSection control={form.control} />
    </Screen>
  );
}
