import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, StyleSheet, Switch as NativeSwitch, View } from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export type SwitchProps = {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** A switch at the end of a row. A press on `children`, its visible label, also toggles it. */
export function Switch({
  label,
  value,
  onChange,
  disabled,
  children,
}: PropsWithChildren<SwitchProps>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={disabled ? undefined : () => onChange(!value)}
        style={({ pressed }) => [styles.label, pressed && !disabled && styles.pressed]}
      >
        {children}
      </Pressable>
      <NativeSwitch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={10}
        thumbColor={colors.onPrimary}
        trackColor={{ false: colors.inputBorder, true: colors.primary.solid }}
        ios_backgroundColor={colors.inputBorder}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  label: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  // On iOS the switch aligns itself to the top of its row by default.
  switch: { alignSelf: 'center' },
});
