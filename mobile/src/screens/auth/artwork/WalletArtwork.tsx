import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect, Text } from 'react-native-svg';

import { fontFamilies } from '../../../constants/typography';
import { welcomeColors as colors } from '../../../constants/welcomeColors';
import { formatMoney } from '../../../utils/money';

import { Canvas } from './Canvas';
import { GroceryBag } from './GroceryBag';

const BALANCE_CENTS = 4850;
const COIN_TRANSFORMS = [
  'translate(122 44) rotate(-16) scale(0.7)',
  'translate(206 52) rotate(14) scale(0.85)',
  'translate(158 104) rotate(-6) scale(1.15)',
];
const BANK_COLUMN_OFFSETS = [-13, -2.5, 8];

/** Coins that fall into a wallet, and go on to a bank. */
export function WalletArtwork(): ReactElement {
  return (
    <Canvas>
      <Ellipse cx={150} cy={264} rx={128} ry={8} fill={colors.shadow} />
      <Rect x={92} y={108} width={156} height={60} rx={14} fill={colors.sky} />
      {COIN_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Circle r={24} fill={colors.amber} />
          <Circle r={18} stroke={colors.darkAmber} strokeWidth={2.5} fill="none" />
          <Path
            d="M7-7A9 9 0 1 0 7 7M-11-2.5H2M-11 2.5H2"
            stroke={colors.ink}
            strokeWidth={2.5}
            strokeLinecap="round"
            fill="none"
          />
        </G>
      ))}
      <Rect x={78} y={126} width={186} height={136} rx={22} fill={colors.white} />
      <Rect x={100} y={150} width={56} height={8} rx={4} fill={colors.sky} />
      <Text x={99} y={192} fontFamily={fontFamilies.extrabold} fontSize={28} fill={colors.ink}>
        {formatMoney(BALANCE_CENTS)}
      </Text>
      <Path
        d="M232 206H264Q272 206 272 214V234Q272 242 264 242H232a18 18 0 0 1 0-36Z"
        fill={colors.coral}
      />
      <Circle cx={233} cy={224} r={6} fill={colors.white} />
      <GroceryBag transform="translate(62 266) scale(0.9)" />

      <Path
        d="M280 190Q308 176 302 134"
        stroke={colors.white}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray="1 11"
        fill="none"
      />
      <G transform="translate(292 94)">
        <Circle cy={4} r={32} fill={colors.shadow} />
        <Circle r={32} fill={colors.paleGreen} />
        <Path d="M-17-6L0-18L17-6ZM-17 12H17V16H-17Z" fill={colors.green} />
        {BANK_COLUMN_OFFSETS.map((offset) => (
          <Rect key={offset} x={offset} y={-3} width={5} height={12} rx={1} fill={colors.green} />
        ))}
      </G>
    </Canvas>
  );
}
