import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '../../context/DialogContext';
import { useSession, useUser } from '../../context/SessionContext';
import { useResendCode } from '../../hooks/queries/auth';
import { useAccountSync } from '../../hooks/useAccountSync';

import { CorrectPhoneStep } from './CorrectPhoneStep';
import { PhoneCodeStep } from './PhoneCodeStep';

export function VerifyPhoneScreen(): ReactElement {
  const { t } = useTranslation();
  const dialog = useDialog();
  const { signOut } = useSession();
  const { phone } = useUser();
  const resend = useResendCode();
  const [isCorrectingPhone, setIsCorrectingPhone] = useState(false);
  // Notices a verification whose response was lost.
  useAccountSync();

  async function confirmLeave(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('auth.verifyPhone.leaveTitle'),
      message: t('auth.verifyPhone.leaveMessage'),
      confirmLabel: t('auth.verifyPhone.leave'),
    });
    if (isConfirmed) signOut();
  }

  if (isCorrectingPhone) return <CorrectPhoneStep onClose={() => setIsCorrectingPhone(false)} />;

  return (
    <PhoneCodeStep
      title={t('auth.verifyPhone.title')}
      phone={phone}
      onBack={confirmLeave}
      onCorrectPhone={() => setIsCorrectingPhone(true)}
      onResend={() => resend.mutateAsync({})}
    />
  );
}
