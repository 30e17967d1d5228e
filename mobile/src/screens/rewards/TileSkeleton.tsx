import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/ui';
import { radius, spacing } from '../../constants/theme';

type TileSkeletonProps = { tileHeight: number };

/** The shape of the dashboard and of the badge grid: four tiles above a full-width card. */
export function TileSkeleton({ tileHeight }: TileSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {[0, 1].map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <Skeleton height={tileHeight} radius={radius.card} style={styles.tile} />
          <Skeleton height={tileHeight} radius={radius.card} style={styles.tile} />
        </View>
      ))}
      <Skeleton height={210} radius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1 },
});
