import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Car from 'lucide-react-native/icons/car';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeliveryCard } from '../../components/cards/DeliveryCard';
import { PagedList } from '../../components/data/PagedList';
import { Button, Divider, EmptyState } from '../../components/ui';
import { spacing } from '../../constants/theme';
import type { DeliveryTab, useMyDeliveries } from '../../hooks/queries/deliveries';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOpenTab } from '../../hooks/useOpenTab';

import { useBookingCancellation } from './useBookingCancellation';

const EMPTY_ICONS = { upcoming: CalendarCheck, in_progress: Car, history: PackageCheck };

type MyDeliveryListProps = { tab: DeliveryTab; query: ReturnType<typeof useMyDeliveries> };

export function MyDeliveryList({ tab, query }: MyDeliveryListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isOffline = useIsOffline();
  const { cancelBooking, pendingDeliveryId } = useBookingCancellation();
  const openDelivery = useCallback(
    (deliveryId: string) => navigation.navigate('ActiveDelivery', { deliveryId }),
    [navigation],
  );

  return (
    <PagedList
      query={query}
      items={query.data?.results}
      keyExtractor={(delivery) => delivery.id}
      contentContainerStyle={styles.content}
      renderItem={({ item: delivery }) => (
        <DeliveryCard
          delivery={delivery}
          status={delivery.status}
          orderRef={delivery.booking?.orderRef}
          onPress={openDelivery}
        >
          {tab === 'upcoming' && (
            <>
              <Divider />
              <Button
                compact
                variant="dangerText"
                label={t('deliveries.cancel.button')}
                loading={pendingDeliveryId === delivery.id}
                disabled={isOffline}
                onPress={() => void cancelBooking(delivery)}
              />
            </>
          )}
        </DeliveryCard>
      )}
      empty={
        <EmptyState
          icon={EMPTY_ICONS[tab]}
          title={t(`deliveries.mine.empty.${tab}.title`)}
          message={t(`deliveries.mine.empty.${tab}.message`)}
          action={{ label: t('deliveries.findDelivery'), onPress: () => openTab('Home') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
