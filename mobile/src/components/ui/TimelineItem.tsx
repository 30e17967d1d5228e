import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';

type TimelineItemProps = PropsWithChildren<{
  marker: ReactNode;
  /** The line down to the next item. */
  connector: 'plain' | 'done' | 'none';
}>;

/** One entry of a vertical timeline. Its parent has the role 'list'. */
export function TimelineItem({ marker, connector, children }: TimelineItemProps): ReactElement {
  const styles = useStyles();
  const hasConnector = connector !== 'none';
  return (
    <View accessible role="listitem" style={styles.item}>
      <View style={styles.track}>
        {marker}
        {hasConnector && (
          <View style={[styles.connector, connector === 'done' && styles.doneConnector]} />
        )}
      </View>
      <View style={[styles.texts, hasConnector && styles.spacedTexts]}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  item: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.divider },
  doneConnector: { backgroundColor: colors.success.text },
  texts: { flex: 1, gap: 1 },
  spacedTexts: { paddingBottom: spacing.lg },
}));
