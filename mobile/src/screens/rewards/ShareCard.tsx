import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient, Logo, Text } from '../../components/ui';
import { radius, spacing } from '../../constants/theme';
import { welcomeColors } from '../../constants/welcomeColors';
import { useUser } from '../../context/SessionContext';

// The 4:5 format, which social networks show without cropping.
export const SHARE_CARD_WIDTH = 360;
const SHARE_CARD_HEIGHT = 450;

type ShareCardProps = PropsWithChildren<{ ref: Ref<View> }>;

/**
 * The frame of a shared image. Render it before an opaque screen, which hides it until capture.
 * Its size is fixed, so its text must not scale with the system setting.
 */
export function ShareCard({ ref, children }: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const { referralCode } = useUser();

  return (
    <View ref={ref} aria-hidden collapsable={false} style={styles.card}>
      <Gradient style={styles.background}>
        <Logo size={20} />
        <View style={styles.content}>{children}</View>
        <View style={styles.invitation}>
          <Text allowFontScaling={false} variant="captionStrong" style={styles.offer}>
            {t('rewards.share.offer')}
          </Text>
          <Text allowFontScaling={false} variant="cardTitle" weight="bold" style={styles.code}>
            {referralCode}
          </Text>
        </View>
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', width: SHARE_CARD_WIDTH, height: SHARE_CARD_HEIGHT },
  background: { flex: 1, padding: spacing.xl },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  invitation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: welcomeColors.white,
  },
  offer: { flex: 1, color: welcomeColors.ink },
  code: { color: welcomeColors.blue, letterSpacing: 1 },
});
