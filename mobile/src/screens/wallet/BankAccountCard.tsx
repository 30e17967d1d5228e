import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '../../components/ui';
import type { BankAccount } from '../../hooks/queries/wallet';

type BankAccountCardProps = { bankAccount: BankAccount; onPress?: () => void };

export function BankAccountCard({ bankAccount, onPress }: BankAccountCardProps): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon={Landmark}
        title={bankAccount.maskedIban}
        subtitle={bankAccount.holderName}
        onPress={onPress}
      />
    </RowGroup>
  );
}
