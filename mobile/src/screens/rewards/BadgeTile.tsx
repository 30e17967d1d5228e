import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Pill, ProgressBar, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import type { Badge } from '../../hooks/queries/rewards';
import { formatDay } from '../../utils/dates';

import { BadgeArtwork } from './artwork/BadgeArtwork';

export function BadgeTile({ badge }: { badge: Badge }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { code, earnedAt, progress, target } = badge;
  const title = t(`rewards.badge.${code}.title`);
  const condition = t(`rewards.badge.${code}.condition`);
  const progressText = t('rewards.badges.progress', { progress, target });
  const state = earnedAt
    ? t('rewards.badges.earned', { day: formatDay(earnedAt) })
    : t('rewards.badges.locked', { progress: progressText });

  return (
    <Card
      accessible
      role={earnedAt ? 'button' : 'group'}
      aria-label={`${title}, ${state}. ${condition}`}
      onPress={earnedAt ? () => navigation.navigate('EarnedBadge', { code }) : undefined}
      style={styles.tile}
    >
      <BadgeArtwork badge={badge} size={76} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" align="center">
          {title}
        </Text>
        <Text variant="caption" tone="secondary" align="center">
          {condition}
        </Text>
      </View>
      {earnedAt ? (
        <Pill tone="success" icon={Check} label={formatDay(earnedAt)} />
      ) : (
        <View style={styles.progress}>
          <ProgressBar label={title} value={progress} max={target} />
          <View style={styles.progressText}>
            <Icon icon={Lock} size={12} tone="secondary" />
            <Text variant="captionStrong" tone="secondary">
              {progressText}
            </Text>
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  texts: { flexGrow: 1, alignSelf: 'stretch', gap: 2 },
  progress: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs },
  progressText: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
