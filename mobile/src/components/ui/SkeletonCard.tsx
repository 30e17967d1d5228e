import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Skeleton } from './Skeleton';

export function SkeletonCard(): ReactElement {
  return (
    <Card>
      <Skeleton width="45%" />
      <View style={styles.row}>
        <View style={styles.lines}>
          <Skeleton width="75%" height={16} />
          <Skeleton width="90%" height={12} />
          <Skeleton width="60%" height={16} />
          <Skeleton width="80%" height={12} />
        </View>
        <Skeleton width={68} height={28} />
      </View>
      <Divider />
      <Skeleton width="70%" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxl, paddingTop: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
});
