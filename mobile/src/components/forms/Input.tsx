import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { fontFamilies, MAX_FONT_SCALE } from '../../constants/typography';
import { createStyles, useTheme } from '../../context/ThemeContext';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

import { useInputStyles } from './inputStyles';

export type InputProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  /** A unit, shown after the text. */
  suffix?: string;
  invalid?: boolean;
};

/** A text input that is not bound to a form. `secureTextEntry` adds a show-password button. */
export function Input({
  icon,
  suffix,
  invalid = false,
  secureTextEntry,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View
      style={[
        inputStyles.box,
        isFocused && inputStyles.focused,
        invalid && inputStyles.invalid,
        isFocused && invalid && inputStyles.focusedInvalid,
        (props.readOnly || props.editable === false) && inputStyles.disabled,
      ]}
    >
      {icon && <Icon icon={icon} tone="secondary" />}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
        {...props}
        secureTextEntry={secureTextEntry && !isRevealed}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline]}
      />
      {suffix ? (
        <Text variant="bodyStrong" tone="secondary">
          {suffix}
        </Text>
      ) : null}
      {secureTextEntry && (
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'common.form.hidePassword' : 'common.form.showPassword')}
          variant="neutral"
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 54,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, maxHeight: 180, paddingVertical: 14, textAlignVertical: 'top' },
  toggle: { marginRight: -spacing.sm },
}));
