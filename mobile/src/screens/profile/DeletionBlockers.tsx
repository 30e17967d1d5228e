import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Notice, RowGroup } from '../../components/ui';
import type { Schema } from '../../services/api';
import { formatMoney } from '../../utils/money';

type DeletionBlockersProps = { blockers: Schema<'DeletionBlockers'> };

export function DeletionBlockers({ blockers }: DeletionBlockersProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeDeliveries, balanceCents } = blockers;
  return (
    <>
      {activeDeliveries.length > 0 && (
        <>
          <Notice
            tone="error"
            title={t('profile.deletion.blockedTitle')}
            message={t('profile.deletion.blockedMessage', { count: activeDeliveries.length })}
          />
          <RowGroup>
            {activeDeliveries.map(({ id, orderRef, storeName }) => (
              <ListRow
                key={id}
                icon={Package}
                title={storeName}
                subtitle={t('profile.deletion.order', { orderRef })}
                onPress={() => navigation.navigate('ActiveDelivery', { deliveryId: id })}
              />
            ))}
          </RowGroup>
        </>
      )}
      {balanceCents > 0 && (
        <Notice
          tone="warning"
          icon={Wallet}
          title={t('profile.deletion.balanceTitle', { amount: formatMoney(balanceCents) })}
          message={t('profile.deletion.balanceMessage')}
          action={{
            label: t('profile.deletion.transfer'),
            onPress: () => navigation.navigate('Transfer'),
          }}
        />
      )}
    </>
  );
}
