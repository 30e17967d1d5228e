import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { Gradient } from '../ui';

/** A screen without a header, on the brand gradient: centred content above its `actions`. */
export function CelebrationScreen({
  actions,
  children,
}: PropsWithChildren<{ actions: ReactNode }>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Gradient
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.sm }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
