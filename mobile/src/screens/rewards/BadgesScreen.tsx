import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { QueryState } from '../../components/data/QueryState';
import { Screen, StackHeader } from '../../components/navigation';
import { spacing } from '../../constants/theme';
import { type Badge, type BadgeCode, useBadges } from '../../hooks/queries/rewards';

import { BadgeTile } from './BadgeTile';
import { TileSkeleton } from './TileSkeleton';
import { countEarnedBadges, isAwaitingCelebration } from './badgeState';

/** Opens each new badge's celebration in turn, and only once even if recording it fails. */
function useNewBadgeCelebrations(badges: Badge[] | undefined): void {
  const navigation = useNavigation();
  const openedCodes = useRef(new Set<BadgeCode>());

  useFocusEffect(
    useCallback(() => {
      const badge = badges
        ?.filter(isAwaitingCelebration)
        .find(({ code }) => !openedCodes.current.has(code));
      if (!badge) return;
      openedCodes.current.add(badge.code);
      navigation.navigate('EarnedBadge', { code: badge.code });
    }, [badges, navigation]),
  );
}

export function BadgesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBadges();
  useNewBadgeCelebrations(query.data);
  const subtitle =
    query.data &&
    t('rewards.badges.summary', { count: countEarnedBadges(query.data), total: query.data.length });

  return (
    <Screen
      header={<StackHeader title={t('rewards.badges.title')} subtitle={subtitle} />}
      banner={<OfflineBanner updatedAt={query.dataUpdatedAt} />}
      onRefresh={() => query.refetch()}
    >
      <QueryState query={query} skeleton={<TileSkeleton tileHeight={200} />}>
        {(badges) => (
          <View style={styles.grid}>
            {badges.map((badge) => (
              <BadgeTile key={badge.code} badge={badge} />
            ))}
          </View>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
