import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '../../constants/colors';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { createStyles, useTheme } from '../../context/ThemeContext';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { toneIcons } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

type NoticeProps = {
  message: string;
  title?: string;
  /** An 'error' notice is announced to screen readers. */
  tone?: Tone | 'info';
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
  style,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const colorTone = tone === 'info' ? 'primary' : tone;
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[colorTone].tint }, style]}
    >
      <Icon icon={icon ?? toneIcons[colorTone]} tone={colorTone} />
      <View style={styles.body}>
        <View style={styles.texts}>
          {title ? (
            <Text variant="smallStrong" tone={colorTone}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" tone={colorTone}>
            {message}
          </Text>
        </View>
        {action && (
          <PressableScale onPress={() => action.onPress()} style={styles.action}>
            <Text variant="smallStrong" tone={colorTone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </PressableScale>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radius }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.tile,
  },
  // The action stays beside a short message and wraps below a long one.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: 2 },
  actionLabel: { textDecorationLine: 'underline' },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
}));
