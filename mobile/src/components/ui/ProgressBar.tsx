import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { createStyles, useTheme } from '../../context/ThemeContext';

type ProgressBarProps = {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  tone?: Tone;
};

export function ProgressBar({
  label,
  value,
  max,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = max > 0 ? Math.round(Math.min(value / max, 1) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[tone].text }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: radius.full,
    backgroundColor: colors.muted,
  },
  fill: { height: '100%', borderRadius: radius.full },
}));
