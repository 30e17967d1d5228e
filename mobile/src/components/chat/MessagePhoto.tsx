import { Image, type ImageSource } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TRANSITION_DURATION_MS } from '../../constants/theme';
import { createStyles } from '../../context/ThemeContext';
import { Icon, PressableScale, Text } from '../ui';

import { PhotoViewer } from './PhotoViewer';

export function MessagePhoto({ source }: { source: ImageSource }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <PressableScale onPress={() => setHasFailed(false)} style={styles.frame}>
        <Icon icon={ImageOff} size="lg" tone="secondary" />
        <Text variant="small" tone="secondary" align="center">
          {t('help.photo.loadFailed')}
        </Text>
      </PressableScale>
    );
  }
  return (
    <>
      <PressableScale
        aria-label={t('help.photo.open')}
        onPress={() => setIsViewerOpen(true)}
        style={styles.frame}
      >
        <Image
          source={source}
          accessibilityLabel={t('help.photo.label')}
          // A disk cache would outlive the session.
          cachePolicy="memory"
          transition={TRANSITION_DURATION_MS}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      </PressableScale>
      {isViewerOpen && <PhotoViewer source={source} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.inset,
  },
}));
