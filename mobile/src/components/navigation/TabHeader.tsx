import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { createStyles } from '../../context/ThemeContext';
import { Text } from '../ui/Text';

type TabHeaderProps = {
  title: string;
  /** Icon buttons, shown after the title. */
  actions?: ReactNode;
  /** Chips, a search field or a hero, shown below the title. */
  children?: ReactNode;
};

export function TabHeader({ title, actions, children }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="title"
          tone="onPrimary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: 6,
    backgroundColor: colors.header,
  },
  titleRow: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  content: { gap: spacing.md, paddingVertical: 6 },
}));
