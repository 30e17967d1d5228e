import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants/theme';
import { fontFamilies, MAX_FONT_SCALE } from '../../constants/typography';
import { createStyles, useTheme } from '../../context/ThemeContext';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

type SearchFieldProps = Omit<TextInputProps, 'style'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  onHeader?: boolean;
};

export function SearchField({ onHeader = false, ...props }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.field, !onHeader && styles.bordered]}>
      <Icon icon={Search} tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          variant="neutral"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  bordered: { borderWidth: 1, borderColor: colors.inputBorder },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
