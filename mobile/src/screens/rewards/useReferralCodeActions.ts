import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { useUser } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';

type ReferralCodeActions = { copyCode: () => void; shareCode: () => void };

export function useReferralCodeActions(): ReferralCodeActions {
  const { t } = useTranslation();
  const { clipboard, sharing } = useDevice();
  const { referralCode } = useUser();
  const { showSuccess, showError } = useToast();

  function copyCode(): void {
    clipboard.copyText(referralCode).then(
      () => showSuccess(t('rewards.code.copied')),
      () => showError(t('rewards.code.copyFailed')),
    );
  }

  function shareCode(): void {
    sharing
      .shareText(t('rewards.code.invitation', { code: referralCode }))
      .catch(() => showError(t('rewards.share.failed')));
  }

  return { copyCode, shareCode };
}
