import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon, Text } from '../../components/ui';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { createStyles } from '../../context/ThemeContext';
import { useMyDeliveries } from '../../hooks/queries/deliveries';

/** Opens the collected delivery, or their list when there are several. */
export function InProgressBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const deliveries = useMyDeliveries('in_progress').data?.results ?? [];
  const [firstDelivery] = deliveries;
  if (!firstDelivery) return null;

  const openDeliveries = () =>
    deliveries.length === 1
      ? navigation.navigate('ActiveDelivery', { deliveryId: firstDelivery.id })
      : navigation.navigate('DelivererTabs', {
          screen: 'Deliveries',
          params: { tab: 'in_progress' },
        });

  return (
    <Pressable
      role="button"
      onPress={openDeliveries}
      style={({ pressed }) => [styles.banner, pressed && styles.pressed]}
    >
      <Icon icon={Car} tone="accent" />
      <Text variant="smallStrong" tone="accent" numberOfLines={1} style={styles.label}>
        {t('home.inProgress', { count: deliveries.length, town: firstDelivery.town })}
      </Text>
      <Icon icon={ChevronRight} tone="accent" />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.accent.tint,
  },
  pressed: { opacity: 0.7 },
  label: { flex: 1 },
}));
