import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '../../components/data/QueryFallbackScreen';
import { useWallet } from '../../hooks/queries/wallet';

import { BankAccountForm } from './BankAccountForm';

export function BankAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const wallet = useWallet();

  if (wallet.data) return <BankAccountForm current={wallet.data.bankAccount} />;
  return <QueryFallbackScreen title={t('wallet.bankAccount.title')} query={wallet} />;
}
