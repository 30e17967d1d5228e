import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, Notice, RowGroup } from '../../../components/ui';
import type { Order } from '../../../hooks/queries/orders';
import { useContactActions } from '../../../hooks/useContactActions';
import { formatTown } from '../../../utils/addresses';
import { formatPhone } from '../../../utils/phone';

export function RecipientCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { callPhone } = useContactActions();
  if (!order.recipientPhone) return <Notice tone="neutral" message={t('store.order.erased')} />;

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
            onPress={() => callPhone(order.recipientPhone)}
          />
        }
      />
      <ListRow icon={MapPin} tone="success" title={order.address} subtitle={formatTown(order)} />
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
