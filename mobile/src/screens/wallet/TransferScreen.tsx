import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { QueryState } from '../../components/data/QueryState';
import { Screen, StackHeader } from '../../components/navigation';
import { EmptyState } from '../../components/ui';
import { useWallet } from '../../hooks/queries/wallet';
import type { ScreenProps } from '../../navigation/types';

import { TransferForm } from './TransferForm';

export function TransferScreen({ navigation }: ScreenProps<'Transfer'>): ReactElement {
  const { t } = useTranslation();
  const wallet = useWallet();

  if (wallet.data?.bankAccount) {
    return (
      <TransferForm
        balanceCents={wallet.data.balanceCents}
        bankAccount={wallet.data.bankAccount}
        onTransferred={({ id }) => navigation.replace('TransferStatus', { transactionId: id })}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={t('wallet.transfer.title')} />} banner={<OfflineBanner />}>
      <QueryState query={wallet}>
        {() => (
          <EmptyState
            icon={Landmark}
            title={t('wallet.transfer.noAccount.title')}
            message={t('wallet.transfer.noAccount.message')}
            action={{
              label: t('wallet.bankAccount.add'),
              onPress: () => navigation.navigate('BankAccount'),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
