import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

import { useInputStyles } from './inputStyles';

type PickerButtonProps = {
  label: string;
  /** The formatted value, or undefined to show `placeholder`. */
  text: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  invalid?: boolean;
  onPress: () => void;
};

/** A button drawn as an input, which opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder,
  icon,
  invalid,
  onPress,
}: PickerButtonProps): ReactElement {
  const inputStyles = useInputStyles();
  return (
    <PressableScale
      aria-label={text ? `${label}, ${text}` : label}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[inputStyles.box, invalid && inputStyles.invalid]}
    >
      <Text tone={text ? 'default' : 'secondary'} style={styles.text}>
        {text ?? placeholder}
      </Text>
      <Icon icon={icon} tone="secondary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, paddingVertical: spacing.xs } });
