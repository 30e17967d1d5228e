import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../constants/theme';

import { Skeleton } from './Skeleton';

export function SkeletonRow(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={44} height={44} radius={radius.tile} />
      <View style={styles.lines}>
        <Skeleton width="55%" />
        <Skeleton width="80%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  lines: { flex: 1, gap: spacing.sm },
});
