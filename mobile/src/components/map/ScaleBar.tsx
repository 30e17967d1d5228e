import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';
import { formatKm } from '../../utils/numbers';
import { Text } from '../ui/Text';

import { convertKmToPoints, type Camera } from './camera';

const LENGTHS_KM = [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
const MIN_WIDTH = 44;

/** Gives a sense of distance to someone who places a pin on a map without streets. */
export function ScaleBar({ camera, lat }: { camera: Camera; lat: number }): ReactElement | null {
  const styles = useStyles();
  const km = LENGTHS_KM.find((length) => convertKmToPoints(camera, length, lat) >= MIN_WIDTH);
  if (km === undefined) return null;
  return (
    <View aria-hidden style={styles.container}>
      <Text variant="captionStrong" tone="secondary">
        {formatKm(km)}
      </Text>
      <View style={[styles.bar, { width: convertKmToPoints(camera, km, lat) }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: { position: 'absolute', left: spacing.lg, bottom: spacing.md, pointerEvents: 'none' },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: colors.textSecondary },
}));
