import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { welcomeColors as colors } from '../../../constants/welcomeColors';

import { Canvas } from './Canvas';
import { GroceryBag } from './GroceryBag';
import { TipBubble } from './TipBubble';

const AWNING_STRIPE_OFFSETS = [-40, -24, -8, 8, 24];
const WHEEL_OFFSETS = [-42, 44];

/** A car that carries a bag from a store to a house. */
export function DeliveryArtwork(): ReactElement {
  return (
    <Canvas>
      <Path
        d="M102 292C170 300 196 268 182 232M262 200C316 192 316 146 290 118"
        stroke={colors.white}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="1 11"
        fill="none"
      />

      <G transform="translate(54 298)">
        <Ellipse rx={46} ry={5} fill={colors.shadow} />
        <Rect x={-34} y={-52} width={68} height={52} rx={3} fill={colors.white} />
        <Rect x={-26} y={-30} width={28} height={19} rx={3} fill={colors.sky} />
        <Path d="M9 0V-27Q9-30 12-30H23Q26-30 26-27V0Z" fill={colors.blue} />
        {AWNING_STRIPE_OFFSETS.map((offset, index) => (
          <Path
            key={offset}
            d={`M${offset} -62h16v16a8 8 0 0 1-16 0Z`}
            fill={index % 2 === 0 ? colors.coral : colors.wheat}
          />
        ))}
        <Rect x={-42} y={-67} width={84} height={7} rx={3.5} fill={colors.white} />
      </G>

      <G transform="translate(276 102)">
        <Ellipse rx={48} ry={5} fill={colors.shadow} />
        <Rect x={14} y={-74} width={10} height={22} rx={2} fill={colors.wheat} />
        <Path d="M-30 0V-42L0-68L30-42V0Z" fill={colors.white} />
        <Path
          d="M-37-39L0-71L37-39"
          stroke={colors.coral}
          strokeWidth={9}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <Path d="M-21 0V-22a8 8 0 0 1 16 0V0Z" fill={colors.blue} />
        <Rect x={4} y={-31} width={16} height={16} rx={3} fill={colors.amber} />
        <Path d="M24 0a11 11 0 0 1 6-19a9 9 0 0 1 13 8a7 7 0 0 1 0 11Z" fill={colors.mint} />
      </G>

      <G transform="translate(170 212)">
        <Ellipse rx={82} ry={7} fill={colors.shadow} />
        <Path
          d="M-122-52h30M-108-38h20M-128-24h36"
          stroke={colors.sky}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path
          d="M-68-14Q-76-14-76-22V-44Q-75-60-64-75Q-59-82-49-82H11Q20-82 26-75L44-53L64-49Q78-46 78-32V-22Q78-14 70-14Z"
          fill={colors.white}
        />
        <Path d="M-64-52Q-60-64-55-70Q-52-74-47-74H-19V-52Z" fill={colors.sky} />
        <Path d="M-12-74H10Q16-74 20-69L34-52H-12Z" fill={colors.sky} />
        <Circle cx={3} cy={-64} r={6} fill={colors.ink} />
        <Path d="M-7-52a10 7 0 0 1 20 0Z" fill={colors.ink} />
        <Rect x={-10} y={-44} width={12} height={3.5} rx={1.75} fill={colors.sky} />
        <Rect x={66} y={-42} width={11} height={8} rx={4} fill={colors.amber} />
        <Rect x={-77} y={-46} width={7} height={12} rx={3} fill={colors.coral} />
        {WHEEL_OFFSETS.map((offset) => (
          <G key={offset}>
            <Circle cx={offset} cy={-15} r={16} fill={colors.ink} />
            <Circle cx={offset} cy={-15} r={7} fill={colors.mist} />
          </G>
        ))}
      </G>

      <GroceryBag transform="translate(136 131) scale(0.68)" />
      <TipBubble cents={600} transform="translate(150 62)" />
    </Canvas>
  );
}
