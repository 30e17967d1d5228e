import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { spacing } from '../../constants/theme';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

type StatCardProps = { label: string; value: string; icon: LucideIcon; tone?: Tone };

/** One figure with its label. Cards in a row share its width equally. */
export function StatCard({ label, value, icon, tone }: StatCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <View style={styles.row}>
        <Text variant="title" weight="extrabold">
          {value}
        </Text>
        <IconTile icon={icon} tone={tone} size={32} />
      </View>
      <Text variant="overline" tone="secondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2 },
  // The icon moves above a value that is too wide to share its line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
