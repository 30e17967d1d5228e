import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { PagedList } from '../../components/data/PagedList';
import { Screen, TabHeader } from '../../components/navigation';
import { HeaderActions } from '../../components/navigation/HeaderActions';
import {
  EmptyState,
  Notice,
  RowGroupItem,
  SectionTitle,
  Skeleton,
  SkeletonList,
} from '../../components/ui';
import { radius, spacing } from '../../constants/theme';
import { useTransactions, useWallet } from '../../hooks/queries/wallet';
import { formatDay } from '../../utils/dates';

import { BalanceCard } from './BalanceCard';
import { TransactionRow } from './TransactionRow';
import { groupTransactions } from './groupTransactions';

const BALANCE_CARD_HEIGHT = 196;

export function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wallet = useWallet();
  const transactions = useTransactions();
  const results = transactions.data?.results;
  const rows = useMemo(() => results && groupTransactions(results), [results]);

  // Pull to refresh and the retry button reload the balance with the list.
  const refetchWithBalance: typeof transactions.refetch = (options) => {
    void wallet.refetch();
    return transactions.refetch(options);
  };

  function renderBalance(): ReactElement | null {
    if (wallet.data) return <BalanceCard wallet={wallet.data} />;
    if (!wallet.error) return <Skeleton height={BALANCE_CARD_HEIGHT} radius={radius.card} />;
    // Without transactions either, the list shows the error for the whole screen.
    if (!transactions.data) return null;
    return (
      <Notice
        tone="error"
        message={t('wallet.balanceError')}
        action={{ label: t('common.retry'), onPress: () => void wallet.refetch() }}
      />
    );
  }

  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t('wallet.title')} actions={<HeaderActions />} />}
      banner={<OfflineBanner updatedAt={wallet.dataUpdatedAt} />}
    >
      <PagedList
        query={{ ...transactions, refetch: refetchWithBalance }}
        items={rows}
        keyExtractor={(item) => item.transaction.id}
        renderItem={({ item }) => (
          <>
            {item.isFirst && <SectionTitle title={item.groupTitle} style={styles.groupTitle} />}
            <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
              <TransactionRow
                transaction={item.transaction}
                day={formatDay(item.transaction.createdAt)}
              />
            </RowGroupItem>
          </>
        )}
        ItemSeparatorComponent={null}
        ListHeaderComponent={renderBalance()}
        skeleton={
          <View style={styles.skeleton}>
            <SkeletonList variant="row" count={4} />
          </View>
        }
        empty={
          <View style={styles.empty}>
            <EmptyState
              compact
              icon={HandCoins}
              title={t('wallet.empty.title')}
              message={t('wallet.empty.message')}
              action={{
                label: t('wallet.empty.action'),
                onPress: () => navigation.navigate('DelivererTabs', { screen: 'Home' }),
              }}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  groupTitle: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  skeleton: { paddingTop: spacing.xxl },
  empty: { flexGrow: 1, justifyContent: 'center' },
});
