import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '../../constants/colors';
import { spacing } from '../../constants/theme';
import { createStyles } from '../../context/ThemeContext';

import { FadeInView } from './FadeInView';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { toneIcons } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

export type ToastProps = { message: string; tone: Tone };

/** The view behind `useToast()`. It covers the header, clear of the footer and the keyboard. */
export function Toast({ message, tone }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <FadeInView
      accessible
      role="alert"
      offsetY={-spacing.lg}
      style={[styles.toast, { top: insets.top + spacing.sm }]}
    >
      <IconTile icon={toneIcons[tone]} tone={tone} size={36} round />
      <Text variant="smallStrong" style={styles.message}>
        {message}
      </Text>
    </FadeInView>
  );
}

const useStyles = createStyles(({ colors, radius, shadows }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
