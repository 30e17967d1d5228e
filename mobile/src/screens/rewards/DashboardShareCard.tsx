import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useUser } from '../../context/SessionContext';
import type { Badge, Dashboard } from '../../hooks/queries/rewards';
import { formatNumber, formatPercent, formatRating } from '../../utils/numbers';

import { SHARE_CARD_WIDTH, ShareCard } from './ShareCard';
import { BadgeArtwork } from './artwork/BadgeArtwork';
import { JourneyArtwork } from './artwork/JourneyArtwork';

const textProps = { allowFontScaling: false, tone: 'onPrimary', numberOfLines: 1 } as const;

type DashboardShareCardProps = { ref: Ref<View>; dashboard: Dashboard; badges: Badge[] };

/** The image is public, so it leaves out the earnings and the late cancellations. */
export function DashboardShareCard({
  ref,
  dashboard,
  badges,
}: DashboardShareCardProps): ReactElement {
  const { t } = useTranslation();
  const { firstName } = useUser();
  const { deliveryCount, averageRating, routeSharePercent } = dashboard;
  const facts = [
    averageRating !== null && t('rewards.share.rating', { rating: formatRating(averageRating) }),
    routeSharePercent > 0 &&
      t('rewards.share.routeShare', { percent: formatPercent(routeSharePercent) }),
  ];
  const earnedBadges = badges.filter((badge) => badge.earnedAt);

  return (
    <ShareCard ref={ref}>
      <Text {...textProps} variant="overline">
        {firstName}
      </Text>
      <Text {...textProps} variant="display" style={styles.count}>
        {formatNumber(deliveryCount)}
      </Text>
      <Text {...textProps} variant="cardTitle">
        {t('rewards.share.deliveries', { count: deliveryCount })}
      </Text>
      <Text {...textProps} variant="small" style={styles.facts}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <JourneyArtwork width={SHARE_CARD_WIDTH} />
      <View style={styles.badges}>
        {earnedBadges.map((badge) => (
          <BadgeArtwork key={badge.code} badge={badge} size={48} />
        ))}
      </View>
    </ShareCard>
  );
}

const styles = StyleSheet.create({
  count: { fontSize: 64, lineHeight: 68 },
  facts: { marginBottom: spacing.sm },
  badges: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
});
