import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from '../../constants/colors';
import { createStyles } from '../../context/ThemeContext';

import { Button, type ButtonVariant } from './Button';
import { FadeInView } from './FadeInView';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { toneIcons } from './toneIcons';

export type DialogContent = { title: string; message?: string; tone?: Tone; icon?: LucideIcon };

type DialogProps = DialogContent & {
  actions: { label: string; variant: ButtonVariant; onPress: () => void }[];
  onDismiss: () => void;
};

/** The view behind `useDialog()`. */
export function Dialog({
  title,
  message,
  tone = 'primary',
  icon = toneIcons[tone],
  actions,
  onDismiss,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onRequestClose={onDismiss}>
      <FadeInView
        style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.dialog} onAccessibilityEscape={onDismiss}>
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <IconTile icon={icon} tone={tone} size={64} round />
            <Text role="heading" variant="section" align="center" style={styles.title}>
              {title}
            </Text>
            {message ? (
              <Text tone="secondary" align="center">
                {message}
              </Text>
            ) : null}
            <View style={styles.actions}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
            </View>
          </ScrollView>
        </View>
      </FadeInView>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '94%',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl },
  title: { marginTop: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.lg },
}));
