import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { Screen, TabHeader } from '../../components/navigation';
import { HeaderActions } from '../../components/navigation/HeaderActions';
import { Avatar, Card, ListRow, RowGroup, SectionTitle, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useStatement, useStoreProfile } from '../../hooks/queries/store';
import { formatAddress } from '../../utils/addresses';
import { AccountMenu } from '../profile/AccountMenu';

import { StatementTotal } from './statement/StatementTotal';
import { getCurrentMonth } from './statement/months';

export function StoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useStoreProfile();
  const statement = useStatement(getCurrentMonth());
  const store = profile.data;

  return (
    <Screen
      header={
        <TabHeader title={t('store.profile.title')} actions={<HeaderActions />}>
          {store && (
            <View style={styles.hero}>
              <Avatar name={store.name} size={60} onHeader />
              <View style={styles.heroTexts}>
                <Text variant="section" tone="onPrimary">
                  {store.name}
                </Text>
                <Text variant="small" tone="onPrimary">
                  {t(`deliveries.storeCategory.${store.category}`)}
                </Text>
                <Text variant="small" tone="onPrimary">
                  {formatAddress(store)}
                </Text>
              </View>
            </View>
          )}
        </TabHeader>
      }
      banner={<OfflineBanner updatedAt={statement.dataUpdatedAt} />}
      onRefresh={() => Promise.all([profile.refetch(), statement.refetch()])}
    >
      <Card style={styles.month}>
        <Text variant="overline" tone="secondary">
          {t('store.profile.thisMonth')}
        </Text>
        <StatementTotal statement={statement.data} />
      </Card>
      <RowGroup>
        <ListRow
          icon={ReceiptText}
          tone="success"
          title={t('store.statement.title')}
          onPress={() => navigation.navigate('Statement')}
        />
        <ListRow
          icon={FileUp}
          tone="accent"
          title={t('orderImport.title')}
          onPress={() => navigation.navigate('ImportOrders')}
        />
      </RowGroup>
      <SectionTitle title={t('store.profile.account')} />
      <AccountMenu />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xs },
  heroTexts: { flex: 1 },
  month: { alignItems: 'center', gap: spacing.xs },
});
