import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true.
 * Call the returned `allowLeave` after a successful save, before navigating away.
 */
export function useDiscardGuard(isDirty: boolean): { allowLeave: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const isLeaveAllowed = useRef(false);

  const confirmDiscard = () =>
    dialog.confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      tone: 'warning',
      destructive: true,
    });

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);

  return { allowLeave };
}
