import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/theme';
import { createStyles } from '../../context/ThemeContext';

import { FadeInView } from './FadeInView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

export type SheetProps = PropsWithChildren<{
  visible: boolean;
  title: string;
  onClose: () => void;
}>;

/** A modal bottom sheet. It does not avoid the keyboard, so forms belong on screens. */
export function Sheet({ visible, title, onClose, children }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!visible) {
    return null;
  }
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <FadeInView style={styles.backdrop}>
        <FadeInView offsetY={spacing.xxxl} style={styles.sheet} onAccessibilityEscape={onClose}>
          <View style={styles.header}>
            <Text role="heading" variant="section" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} variant="neutral" onPress={onClose} />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {children}
          </ScrollView>
        </FadeInView>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </FadeInView>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    zIndex: 1,
    maxHeight: '85%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.xl },
}));
