import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

import { Text, type TextTone } from './Text';

type DetailRowProps = { label: string; value: string; valueTone?: TextTone };

/** A label and its value on one line, for a summary inside a card. */
export function DetailRow({ label, value, valueTone }: DetailRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Text variant="small" tone="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="smallStrong" tone={valueTone} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  label: { maxWidth: '60%' },
  value: { flex: 1 },
});
