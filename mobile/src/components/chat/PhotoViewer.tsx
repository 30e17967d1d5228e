import { Image, type ImageSource } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fixedColors } from '../../constants/colors';
import { spacing } from '../../constants/theme';
import { IconButton } from '../ui';

const MAX_SCALE = 4;

type PhotoViewerProps = { source: ImageSource; onClose: () => void };

/** A full-screen photo that zooms with a pinch and moves with a drag. */
export function PhotoViewer({ source, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function moveBy(changeX: number, changeY: number): void {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    offsetX.set(clamp(offsetX.get() + changeX, -width * overflow, width * overflow));
    offsetY.set(clamp(offsetY.get() + changeY, -height * overflow, height * overflow));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    moveBy(0, 0);
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => moveBy(changeX, changeY));

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={t('help.photo.label')}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
          <Animated.View style={[styles.photo, animatedStyle]}>
            <Image
              accessible
              source={source}
              accessibilityLabel={t('help.photo.label')}
              cachePolicy="memory"
              contentFit="contain"
              allowDownscaling={false}
              style={styles.photo}
            />
          </Animated.View>
        </GestureDetector>
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="onPrimary"
          onPress={onClose}
          style={[styles.closeButton, { top: insets.top + spacing.sm }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: fixedColors.black },
  photo: { flex: 1 },
  closeButton: { position: 'absolute', right: spacing.lg, backgroundColor: fixedColors.ink },
});
