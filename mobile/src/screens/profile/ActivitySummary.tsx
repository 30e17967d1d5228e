import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useUser } from '../../context/SessionContext';
import { useDashboard } from '../../hooks/queries/rewards';
import { formatRating } from '../../utils/numbers';
import { formatMonth } from '../../utils/plainDates';
import { toWallClock } from '../../utils/timeZones';

/** The rating and delivery count or, without any delivery, the month of the sign-up. */
export function ActivitySummary(): ReactElement {
  const { t } = useTranslation();
  const { createdAt } = useUser();
  const { data: dashboard } = useDashboard();

  if (!dashboard?.deliveryCount) {
    return (
      <Text variant="small" tone="onPrimary">
        {t('profile.memberSince', { month: formatMonth(toWallClock(createdAt).date) })}
      </Text>
    );
  }

  const deliveries = t('profile.deliveryCount', { count: dashboard.deliveryCount });
  const rating = dashboard.averageRating === null ? null : formatRating(dashboard.averageRating);
  return (
    <View style={styles.summary}>
      {rating ? <Icon icon={Star} size="sm" tone="onPrimary" /> : null}
      <Text variant="small" tone="onPrimary">
        {rating ? `${rating} · ${deliveries}` : deliveries}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
