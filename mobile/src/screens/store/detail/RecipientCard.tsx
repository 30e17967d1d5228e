import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, Notice, RowGroup } from '../../../components/ui';
import { useDevice } from '../../../context/DeviceContext';
import { useToast } from '../../../context/ToastContext';
import type { Order } from '../../../hooks/queries/orders';
import { formatPhone } from '../../../utils/phone';

export function RecipientCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { linking } = useDevice();
  const toast = useToast();
  if (!order.recipientPhone) return <Notice tone="neutral" message={t('store.order.erased')} />;

  function callRecipient(): void {
    linking.callPhone(order.recipientPhone).catch(() => toast.showError(t('store.order.noCalls')));
  }

  return (
    <RowGroup>
      <ListRow
        icon={UserRound}
        title={order.recipientName}
        subtitle={formatPhone(order.recipientPhone)}
        trailing={
          <IconButton
            variant="tinted"
            icon={Phone}
            label={t('store.order.call', { name: order.recipientName })}
            onPress={callRecipient}
          />
        }
      />
      <ListRow
        icon={MapPin}
        tone="success"
        title={order.address}
        subtitle={`${order.postalCode} ${order.town}`}
      />
      {order.accessNotes ? (
        <ListRow
          icon={KeyRound}
          tone="accent"
          title={t('store.form.accessNotes')}
          subtitle={order.accessNotes}
        />
      ) : null}
    </RowGroup>
  );
}
