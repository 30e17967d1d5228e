import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { createStyles, useTheme } from '../../context/ThemeContext';

import { Text } from './Text';

const MAX_COUNT = 99;

type CounterProps = { count: number; tone?: Tone };

/** An unread count. Renders nothing when `count` is 0. */
export function Counter({ count, tone = 'error' }: CounterProps): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.counter, { backgroundColor: colors[tone].solid }]}>
      <Text variant="captionStrong" tone="onPrimary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  counter: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.full,
  },
}));
