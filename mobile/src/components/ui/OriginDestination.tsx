import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createStyles, useTheme } from '../../context/ThemeContext';

import { Text } from './Text';

const MARKER_SIZE = 12;
const MARKER_OFFSET = 5;

type Stop = { title: string; subtitle?: string };

type OriginDestinationProps = {
  origin: Stop;
  destination: Stop;
  /** Shown beside the origin only, so that a long town name keeps the full width. */
  right?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function OriginDestination({
  origin,
  destination,
  right,
  style,
}: OriginDestinationProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  const renderTexts = ({ title, subtitle }: Stop) => (
    <>
      <Text variant="bodyStrong">{title}</Text>
      {subtitle ? (
        <Text variant="small" tone="secondary">
          {subtitle}
        </Text>
      ) : null}
    </>
  );

  return (
    <View style={style}>
      <View style={styles.stop}>
        <View style={styles.marker} />
        <View aria-hidden style={styles.connector}>
          <Svg width={2} height="100%">
            <Line
              x1={1}
              y1={0}
              x2={1}
              y2="100%"
              stroke={colors.primary.text}
              strokeWidth={2}
              strokeDasharray="5 4"
            />
          </Svg>
        </View>
        <View style={[styles.texts, styles.originTexts]}>{renderTexts(origin)}</View>
        {right}
      </View>
      <View style={styles.stop}>
        <View style={[styles.marker, styles.destinationMarker]} />
        <View style={styles.texts}>{renderTexts(destination)}</View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  stop: { flexDirection: 'row', gap: spacing.md },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginTop: MARKER_OFFSET,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.primary.text,
  },
  destinationMarker: { backgroundColor: colors.primary.text },
  connector: {
    position: 'absolute',
    top: MARKER_OFFSET + MARKER_SIZE + 3,
    bottom: 3 - MARKER_OFFSET,
    left: MARKER_SIZE / 2 - 1,
    width: 2,
  },
  texts: { flex: 1 },
  originTexts: { paddingBottom: 10 },
}));
