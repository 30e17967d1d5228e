import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { welcomeColors as colors } from '../../../constants/welcomeColors';

/** The origin is the middle of the bag's base. */
export function GroceryBag({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform} strokeLinecap="round">
      <G transform="rotate(14 14 -50)">
        <Rect x={7} y={-92} width={15} height={60} rx={7.5} fill={colors.wheat} />
        <Path d="M11-80l7-3M11-71l7-3M11-62l7-3" stroke={colors.darkAmber} strokeWidth={2} />
      </G>
      <Path d="M-14-48C-32-56-33-74-27-80C-14-76-9-62-14-48Z" fill={colors.mint} />
      <Path d="M-12-48C-18-64-13-80-5-84C3-74 0-58-12-48Z" fill={colors.paleGreen} />
      <Circle cx={0} cy={-54} r={10} fill={colors.coral} />
      <Path d="M-31-52H31L27-6Q26 0 20 0H-20Q-26 0-27-6Z" fill={colors.amber} />
      <Path d="M-31-52H31L30.4-45H-30.4Z" fill={colors.darkAmber} />
      <Path d="M-12-35C-12-15 12-15 12-35" stroke={colors.ink} strokeWidth={3.5} fill="none" />
    </G>
  );
}
