import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { welcomeColors as colors } from '../../../constants/welcomeColors';

const PIECE_COLORS = [colors.amber, colors.mint, colors.coral, colors.sky, colors.white];
const PIECE_COUNT = 34;
// Successive multiples of this angle spread evenly around a circle.
const GOLDEN_ANGLE_DEGREES = 137.5;

const pieces = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  key: index,
  fill: PIECE_COLORS[index % PIECE_COLORS.length],
  length: index % 3 === 0 ? 4 : 9,
  transform: `rotate(${index * GOLDEN_ANGLE_DEGREES}) translate(${64 + index * 0.8}) rotate(${index * 40})`,
}));

/** A ring of confetti for the brand gradient. The central half is left free for a badge. */
export function Confetti({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={82} fill={colors.halo} />
      <Circle r={62} fill={colors.halo} />
      {pieces.map(({ key, fill, length, transform }) => (
        <Rect key={key} width={length} height={4} rx={2} fill={fill} transform={transform} />
      ))}
    </Svg>
  );
}
