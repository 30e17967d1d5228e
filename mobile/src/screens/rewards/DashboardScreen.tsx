import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { QueryState } from '../../components/data/QueryState';
import { Screen, StackHeader } from '../../components/navigation';
import { Button, Card, EmptyState, ListRow } from '../../components/ui';
import { useBadges, useDashboard } from '../../hooks/queries/rewards';
import { useOpenTab } from '../../hooks/useOpenTab';
import { formatNumber } from '../../utils/numbers';
import { formatMonth } from '../../utils/plainDates';

import { BadgesCard } from './BadgesCard';
import { DashboardFigures } from './DashboardFigures';
import { DashboardShareCard } from './DashboardShareCard';
import { TileSkeleton } from './TileSkeleton';
import { useImageShare } from './useImageShare';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const query = useDashboard();
  const badges = useBadges();
  const { cardRef, shareImage, isSharing } = useImageShare();
  const dashboard = query.data;
  const canShare = dashboard !== undefined && dashboard.deliveryCount > 0;
  const subtitle =
    dashboard && t('rewards.dashboard.since', { month: formatMonth(dashboard.joinedOn) });

  return (
    <View style={styles.screen}>
      {canShare && (
        <DashboardShareCard ref={cardRef} dashboard={dashboard} badges={badges.data ?? []} />
      )}
      <Screen
        header={<StackHeader title={t('rewards.dashboard.title')} subtitle={subtitle} />}
        banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
        onRefresh={() => Promise.all([query.refetch(), badges.refetch()])}
        footer={
          canShare && (
            <Button
              icon={Share2}
              label={t('rewards.share.action')}
              loading={isSharing}
              onPress={shareImage}
            />
          )
        }
      >
        <QueryState query={query} skeleton={<TileSkeleton tileHeight={88} />}>
          {(figures) => (
            <>
              {figures.totalEarnedCents > 0 ? (
                <DashboardFigures dashboard={figures} />
              ) : (
                <EmptyState
                  icon={ChartColumn}
                  title={t('rewards.dashboard.empty.title')}
                  message={t('rewards.dashboard.empty.message')}
                  action={{
                    label: t('rewards.dashboard.empty.action'),
                    onPress: () => openTab('Home'),
                  }}
                />
              )}
              {badges.data && <BadgesCard badges={badges.data} />}
              {(figures.deliveryCount > 0 || figures.lateCancellationCount > 0) && (
                <Card flush>
                  <ListRow
                    icon={figures.lateCancellationCount > 0 ? CalendarX : CalendarCheck}
                    tone={figures.lateCancellationCount > 0 ? 'warning' : 'success'}
                    title={t('rewards.dashboard.lateCancellations')}
                    subtitle={t('rewards.dashboard.lateCancellationRule')}
                    value={formatNumber(figures.lateCancellationCount)}
                  />
                </Card>
              )}
            </>
          )}
        </QueryState>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
