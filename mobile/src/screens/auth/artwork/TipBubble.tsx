import type { ReactElement } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import { fontFamilies } from '../../../constants/typography';
import { welcomeColors as colors } from '../../../constants/welcomeColors';
import { formatSignedMoney } from '../../../utils/money';

type TipBubbleProps = { cents: number; transform: string };

/** The origin is the point of the bubble's tail. */
export function TipBubble({ cents, transform }: TipBubbleProps): ReactElement {
  return (
    <G transform={transform}>
      <Rect x={-46} y={-39} width={92} height={36} rx={18} fill={colors.shadow} />
      <Rect x={-46} y={-43} width={92} height={36} rx={18} fill={colors.mint} />
      <Path d="M-8-8H8L0 1Z" fill={colors.mint} />
      <Text
        y={-19}
        textAnchor="middle"
        fontFamily={fontFamilies.extrabold}
        fontSize={17}
        fill={colors.ink}
      >
        {formatSignedMoney(cents)}
      </Text>
    </G>
  );
}
