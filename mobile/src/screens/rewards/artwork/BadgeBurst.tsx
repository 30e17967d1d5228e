import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { Badge } from '../../../hooks/queries/rewards';

import { BadgeArtwork } from './BadgeArtwork';
import { Confetti } from './Confetti';

const BADGE_SIZE_RATIO = 0.56;

type BadgeBurstProps = { badge: Badge; size: number };

/** The badge scales up inside its confetti. Reanimated skips that when the system reduces motion. */
export function BadgeBurst({ badge, size }: BadgeBurstProps): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withSpring(1, { duration: 700, dampingRatio: 0.55 }));
  }, [progress]);

  const confettiStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 40}deg` }],
  }));
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.5 + progress.get() / 2 }],
  }));

  return (
    <View aria-hidden style={styles.burst}>
      <Animated.View style={confettiStyle}>
        <Confetti size={size} />
      </Animated.View>
      <Animated.View style={[styles.badge, badgeStyle]}>
        <BadgeArtwork badge={badge} size={size * BADGE_SIZE_RATIO} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  burst: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute' },
});
