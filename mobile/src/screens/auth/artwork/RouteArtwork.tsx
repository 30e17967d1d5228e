import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { fontFamilies } from '../../../constants/typography';
import { welcomeColors as colors } from '../../../constants/welcomeColors';
import { formatWeekday } from '../../../utils/plainDates';

import { Canvas } from './Canvas';
import { TipBubble } from './TipBubble';

const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];
const WORKING_DAY_COUNT = 5;

/** A saved route on a map card, with two deliveries along it. */
export function RouteArtwork(): ReactElement {
  return (
    <Canvas>
      <G transform="translate(56 52) rotate(-4 114 114)" strokeLinecap="round">
        <Rect y={8} width={228} height={226} rx={22} fill={colors.shadow} />
        <Rect width={228} height={226} rx={22} fill={colors.white} />
        <Rect x={10} y={10} width={208} height={162} rx={14} fill={colors.mist} />
        <Rect x={154} y={106} width={54} height={56} rx={9} fill={colors.mint} opacity={0.5} />
        <Rect x={20} y={20} width={54} height={26} rx={8} fill={colors.mint} opacity={0.5} />
        <Path
          d="M10 56H116M10 96H218M10 140H144M84 10V96M116 10V172M144 96V172M196 10V96"
          stroke={colors.white}
          strokeWidth={6}
        />
        <Path
          d="M32 140H104Q116 140 116 128V108Q116 96 128 96H184Q196 96 196 84V58"
          stroke={colors.blue}
          strokeWidth={7}
          fill="none"
        />
        <Circle cx={32} cy={140} r={17} fill={colors.blue} opacity={0.2} />
        <Circle cx={32} cy={140} r={9} fill={colors.blue} stroke={colors.white} strokeWidth={3} />
        <Circle cx={74} cy={140} r={8} fill={colors.amber} stroke={colors.white} strokeWidth={3} />
        <Circle cx={146} cy={96} r={8} fill={colors.amber} stroke={colors.white} strokeWidth={3} />
        <Path
          d="M196 62C182 48 180 42 180 36a16 16 0 0 1 32 0C212 42 210 48 196 62Z"
          fill={colors.coral}
        />
        <Circle cx={196} cy={36} r={6} fill={colors.white} />
        <TipBubble cents={550} transform="translate(74 129) scale(0.75)" />
        <TipBubble cents={750} transform="translate(146 85) scale(0.75)" />

        {DAY_INDEXES.map((dayIndex) => {
          const isSelected = dayIndex < WORKING_DAY_COUNT;
          return (
            <G key={dayIndex} transform={`translate(${27 + dayIndex * 29} 199)`}>
              <Circle r={12} fill={isSelected ? colors.blue : colors.mist} />
              <Text
                y={4}
                textAnchor="middle"
                fontFamily={fontFamilies.bold}
                fontSize={11}
                fill={isSelected ? colors.white : colors.ink}
              >
                {formatWeekday(dayIndex, 'narrow')}
              </Text>
            </G>
          );
        })}
      </G>
    </Canvas>
  );
}
