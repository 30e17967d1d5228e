import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { QueryState } from '../../components/data/QueryState';
import { Screen, StackHeader } from '../../components/navigation';
import { useWallet } from '../../hooks/queries/wallet';

import { BankAccountForm } from './BankAccountForm';

export function BankAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const wallet = useWallet();

  if (wallet.data) return <BankAccountForm current={wallet.data.bankAccount} />;
  return (
    <Screen
      header={<StackHeader title={t('wallet.bankAccount.title')} />}
      banner={<OfflineBanner />}
    >
      <QueryState query={wallet}>{() => null}</QueryState>
    </Screen>
  );
}
