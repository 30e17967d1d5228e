import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '../../components/data/QueryFallbackScreen';
import { useToast } from '../../context/ToastContext';
import { useOrder, useOrderRepublication } from '../../hooks/queries/orders';
import type { ScreenProps } from '../../navigation/types';

import { PrefilledOrderForm } from './form/PrefilledOrderForm';
import { toFormValues } from './form/orderSchema';
import { EMPTY_WINDOW } from './form/windows';

export function RepublishOrderScreen({
  route,
  navigation,
}: ScreenProps<'RepublishOrder'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const order = useOrder(route.params.deliveryId);
  const republication = useOrderRepublication(route.params.deliveryId);
  const title = t('store.form.republishTitle');

  if (!order.data) return <QueryFallbackScreen title={title} query={order} />;
  return (
    <PrefilledOrderForm
      title={title}
      notice={t('store.form.republishNotice')}
      submitLabel={t('store.form.republish')}
      defaultValues={{ ...toFormValues(order.data), window: EMPTY_WINDOW }}
      timeZone={order.data.timeZone}
      mutation={republication}
      onSaved={({ id, orderRef }) => {
        toast.showSuccess(t('store.form.published', { orderRef }));
        navigation.popTo('OrderDetail', { deliveryId: id });
      }}
    />
  );
}
