import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { formatRating } from '../../utils/numbers';

import { Icon } from './Icon';

export const STAR_VALUES = [1, 2, 3, 4, 5];

type StarsProps = { rating: number; size?: number };

/** Five stars, filled up to `rating` rounded to the nearest integer. */
export function Stars({ rating, size = 16 }: StarsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stars.rating', { rating: formatRating(rating) })}
      style={styles.row}
    >
      {STAR_VALUES.map((value) => {
        const isFilled = value <= Math.round(rating);
        return (
          <Icon
            key={value}
            icon={Star}
            size={size}
            color={isFilled ? colors.star : colors.inputBorder}
            filled={isFilled}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 2 } });
