import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

type FactRowProps = {
  facts: readonly { icon: LucideIcon; label: string }[];
  style?: StyleProp<ViewStyle>;
};

/** Short facts with an icon each, wrapping onto more lines when needed. */
export function FactRow({ facts, style }: FactRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {facts.map(({ icon, label }) => (
        <View key={label} style={styles.fact}>
          <Icon icon={icon} size="sm" tone="secondary" />
          <Text variant="small" weight="medium" style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
