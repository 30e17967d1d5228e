/** Each badge's shapes, on a canvas of 96 by 96 units. */
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { type BadgePalette, badgePalettes } from '../../../constants/badgeColors';
import type { BadgeCode } from '../../../hooks/queries/rewards';

type BadgeDesign = {
  palette: BadgePalette;
  rimPath: string;
  facePath: string;
  drawMotif: (palette: BadgePalette) => ReactElement;
};

const CIRCLE_PATH = 'M16 48a32 32 0 1 0 64 0a32 32 0 1 0-64 0Z';

/** Returns a centred polygon whose corners take their distance from `radii` in turn. */
function buildPolygonPath(cornerCount: number, radii: number[]): string {
  const corners = Array.from({ length: cornerCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / cornerCount;
    const radius = radii[index % radii.length] ?? 0;
    return `${48 + radius * Math.sin(angle)} ${48 - radius * Math.cos(angle)}`;
  });
  return `M${corners.join('L')}Z`;
}

function drawBag({ face, motif, highlight, rim }: BadgePalette): ReactElement {
  return (
    <G>
      <Path d="M54 44l4.5-15" stroke={highlight} strokeWidth={8} />
      <Path d="M44 44C34 40 34 30 38 25C46 28 49 36 44 44Z" fill={rim} />
      <Path d="M32 41H64L62 66Q61.6 71 56.5 71H39.5Q34.4 71 34 66Z" fill={motif} />
      <Path d="M41 56l5 5l9-10" stroke={face} strokeWidth={4} />
    </G>
  );
}

function drawRoute({ face, motif, highlight }: BadgePalette): ReactElement {
  return (
    <G>
      <Path
        d="M34 65H56a6.5 6.5 0 0 0 0-13H38a6.5 6.5 0 0 1 0-13H44"
        stroke={motif}
        strokeWidth={4.5}
      />
      <Circle cx={34} cy={65} r={5.5} fill={motif} />
      <Circle cx={34} cy={65} r={2.2} fill={face} />
      <Path
        d="M57 46C51 40 48.5 36.5 48.5 33a8.5 8.5 0 0 1 17 0C65.5 36.5 63 40 57 46Z"
        fill={highlight}
      />
      <Circle cx={57} cy={33} r={3} fill={face} />
    </G>
  );
}

function drawFriends({ motif, highlight, rim }: BadgePalette): ReactElement {
  return (
    <G>
      <Path d="M48 37C37 30 41 21 48 26C55 21 59 30 48 37Z" fill={highlight} />
      <Circle cx={58} cy={45} r={6.5} fill={rim} />
      <Path d="M46 67a12 12.5 0 0 1 24 0Z" fill={rim} />
      <Circle cx={38} cy={45} r={6.5} fill={motif} />
      <Path d="M26 67a12 12.5 0 0 1 24 0Z" fill={motif} />
    </G>
  );
}

function drawTenOnRoad({ motif, highlight }: BadgePalette): ReactElement {
  return (
    <G>
      <Path d="M32 33l6-4V51" stroke={motif} strokeWidth={5} />
      <Rect x={47} y={29} width={15} height={22} rx={7.5} stroke={motif} strokeWidth={5} />
      <Path d="M38 63H58" stroke={highlight} strokeWidth={3} strokeDasharray={[1.5, 5.5]} />
      <Circle cx={35} cy={63} r={4} fill={highlight} />
      <Circle cx={61} cy={63} r={4} fill={highlight} />
    </G>
  );
}

function drawCrownedFifty({ motif, highlight }: BadgePalette): ReactElement {
  return (
    <G>
      <Path
        d="M39 36l-2-10l6 4l5-7l5 7l6-4l-2 10Z"
        fill={highlight}
        stroke={highlight}
        strokeWidth={2}
      />
      <Path d="M43 45H33l-1 9C47 49 48 71 31 66" stroke={motif} strokeWidth={4.5} />
      <Rect x={51} y={45} width={14} height={22} rx={7} stroke={motif} strokeWidth={4.5} />
    </G>
  );
}

export const badgeDesigns: Record<BadgeCode, BadgeDesign> = {
  first_delivery: {
    palette: badgePalettes.blue,
    rimPath: buildPolygonPath(24, [43, 38]),
    facePath: CIRCLE_PATH,
    drawMotif: drawBag,
  },
  first_route: {
    palette: badgePalettes.green,
    rimPath: buildPolygonPath(6, [43]),
    facePath: buildPolygonPath(6, [35]),
    drawMotif: drawRoute,
  },
  first_referral: {
    palette: badgePalettes.violet,
    rimPath: buildPolygonPath(16, [43, 36]),
    facePath: CIRCLE_PATH,
    drawMotif: drawFriends,
  },
  ten_on_route: {
    palette: badgePalettes.orange,
    rimPath: 'M48 6L83 16V48C83 69 68 83 48 91C28 83 13 69 13 48V16Z',
    facePath: 'M48 13.5L76 21.5V48C76 65 64 76 48 83.5C32 76 20 65 20 48V21.5Z',
    drawMotif: drawTenOnRoad,
  },
  '50_deliveries': {
    palette: badgePalettes.gold,
    rimPath: buildPolygonPath(36, [44, 37]),
    facePath: CIRCLE_PATH,
    drawMotif: drawCrownedFifty,
  },
};
