import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { STAR_VALUES } from './Stars';

type StarsInputProps = {
  /** The accessible name of the group. */
  label: string;
  /** 1 to 5, or 0 before a choice. */
  value: number;
  onChange: (value: number) => void;
};

export function StarsInput({ label, value, onChange }: StarsInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {STAR_VALUES.map((count) => (
        <PressableScale
          key={count}
          role="radio"
          aria-label={t('common.stars.option', { count })}
          aria-checked={count === value}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          <Icon
            icon={Star}
            size={32}
            color={count <= value ? colors.star : colors.inputBorder}
            filled={count <= value}
          />
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  star: { padding: spacing.sm },
});
