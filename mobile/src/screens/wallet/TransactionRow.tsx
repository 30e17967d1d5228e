import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Gift from 'lucide-react-native/icons/gift';
import Headset from 'lucide-react-native/icons/headset';
import Landmark from 'lucide-react-native/icons/landmark';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow, Pill, Text } from '../../components/ui';
import type { ListRowProps } from '../../components/ui/ListRow';
import { useCacheTransaction, type Transaction } from '../../hooks/queries/wallet';
import { formatDateTime } from '../../utils/dates';
import { formatSignedMoney } from '../../utils/money';

import { getTransferStatus, TRANSFER_APPEARANCES } from './transferStatus';

type TransactionRowProps = {
  transaction: Transaction;
  /** The formatted day of `transaction`. As a prop, it updates the memoized row after midnight. */
  day: string;
};

function describeTransaction(transaction: Transaction, day: string, t: TFunction): ListRowProps {
  const { createdAt, referredName } = transaction;
  switch (transaction.type) {
    case 'tip':
      return {
        icon: ShoppingBag,
        tone: 'success',
        title: transaction.storeName ?? t('wallet.rows.tip'),
        subtitle: `${t('wallet.rows.tip')} · ${day}`,
      };
    case 'referral_bonus':
      return {
        icon: Gift,
        tone: 'accent',
        title: t('wallet.rows.bonus'),
        subtitle: [referredName, day].filter(Boolean).join(' · '),
      };
    case 'adjustment':
      return {
        icon: Headset,
        tone: 'primary',
        title: t('wallet.rows.adjustment'),
        subtitle: [transaction.reason, day].filter(Boolean).join(' · '),
      };
    case 'withdrawal':
      return {
        icon: Landmark,
        tone: transaction.status === 'pending' ? 'primary' : 'neutral',
        title: t('wallet.rows.transfer'),
        subtitle: formatDateTime(createdAt),
      };
  }
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  day,
}: TransactionRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cacheTransaction = useCacheTransaction();
  const description = describeTransaction(transaction, day, t);
  const amount = formatSignedMoney(transaction.amountCents);

  if (transaction.type !== 'withdrawal') {
    const valueTone = transaction.amountCents > 0 ? 'success' : 'default';
    return <ListRow {...description} value={amount} valueTone={valueTone} />;
  }

  const status = getTransferStatus(transaction);
  const isFailed = status === 'failed';
  return (
    <ListRow
      {...description}
      trailing={
        <>
          <Text
            variant="bodyStrong"
            tone={isFailed ? 'secondary' : 'default'}
            style={isFailed && styles.refundedAmount}
          >
            {amount}
          </Text>
          <Pill
            label={t(`wallet.status.${status}.label`)}
            tone={TRANSFER_APPEARANCES[status].tone}
          />
        </>
      }
      onPress={() => {
        cacheTransaction(transaction);
        navigation.navigate('TransferStatus', { transactionId: transaction.id });
      }}
    />
  );
});

const styles = StyleSheet.create({ refundedAmount: { textDecorationLine: 'line-through' } });
