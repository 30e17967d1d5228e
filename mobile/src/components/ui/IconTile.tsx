import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { useTheme } from '../../context/ThemeContext';

import { Icon } from './Icon';

type IconTileProps = {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  round?: boolean;
  /** A white icon on the solid colour of `tone`, instead of a coloured icon on its tint. */
  solid?: boolean;
};

export function IconTile({
  icon,
  tone = 'primary',
  size = 44,
  round = false,
  solid = false,
}: IconTileProps): ReactElement {
  const { colors, radius } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: round ? radius.full : Math.min(radius.tile, size / 3),
          backgroundColor: solid ? colors[tone].solid : colors[tone].tint,
        },
      ]}
    >
      <Icon icon={icon} size={size / 2} tone={solid ? 'onPrimary' : tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
