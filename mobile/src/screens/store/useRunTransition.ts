import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import {
  type OrderSummary,
  type OrderTransition,
  useOrderTransition,
} from '../../hooks/queries/orders';
import { getErrorMessage } from '../../services/apiError';

export type RunTransition = (order: OrderSummary, transition: OrderTransition) => Promise<void>;

/** Asks for confirmation (except to mark ready), sends the transition and reports the outcome. */
export function useRunTransition(): RunTransition {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const { showSuccess, showError } = useToast();
  const { haptics } = useDevice();
  const { mutateAsync } = useOrderTransition();

  return useCallback(
    async ({ id, orderRef }, transition) => {
      const isConfirmed =
        transition === 'ready' ||
        (await confirm({
          title: t(`store.transition.${transition}.title`, { orderRef }),
          message: t(`store.transition.${transition}.message`),
          confirmLabel: t(`store.transition.${transition}.confirm`),
          cancelLabel: t(`store.transition.${transition}.dismiss`),
          destructive: transition === 'cancel',
        }));
      if (!isConfirmed) return;
      try {
        await mutateAsync({ id, transition });
        haptics.playFeedback('success');
        showSuccess(t(`store.transition.${transition}.success`, { orderRef }));
      } catch (error) {
        showError(getErrorMessage(error));
      }
    },
    [confirm, haptics, mutateAsync, showError, showSuccess, t],
  );
}
