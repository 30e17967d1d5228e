import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '../../constants/colors';
import { createStyles, useTheme } from '../../context/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';

type PillProps = { label: string; tone?: Tone; icon?: LucideIcon; style?: StyleProp<ViewStyle> };

/** A status label. It is not pressable: see `Chip`. */
export function Pill({ label, tone = 'primary', icon, style }: PillProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: colors[tone].tint }]}>
        {icon && <Icon icon={icon} size={14} tone={tone} />}
        <Text variant="captionStrong" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  // The row keeps the pill at its content width inside a column that stretches its children.
  container: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
}));
