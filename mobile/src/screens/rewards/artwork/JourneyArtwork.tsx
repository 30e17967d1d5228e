import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { welcomeColors as colors } from '../../../constants/welcomeColors';
import { GroceryBag } from '../../auth/artwork/GroceryBag';

const ROAD_PATH = 'M-10 82C50 62 110 100 180 90S300 62 370 84';

/** A bag on the road from a store to a house, for the brand gradient. */
export function JourneyArtwork({ width }: { width: number }): ReactElement {
  return (
    <Svg width={width} height={width * 0.3} viewBox="0 0 360 108">
      <G transform="translate(58 68)">
        <Rect x={-24} y={-34} width={48} height={40} rx={3} fill={colors.white} />
        <Path d="M-23-44H23L28-30H-28Z" fill={colors.coral} />
        <Path d="M-14-44H-5L-6-30H-17ZM5-44H14L17-30H6Z" fill={colors.wheat} />
        <Rect x={-17} y={-22} width={17} height={13} rx={2} fill={colors.sky} />
        <Rect x={6} y={-22} width={11} height={26} rx={2} fill={colors.ink} />
      </G>
      <G transform="translate(296 68)">
        <Rect x={30} y={-14} width={4} height={20} fill={colors.darkAmber} />
        <Circle cx={32} cy={-21} r={11} fill={colors.mint} />
        <Path d="M-21 6V-28L0-45L21-28V6Z" fill={colors.white} />
        <Path
          d="M-26-26L0-47L26-26"
          fill="none"
          stroke={colors.coral}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Rect x={-6} y={-19} width={12} height={24} rx={2} fill={colors.ink} />
      </G>
      <Path d={ROAD_PATH} fill="none" stroke={colors.ink} strokeWidth={20} />
      <Path
        d={ROAD_PATH}
        fill="none"
        stroke={colors.sky}
        strokeWidth={2}
        strokeDasharray={[9, 9]}
      />
      <GroceryBag transform="translate(178 91) rotate(-5) scale(0.92)" />
    </Svg>
  );
}
