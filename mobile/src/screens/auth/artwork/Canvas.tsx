import type { PropsWithChildren, ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { welcomeColors as colors } from '../../../constants/welcomeColors';

const SPARKLE_PATH = 'M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7Z';

/** A 340 by 320 drawing area that fills its parent, over the rings that all slides share. */
export function Canvas({ children }: PropsWithChildren): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 340 320">
      <Circle cx={170} cy={160} r={150} fill={colors.halo} />
      <Circle cx={170} cy={160} r={102} fill={colors.halo} />
      <Path d={SPARKLE_PATH} transform="translate(40 52)" fill={colors.amber} />
      <Path d={SPARKLE_PATH} transform="translate(306 272) scale(0.8)" fill={colors.white} />
      <Circle cx={22} cy={78} r={2.5} fill={colors.sky} />
      <Circle cx={322} cy={248} r={3} fill={colors.mint} />
      {children}
    </Svg>
  );
}
