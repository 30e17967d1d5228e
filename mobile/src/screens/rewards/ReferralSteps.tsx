import Gift from 'lucide-react-native/icons/gift';
import Send from 'lucide-react-native/icons/send';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconTile, SectionTitle, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';

const STEPS = [
  { name: 'share', icon: Send, tone: 'primary' },
  { name: 'signUp', icon: UserPlus, tone: 'accent' },
  { name: 'earn', icon: Gift, tone: 'success' },
] as const;

export function ReferralSteps(): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <SectionTitle title={t('rewards.referrals.steps.title')} />
      {STEPS.map(({ name, icon, tone }) => (
        <View key={name} style={styles.step}>
          <IconTile icon={icon} tone={tone} size={36} round />
          <Text variant="small" style={styles.text}>
            {t(`rewards.referrals.steps.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
