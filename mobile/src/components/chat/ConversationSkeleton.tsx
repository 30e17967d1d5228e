import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius } from '../../constants/theme';
import { Skeleton, SkeletonGroup } from '../ui';

export function ConversationSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width={64} style={styles.day} />
      <Skeleton width="70%" height={76} radius={radius.card} style={styles.outgoing} />
      <Skeleton width="78%" height={96} radius={radius.card} />
      <Skeleton width="52%" height={56} radius={radius.card} />
      <Skeleton width="44%" height={56} radius={radius.card} style={styles.outgoing} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'center' },
  outgoing: { alignSelf: 'flex-end' },
});
