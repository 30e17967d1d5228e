import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, IconTile, PressableScale, Text } from '../../components/ui';
import { createStyles } from '../../context/ThemeContext';
import type { Schema } from '../../services/api';

type InProgressShortcutProps = {
  delivery: Schema<'DelivererDelivery'>;
  style?: StyleProp<ViewStyle>;
};

export function InProgressShortcut({ delivery, style }: InProgressShortcutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <PressableScale
      onPress={() => navigation.navigate('ActiveDelivery', { deliveryId: delivery.id })}
      style={[styles.shortcut, style]}
    >
      <IconTile solid round icon={Car} tone="accent" size={36} />
      <View style={styles.texts}>
        <Text variant="smallStrong" tone="accent">
          {t('home.inProgress.title')}
        </Text>
        <Text variant="small" numberOfLines={1}>
          {t('home.inProgress.summary', { store: delivery.store.name, town: delivery.town })}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="accent" />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.accent.tint,
  },
  texts: { flex: 1 },
}));
