import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../components/ui';
import type { OrderSummary } from '../../hooks/queries/orders';
import { useIsOffline } from '../../hooks/useIsOffline';

import type { NextAction } from './nextAction';
import type { RunTransition } from './useRunTransition';

const ICONS = {
  ready: undefined,
  scan: ScanLine,
  return: undefined,
  rate: undefined,
  republish: RotateCw,
};

type NextActionButtonProps = {
  order: OrderSummary;
  action: NextAction;
  loading: boolean;
  onTransition: RunTransition;
  /** In a card, where only an action that changes the status at once is filled. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function NextActionButton({
  order,
  action,
  onTransition,
  ...button
}: NextActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isTransition = action === 'ready' || action === 'return';

  function runAction(): void {
    if (isTransition) void onTransition(order, action);
    else if (action === 'scan') navigation.navigate('StoreTabs', { screen: 'Scan' }, { pop: true });
    else if (action === 'rate') navigation.navigate('RateDeliverer', { deliveryId: order.id });
    else navigation.navigate('RepublishOrder', { deliveryId: order.id });
  }

  return (
    <Button
      {...button}
      label={t(`store.actions.${action}`)}
      icon={ICONS[action]}
      variant={button.compact && !isTransition ? 'secondary' : 'primary'}
      disabled={isOffline}
      onPress={runAction}
    />
  );
}
