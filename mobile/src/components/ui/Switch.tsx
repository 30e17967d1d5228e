import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

export type SwitchProps = {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      hitSlop={10}
      thumbColor={colors.onPrimary}
      trackColor={{ false: colors.inputBorder, true: colors.primary.solid }}
      ios_backgroundColor={colors.inputBorder}
    />
  );
}
