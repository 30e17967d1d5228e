import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createStyles, useTheme } from '../../context/ThemeContext';

const NOTCH_SIZE = 16;

/** A dashed divider with a notch at each end, for the full width of a flush card. */
export function Perforation(): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.notch} />
      <View style={styles.line}>
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={colors.divider}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
      </View>
      <View style={styles.notch} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    margin: -NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
  line: { flex: 1 },
}));
