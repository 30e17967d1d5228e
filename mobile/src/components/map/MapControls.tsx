import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MARKER_SHADOW } from '../../constants/mapColors';
import { MIN_TARGET_SIZE, spacing } from '../../constants/theme';
import { createStyles } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';

import type { Box } from './layout';
import type { MapInsets } from './types';
import { useMapColors } from './useMapColors';

type MapControlsProps = {
  insets?: Partial<MapInsets>;
  onZoom: (factor: number) => void;
  /** Shows the recentre button. */
  onRecenter?: () => void;
};

const ZOOM_FACTOR = 2;
const MARGIN = spacing.sm;

/** Returns the area that the controls cover on a map of `mapWidth`. */
export function getControlsBox(mapWidth: number, insets: Partial<MapInsets> = {}): Box {
  return {
    left: mapWidth - (insets.right ?? 0) - MARGIN - MIN_TARGET_SIZE,
    top: (insets.top ?? 0) + MARGIN,
    width: MIN_TARGET_SIZE,
    height: 3 * MIN_TARGET_SIZE,
  };
}

export function MapControls({ insets = {}, onZoom, onRecenter }: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useMapColors();
  const controls = [
    { icon: Plus, label: t('map.zoomIn'), onPress: () => onZoom(ZOOM_FACTOR) },
    { icon: Minus, label: t('map.zoomOut'), onPress: () => onZoom(1 / ZOOM_FACTOR) },
    ...(onRecenter ? [{ icon: Scan, label: t('map.recenter'), onPress: onRecenter }] : []),
  ];
  return (
    <View style={[styles.controls, { top: insets.top ?? 0, right: insets.right ?? 0 }]}>
      {controls.map(({ icon, label, onPress }) => (
        <PressableScale key={label} aria-label={label} onPress={onPress} style={styles.target}>
          <View style={[styles.circle, { backgroundColor: colors.bubble }]}>
            <Icon icon={icon} size={18} />
          </View>
        </PressableScale>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ radius }) => ({
  controls: { position: 'absolute', zIndex: 5, margin: MARGIN },
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    boxShadow: MARKER_SHADOW,
  },
}));
