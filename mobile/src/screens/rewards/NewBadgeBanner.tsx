import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient, IconButton, PressableScale, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { type BadgeCode, useBadges, useMarkBadgesCelebrated } from '../../hooks/queries/rewards';

import { BadgeBurst } from './artwork/BadgeBurst';
import { isAwaitingCelebration } from './badgeState';

/** Announces a new badge above the tab bar. It takes its own space, so it covers no control. */
export function NewBadgeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: badges = [] } = useBadges();
  const { mutate: markCelebrated } = useMarkBadgesCelebrated();
  // Kept locally too, so that the banner closes while the server is unreachable.
  const [closedCodes, setClosedCodes] = useState<BadgeCode[]>([]);
  const badge = badges
    .filter(isAwaitingCelebration)
    .find(({ code }) => !closedCodes.includes(code));
  if (!badge) return null;

  function openCelebration(code: BadgeCode): void {
    setClosedCodes([...closedCodes, code]);
    navigation.navigate('EarnedBadge', { code });
  }

  function dismissBanner(code: BadgeCode): void {
    setClosedCodes([...closedCodes, code]);
    markCelebrated([code]);
  }

  return (
    <Gradient aria-live="polite" style={styles.banner}>
      <PressableScale onPress={() => openCelebration(badge.code)} style={styles.summary}>
        <BadgeBurst key={badge.code} badge={badge} size={68} />
        <View style={styles.texts}>
          <Text variant="overline" tone="onPrimary" numberOfLines={1}>
            {t('rewards.celebration.title')}
          </Text>
          <Text variant="bodyStrong" tone="onPrimary" numberOfLines={1}>
            {t(`rewards.badge.${badge.code}.title`)}
          </Text>
        </View>
      </PressableScale>
      <IconButton
        icon={X}
        variant="onPrimary"
        label={t('rewards.celebration.dismiss')}
        onPress={() => dismissBanner(badge.code)}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
