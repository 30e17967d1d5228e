import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../ui/Text';

import type { PlacedLabel } from './layout';
import { useMapColors } from './useMapColors';

/** The box's width is an estimate, so the text may spill this far on each side. */
const WIDTH_TOLERANCE = 16;

export function TownLabel({ label }: { label: PlacedLabel }): ReactElement {
  const colors = useMapColors();
  const { text, fontSize, box } = label;
  return (
    <Text
      weight={fontSize > 12 ? 'semibold' : 'medium'}
      align="center"
      numberOfLines={1}
      allowFontScaling={false}
      selectable={false}
      style={[
        styles.label,
        {
          left: box.left - WIDTH_TOLERANCE,
          top: box.top,
          width: box.width + 2 * WIDTH_TOLERANCE,
          fontSize,
          lineHeight: box.height,
          color: colors.label,
        },
      ]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
