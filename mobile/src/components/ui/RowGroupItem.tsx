import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';

type RowGroupItemProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean }>;

/** One row of a `RowGroup`, for virtualized lists, where the rows have no common parent. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

// A border replaces the card's shadow, which would fall on the adjacent rows.
const useStyles = createStyles(({ colors, radius }) => ({
  item: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
