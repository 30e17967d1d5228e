import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { getErrorMessage } from '../../services/apiError';

const RESEND_DELAY_SECONDS = 30;

/** Disabled for `RESEND_DELAY_SECONDS` after mounting and after each code sent. */
export function ResendCodeButton({ onResend }: { onResend: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const [isSending, setIsSending] = useState(false);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) return;
    // Counts from the clock, since timers stop while the user is in the messages app.
    const endTime = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const interval = setInterval(
      () => setRemainingSeconds(Math.round((endTime - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(interval);
  }, [isWaiting]);

  async function resendCode(): Promise<void> {
    setIsSending(true);
    try {
      await onResend();
      setRemainingSeconds(RESEND_DELAY_SECONDS);
      showSuccess(t('auth.code.resent'));
    } catch (error) {
      showError(getErrorMessage(error));
    }
    setIsSending(false);
  }

  return (
    <Button
      label={
        isWaiting ? t('auth.code.resendIn', { seconds: remainingSeconds }) : t('auth.code.resend')
      }
      variant="text"
      compact
      disabled={isWaiting}
      loading={isSending}
      onPress={resendCode}
    />
  );
}
