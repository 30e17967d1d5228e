import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Car from 'lucide-react-native/icons/car';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { Screen, TabHeader } from '../../components/navigation';
import { HeaderActions } from '../../components/navigation/HeaderActions';
import { Notice, SegmentedControl } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { type DeliveryTab, useMyDeliveries } from '../../hooks/queries/deliveries';
import type { DelivererTabParamList } from '../../navigation/types';

import { MyDeliveryList } from './MyDeliveryList';

const TABS: DeliveryTab[] = ['upcoming', 'in_progress', 'history'];

export function MyDeliveriesScreen({
  navigation,
  route,
}: BottomTabScreenProps<DelivererTabParamList, 'Deliveries'>): ReactElement {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'upcoming';
  const deliveries = useMyDeliveries(tab);
  const inProgressCount = useMyDeliveries('in_progress').data?.results.length ?? 0;

  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t('deliveries.mine.title')} actions={<HeaderActions />} />}
      banner={<OfflineBanner updatedAt={deliveries.dataUpdatedAt} />}
    >
      <View style={styles.controls}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`deliveries.mine.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
        {tab === 'upcoming' && inProgressCount > 0 && (
          <Notice
            tone="accent"
            icon={Car}
            message={t('deliveries.mine.inProgress', { count: inProgressCount })}
            action={{
              label: t('deliveries.mine.showInProgress'),
              onPress: () => navigation.setParams({ tab: 'in_progress' }),
            }}
          />
        )}
      </View>
      <MyDeliveryList key={tab} tab={tab} query={deliveries} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
});
