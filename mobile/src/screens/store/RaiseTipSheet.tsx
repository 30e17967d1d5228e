import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { type OrderSummary, useTipRaise } from '../../hooks/queries/orders';
import { formatMoney, formatSignedMoney } from '../../utils/money';

import { MAX_TIP_CENTS } from './orderLimits';

const RAISES_CENTS = [100, 200, 300, 500];

type RaiseTipSheetProps = { order: OrderSummary | null; onClose: () => void };

/** Visible while `order` is set. */
export function RaiseTipSheet({ order, onClose }: RaiseTipSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToast();
  const tipRaise = useTipRaise();
  if (!order) return null;

  const tips = new Set(
    RAISES_CENTS.map((cents) => Math.min(order.tipCents + cents, MAX_TIP_CENTS)),
  );
  return (
    <OptionSheet
      visible
      title={t('store.tip.title', { tip: formatMoney(order.tipCents) })}
      onClose={onClose}
      options={[...tips].map((tipCents) => ({
        value: tipCents,
        icon: TrendingUp,
        label: t('store.tip.option', { tip: formatMoney(tipCents) }),
        description: formatSignedMoney(tipCents - order.tipCents),
      }))}
      onSelect={(tipCents) =>
        tipRaise.mutate(
          { id: order.id, tipCents },
          {
            onSuccess: () =>
              toast.showSuccess(t('store.tip.success', { tip: formatMoney(tipCents) })),
            onError: (error) => toast.showError(error.message),
          },
        )
      }
    />
  );
}
