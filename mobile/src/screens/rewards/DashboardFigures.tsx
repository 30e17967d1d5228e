import Euro from 'lucide-react-native/icons/euro';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatCard } from '../../components/cards/StatCard';
import { spacing } from '../../constants/theme';
import type { Dashboard } from '../../hooks/queries/rewards';
import { formatMoney } from '../../utils/money';
import { formatNumber, formatPercent, formatRating } from '../../utils/numbers';

import { EarningsChart } from './EarningsChart';

const NO_VALUE = '–';

export function DashboardFigures({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const { deliveryCount, totalEarnedCents, averageRating, routeSharePercent } = dashboard;

  return (
    <>
      <View style={styles.row}>
        <StatCard
          icon={Package}
          label={t('rewards.dashboard.deliveries', { count: deliveryCount })}
          value={formatNumber(deliveryCount)}
        />
        <StatCard
          icon={Euro}
          tone="success"
          label={t('rewards.dashboard.earned')}
          value={formatMoney(totalEarnedCents)}
        />
      </View>
      <View style={styles.row}>
        <StatCard
          icon={Star}
          tone="warning"
          label={t(
            averageRating === null ? 'rewards.dashboard.noRating' : 'rewards.dashboard.rating',
          )}
          value={averageRating === null ? NO_VALUE : formatRating(averageRating)}
        />
        <StatCard
          icon={Route}
          tone="accent"
          label={t('rewards.dashboard.routeShare')}
          value={deliveryCount > 0 ? formatPercent(routeSharePercent) : NO_VALUE}
        />
      </View>
      <EarningsChart months={dashboard.monthlyEarnings} />
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.md } });
