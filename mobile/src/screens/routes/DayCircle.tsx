import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/ui';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { createStyles } from '../../context/ThemeContext';
import { formatWeekday } from '../../utils/plainDates';

/** Monday is 0. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

type DayCircleProps = { day: number; size: number; isSelected: boolean };

export function DayCircle({ day, size, isSelected }: DayCircleProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isSelected && styles.selected, { width: size, height: size }]}>
      <Text
        variant={size > 32 ? 'smallStrong' : 'captionStrong'}
        tone={isSelected ? 'onPrimary' : 'secondary'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {formatWeekday(day, 'narrow')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.neutral.tint,
  },
  selected: { backgroundColor: colors.primary.solid },
}));
