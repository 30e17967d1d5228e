import type { ReactElement } from 'react';

import { RowGroup } from './RowGroup';
import { SkeletonCard } from './SkeletonCard';
import { SkeletonGroup } from './SkeletonGroup';
import { SkeletonRow } from './SkeletonRow';

type SkeletonListProps = { variant?: 'card' | 'row'; count?: number };

export function SkeletonList({ variant = 'card', count = 3 }: SkeletonListProps): ReactElement {
  const Item = variant === 'card' ? SkeletonCard : SkeletonRow;
  const items = Array.from({ length: count }, (_, index) => <Item key={index} />);
  return <SkeletonGroup>{variant === 'card' ? items : <RowGroup>{items}</RowGroup>}</SkeletonGroup>;
}
