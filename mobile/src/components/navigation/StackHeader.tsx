import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TARGET_SIZE, radius, spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { Gradient } from '../ui/Gradient';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

type StackHeaderProps = {
  title: string;
  subtitle?: string;
  /** One icon button. */
  right?: ReactNode;
  /** Defaults to going back. The button is absent when there is no screen to go back to. */
  onBack?: () => void;
  /** Lets the content start behind the rounded corners, for a full-width map or camera view. */
  overlap?: boolean;
  children?: ReactNode;
};

export function StackHeader({
  title,
  subtitle,
  right,
  onBack,
  overlap = false,
  children,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const goBack = onBack ?? (navigation.canGoBack() ? () => navigation.goBack() : undefined);
  return (
    <Gradient
      style={[styles.header, overlap && styles.overlap, { paddingTop: insets.top + spacing.sm }]}
    >
      <View style={styles.row}>
        <View style={styles.side}>
          {goBack && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              variant="onPrimary"
              onPress={goBack}
            />
          )}
        </View>
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="section"
            tone="onPrimary"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              weight="medium"
              tone="onPrimary"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.side}>{right}</View>
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  overlap: { marginBottom: -radius.sheet },
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  side: { minWidth: MIN_TARGET_SIZE, flexDirection: 'row' },
  titles: { flex: 1, gap: 1 },
  content: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.xs },
});
