import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { Text } from '../ui/Text';

import { FieldError } from './FieldError';
import type { FieldProps } from './fieldProps';
import { useInputStyles } from './inputStyles';

type CodeFieldProps<Values extends FieldValues, Output> = Pick<
  FieldProps<Values, Output>,
  'control' | 'name' | 'label'
> & {
  length: number;
  /** Called when the last digit is typed or pasted. */
  onComplete?: (code: string) => void;
  /** Offers the code of an SMS that this phone received. Defaults to true. */
  smsAutofill?: boolean;
  autoFocus?: boolean;
  disabled?: boolean;
};

/** Returns the run of exactly `length` digits in a pasted message, or else the first digits. */
function extractCode(text: string, length: number): string {
  const exactRun = text.match(/\d+/g)?.find((run) => run.length === length);
  return exactRun ?? text.replace(/\D/g, '').slice(0, length);
}

/** One cell per digit, under a single invisible input. `label` is its accessible name. */
export function CodeField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  length,
  onComplete,
  smsAutofill = true,
  autoFocus,
  disabled = false,
}: CodeFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref: registerInput, ...field },
    fieldState,
  } = useController({ control, name });
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const code: string = field.value ?? '';
  const focusedIndex = isFocused && !disabled ? Math.min(code.length, length - 1) : -1;

  const changeCode = (text: string) => {
    const nextCode = extractCode(text, length);
    field.onChange(nextCode);
    if (nextCode.length === length && nextCode !== code) {
      onComplete?.(nextCode);
    }
  };

  return (
    <View style={styles.field}>
      <View style={styles.control}>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.cell,
                index === focusedIndex && inputStyles.focused,
                fieldState.invalid && inputStyles.invalid,
                index === focusedIndex && fieldState.invalid && inputStyles.focusedInvalid,
                disabled && inputStyles.disabled,
              ]}
            >
              <Text variant="hero" weight="bold" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={registerInput}
          aria-label={label}
          value={code}
          onChangeText={changeCode}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          inputMode="numeric"
          autoComplete={smsAutofill ? 'one-time-code' : 'off'}
          textContentType={smsAutofill ? 'oneTimeCode' : 'none'}
          autoFocus={autoFocus}
          editable={!disabled}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.md },
  control: { alignSelf: 'stretch' },
  cells: { flexDirection: 'row', justifyContent: 'center', gap: 10 },
  cell: { flex: 1, maxWidth: 56, minHeight: 64, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', outlineStyle: 'solid', outlineWidth: 0 },
});
