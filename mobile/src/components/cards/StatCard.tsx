import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

type StatCardProps = { label: string; value: string; icon: LucideIcon; tone?: Tone };

/** One figure with its label. Cards in a row share its width equally. */
export function StatCard({ label, value, icon, tone }: StatCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <Text
          variant="overline"
          tone="secondary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
        <IconTile icon={icon} tone={tone} size={32} />
      </View>
      <Text variant="title" weight="extrabold" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'space-between',
    gap: 2,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
