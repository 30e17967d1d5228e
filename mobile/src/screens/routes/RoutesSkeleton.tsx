import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '../../components/ui';
import { spacing } from '../../constants/theme';

import { ROUTE_PREVIEW_HEIGHT } from './RouteCard';

export function RoutesSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width={130} height={19} />
      {['first', 'second'].map((key) => (
        <Card key={key} flush>
          <Skeleton height={ROUTE_PREVIEW_HEIGHT} radius={0} />
          <View style={styles.body}>
            <Skeleton width="45%" height={18} />
            <Skeleton width="75%" height={14} />
            <Skeleton width="70%" height={28} radius={14} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
});
