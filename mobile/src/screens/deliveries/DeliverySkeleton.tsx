import type { ReactElement } from 'react';

import { Card, Skeleton, SkeletonGroup } from '../../components/ui';
import { radius } from '../../constants/theme';

export function DeliverySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={200} radius={radius.card} />
      <Card>
        <Skeleton width="35%" height={28} />
        <Skeleton width="55%" />
        <Skeleton height={36} />
      </Card>
      <Card>
        <Skeleton width="60%" />
        <Skeleton width="80%" />
        <Skeleton width="45%" />
      </Card>
    </SkeletonGroup>
  );
}
