import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '../../constants/colors';
import { useTheme } from '../../context/ThemeContext';

import { IconTile } from './IconTile';

type IllustrationProps = { icon: LucideIcon; tone?: Tone; size?: number };

/** An icon inside concentric rings, for empty, error and outcome screens. */
export function Illustration({
  icon,
  tone = 'primary',
  size = 144,
}: IllustrationProps): ReactElement {
  const color = useTheme().colors[tone].text;
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 144 144" style={StyleSheet.absoluteFill}>
        <Circle cx={72} cy={72} r={68} fill={color} opacity={0.06} />
        <Circle cx={72} cy={72} r={50} fill={color} opacity={0.1} />
        <Circle cx={121} cy={25} r={6} fill={color} opacity={0.5} />
        <Circle cx={10} cy={100} r={4} fill={color} opacity={0.35} />
        <Circle cx={112} cy={127} r={3} fill={color} opacity={0.25} />
      </Svg>
      <IconTile icon={icon} tone={tone} size={size * 0.45} round solid />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', alignSelf: 'center' },
});
