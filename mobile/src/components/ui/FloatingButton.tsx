import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { createStyles } from '../../context/ThemeContext';

import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

export const FLOATING_BUTTON_SIZE = 56;

type FloatingButtonProps = { label: string; onPress: () => void; icon?: LucideIcon };

/** The add button of a list. Pass it to `Screen` as `floatingButton`. */
export function FloatingButton({ label, onPress, icon = Plus }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableScale aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} size="lg" tone="onPrimary" />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radius, shadows }) => ({
  button: {
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary.solid,
    boxShadow: shadows.floating,
  },
}));
