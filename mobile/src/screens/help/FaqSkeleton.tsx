import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup, Skeleton, SkeletonGroup } from '../../components/ui';
import { spacing } from '../../constants/theme';

const QUESTION_WIDTHS = ['64%', '72%', '56%', '78%', '68%', '60%', '74%'] as const;

export function FaqSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="48%" height={24} />
      <RowGroup>
        {QUESTION_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} style={styles.question} />
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  question: { marginHorizontal: spacing.lg, marginVertical: spacing.xl },
});
