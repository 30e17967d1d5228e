import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, SectionTitle, Text } from '../../components/ui';
import type { Badge } from '../../hooks/queries/rewards';

import { BadgeArtwork } from './artwork/BadgeArtwork';
import { countEarnedBadges } from './badgeState';

export function BadgesCard({ badges }: { badges: Badge[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('rewards.badges.title');
  const progress = t('rewards.badges.progress', {
    progress: countEarnedBadges(badges),
    target: badges.length,
  });

  return (
    <Card aria-label={`${title}, ${progress}`} onPress={() => navigation.navigate('Badges')}>
      <SectionTitle
        title={title}
        right={
          <Text variant="smallStrong" tone="primary">
            {progress}
          </Text>
        }
      />
      <View style={styles.row}>
        {badges.map((badge) => (
          <BadgeArtwork key={badge.code} badge={badge} size={54} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
