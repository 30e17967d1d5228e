import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { type Order, usePendingTransitions } from '../../../hooks/queries/orders';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { NextActionButton } from '../NextActionButton';
import type { NextAction } from '../nextAction';
import { useRunTransition } from '../useRunTransition';

export function OrderFooter({ order, action }: { order: Order; action: NextAction }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const runTransition = useRunTransition();
  const pendingTransition = usePendingTransitions().find(({ id }) => id === order.id)?.transition;

  return (
    <>
      <NextActionButton
        order={order}
        action={action}
        loading={pendingTransition === action}
        onTransition={runTransition}
      />
      {(action === 'ready' || action === 'scan') && (
        <Button
          variant="text"
          label={t('store.actions.pickup')}
          loading={pendingTransition === 'pickup'}
          disabled={isOffline}
          onPress={() => void runTransition(order, 'pickup')}
        />
      )}
    </>
  );
}
