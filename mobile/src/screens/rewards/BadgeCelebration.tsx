import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CelebrationScreen } from '../../components/navigation';
import { Button, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { type Badge, useMarkBadgesCelebrated } from '../../hooks/queries/rewards';

import { BadgeShareCard } from './BadgeShareCard';
import { BadgeBurst } from './artwork/BadgeBurst';
import { isAwaitingCelebration } from './badgeState';
import { useImageShare } from './useImageShare';

const ARTWORK_WINDOW_HEIGHT_RATIO = 0.38;

export function BadgeCelebration({ badge }: { badge: Badge }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const { haptics } = useDevice();
  const { cardRef, shareImage, isSharing } = useImageShare();
  const { mutate: markCelebrated } = useMarkBadgesCelebrated();
  const isNew = isAwaitingCelebration(badge);

  useEffect(() => {
    if (!isNew) return;
    haptics.playFeedback('success');
    markCelebrated([badge.code]);
  }, [isNew, badge.code, haptics, markCelebrated]);

  return (
    <View style={styles.screen}>
      <BadgeShareCard ref={cardRef} badge={badge} />
      <CelebrationScreen
        actions={
          <>
            <Button
              variant="onPrimary"
              icon={Share2}
              label={t('rewards.share.action')}
              loading={isSharing}
              onPress={shareImage}
            />
            <Button
              variant="onPrimaryText"
              label={t('common.continue')}
              onPress={() => navigation.goBack()}
            />
          </>
        }
      >
        <View style={styles.hero}>
          <BadgeBurst badge={badge} size={height * ARTWORK_WINDOW_HEIGHT_RATIO} />
          <Text variant="overline" tone="onPrimary" align="center">
            {t('rewards.celebration.title')}
          </Text>
          <Text role="heading" variant="hero" tone="onPrimary" align="center">
            {t(`rewards.badge.${badge.code}.title`)}
          </Text>
          <Text tone="onPrimary" align="center">
            {t(`rewards.badge.${badge.code}.congratulation`)}
          </Text>
        </View>
      </CelebrationScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hero: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
});
