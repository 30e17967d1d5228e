import { type ReactElement, useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { darkColors, lightColors } from '../../constants/colors';

const VIEW_BOX = { width: 280, height: 220 };

// The artwork always sits on the brand gradient, so its colours do not follow the theme.
const WHITE = lightColors.onPrimary;
const BLUE = lightColors.primary.solid;
const PALE_BLUE = lightColors.primarySoft;
const GREEN = lightColors.success.solid;
const MINT = darkColors.success.text;
const APRICOT = darkColors.warning.text;
const CRUST = lightColors.warning.solid;
const LILAC = darkColors.accent.text;
const CORAL = darkColors.error.text;

const CONFETTI = [
  { x: 34, y: 52, angle: -30, color: APRICOT },
  { x: 70, y: 16, angle: 50, color: MINT },
  { x: 16, y: 128, angle: 20, color: LILAC },
  { x: 52, y: 182, angle: -55, color: WHITE },
  { x: 206, y: 18, angle: -40, color: CORAL },
  { x: 244, y: 62, angle: 35, color: WHITE },
  { x: 252, y: 140, angle: -15, color: APRICOT },
];

/** A full shopping bag with a check mark, in confetti. It springs in unless motion is reduced. */
export function SuccessArtwork({ height }: { height: number }): ReactElement {
  const scale = useSharedValue(0.6);
  useEffect(() => scale.set(withSpring(1, { duration: 600, dampingRatio: 0.55 })), [scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <Animated.View aria-hidden style={animatedStyle}>
      <Svg
        width={(height * VIEW_BOX.width) / VIEW_BOX.height}
        height={height}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Circle cx={140} cy={112} r={106} fill={WHITE} opacity={0.08} />
        <Circle cx={140} cy={112} r={80} fill={WHITE} opacity={0.1} />
        {CONFETTI.map(({ x, y, angle, color }) => (
          <G key={x} transform={`translate(${x} ${y}) rotate(${angle})`}>
            <Rect width={14} height={6} rx={3} fill={color} />
            <Circle cx={-6} cy={20} r={2.5} fill={color} opacity={0.7} />
          </G>
        ))}
        <G transform="rotate(-16 116 90)">
          <Rect x={105} y={38} width={22} height={80} rx={11} fill={APRICOT} />
          <Path
            d="M111 56l10-5M111 69l10-5M111 82l10-5"
            stroke={CRUST}
            strokeWidth={2.5}
            strokeLinecap="round"
            opacity={0.6}
          />
        </G>
        <Ellipse cx={146} cy={70} rx={11} ry={26} fill={MINT} transform="rotate(-6 146 70)" />
        <Ellipse cx={164} cy={72} rx={10} ry={24} fill={MINT} transform="rotate(28 164 72)" />
        <Path d="M147 94l-2-36M154 92l16-30" stroke={GREEN} strokeWidth={2} strokeLinecap="round" />
        <Circle cx={171} cy={92} r={14} fill={CORAL} />
        <Path
          d="M96 94h88q7 0 6.5 7l-7 68q-1 11-12 11h-63q-11 0-12-11l-7-68q-.5-7 6.5-7z"
          fill={WHITE}
        />
        <Path d="M94.5 150h91l-1 10h-89z" fill={PALE_BLUE} />
        <Path
          d="M120 110v4a20 20 0 0 0 40 0v-4"
          stroke={BLUE}
          strokeWidth={6}
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={186} cy={168} r={25} fill={GREEN} stroke={WHITE} strokeWidth={4} />
        <Path
          d="M175 168l8 8 14-15"
          stroke={WHITE}
          strokeWidth={5}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </Svg>
    </Animated.View>
  );
}
