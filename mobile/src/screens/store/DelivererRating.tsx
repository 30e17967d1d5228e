import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { formatRating } from '../../utils/numbers';

/** A deliverer's average rating, or a dash before the first one. */
export function DelivererRating({ rating }: { rating: number | null }): ReactElement {
  const { t } = useTranslation();
  if (rating === null) {
    return (
      <View accessible role="img" aria-label={t('store.order.newDeliverer')} style={styles.rating}>
        <Icon icon={Star} size="sm" tone="secondary" />
        <Text variant="small" tone="secondary">
          –
        </Text>
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stars.rating', { rating: formatRating(rating) })}
      style={styles.rating}
    >
      <Icon icon={Star} size="sm" tone="warning" />
      <Text variant="small">{formatRating(rating)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
