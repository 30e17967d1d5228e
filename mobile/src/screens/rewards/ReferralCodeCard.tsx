import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, Text } from '../../components/ui';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { useUser } from '../../context/SessionContext';
import { createStyles } from '../../context/ThemeContext';

import { useReferralCodeActions } from './useReferralCodeActions';

export function ReferralCodeCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { referralCode } = useUser();
  const { copyCode, shareCode } = useReferralCodeActions();

  return (
    <Card>
      <View>
        <Text role="heading" variant="cardTitle">
          {t('rewards.code.title')}
        </Text>
        <Text variant="small" tone="secondary">
          {t('rewards.code.subtitle')}
        </Text>
      </View>
      <View style={styles.codeBox}>
        <Text
          selectable
          variant="section"
          weight="bold"
          tone="primary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.code}
        >
          {referralCode}
        </Text>
        <IconButton icon={Copy} label={t('rewards.code.copy')} onPress={copyCode} />
        <IconButton icon={Share2} label={t('rewards.code.share')} onPress={shareCode} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  codeBox: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary.text,
    borderRadius: radius.tile,
    backgroundColor: colors.primary.tint,
  },
  code: { flex: 1, letterSpacing: 2.5 },
}));
