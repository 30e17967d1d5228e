import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

import { Text } from './Text';

type StatRowProps = { stats: readonly { label: string; value: string }[] };

/** Figures side by side, each below its label. */
export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant="overline" tone="secondary">
            {label}
          </Text>
          <Text variant="bodyStrong">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.md },
  stat: { maxWidth: '100%', gap: 2 },
});
