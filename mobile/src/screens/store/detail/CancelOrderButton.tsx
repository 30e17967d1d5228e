import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { type Order, usePendingTransitions } from '../../../hooks/queries/orders';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useRunTransition } from '../useRunTransition';

export function CancelOrderButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const runTransition = useRunTransition();
  const isPending = usePendingTransitions().some(
    ({ id, transition }) => id === order.id && transition === 'cancel',
  );
  return (
    <Button
      variant="dangerText"
      label={t('store.actions.cancel')}
      loading={isPending}
      disabled={isOffline}
      onPress={() => void runTransition(order, 'cancel')}
    />
  );
}
