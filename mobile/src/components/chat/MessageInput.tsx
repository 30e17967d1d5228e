import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants/theme';
import { MAX_FONT_SCALE, typography } from '../../constants/typography';
import { createStyles, useTheme } from '../../context/ThemeContext';
import { Text } from '../ui';

const MAX_MESSAGE_LENGTH = 2000;
const MAX_HEIGHT = 136;

type MessageInputProps = Pick<TextInputProps, 'value' | 'onChangeText' | 'onFocus'>;

/** Takes its height from an invisible copy of its text, so it also shrinks when it is cleared. */
export function MessageInput(props: MessageInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const placeholder = t('help.composer.placeholder');
  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.invisible}>
        <Text style={styles.text}>{`${props.value || placeholder} `}</Text>
      </View>
      <TextInput
        multiline
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_MESSAGE_LENGTH}
        {...props}
        style={[styles.text, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  field: {
    flex: 1,
    maxHeight: MAX_HEIGHT,
    overflow: 'hidden',
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.neutral.tint,
  },
  invisible: { opacity: 0 },
  text: { ...typography.body, lineHeight: 22, paddingHorizontal: spacing.lg, paddingVertical: 11 },
  input: {
    position: 'absolute',
    inset: 0,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
