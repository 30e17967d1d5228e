import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '../../../components/ui';
import { radius } from '../../../constants/theme';

const CARD_COUNT = 4;

export function OrdersSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View style={styles.row}>
            <Skeleton width="48%" height={18} />
            <Skeleton width={72} height={22} radius={radius.full} />
          </View>
          <Skeleton width="70%" height={12} />
          <View style={styles.row}>
            <Skeleton width="34%" />
            <Skeleton width={120} height={40} radius={radius.full} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
