import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '../../components/data/QueryFallbackScreen';
import { useToast } from '../../context/ToastContext';
import { useOrder, useOrderEdit } from '../../hooks/queries/orders';
import type { ScreenProps } from '../../navigation/types';

import { PrefilledOrderForm } from './form/PrefilledOrderForm';
import { toFormValues } from './form/orderSchema';

export function EditOrderScreen({ route, navigation }: ScreenProps<'EditOrder'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const order = useOrder(route.params.deliveryId);
  const edit = useOrderEdit(route.params.deliveryId);
  const title = t('store.form.editTitle');

  if (!order.data) return <QueryFallbackScreen title={title} query={order} />;
  return (
    <PrefilledOrderForm
      title={title}
      notice={t('store.form.editNotice')}
      submitLabel={t('common.save')}
      defaultValues={toFormValues(order.data)}
      timeZone={order.data.timeZone}
      mutation={edit}
      onSaved={({ orderRef }) => {
        toast.showSuccess(t('store.form.saved', { orderRef }));
        navigation.goBack();
      }}
    />
  );
}
