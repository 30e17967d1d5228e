import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../../constants/theme';

type FadeInViewProps = ViewProps & {
  /** The vertical distance, in points, from which the view slides into position. */
  offsetY?: number;
};

/** Fades in on mount. Reanimated skips the animation when the system reduces motion. */
export function FadeInView({ offsetY = 0, style, ...props }: FadeInViewProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: TRANSITION_DURATION_MS }));
  }, [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));

  return <Animated.View {...props} style={[style, animatedStyle]} />;
}
