import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { lockedBadgePalettes } from '../../../constants/badgeColors';
import { useTheme } from '../../../context/ThemeContext';
import type { Badge } from '../../../hooks/queries/rewards';

import { badgeDesigns } from './badgeDesigns';

type BadgeArtworkProps = { badge: Badge; size: number };

/** In colour once earned, in grey before. Decorative: name the badge beside it. */
export function BadgeArtwork({ badge, size }: BadgeArtworkProps): ReactElement {
  const { isDark } = useTheme();
  const design = badgeDesigns[badge.code];
  const palette = badge.earnedAt ? design.palette : lockedBadgePalettes[isDark ? 'dark' : 'light'];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={design.rimPath} fill={palette.rim} stroke={palette.rim} strokeWidth={7} />
          <Path d={design.facePath} fill={palette.face} stroke={palette.face} strokeWidth={5} />
          {design.drawMotif(palette)}
        </G>
      </Svg>
    </View>
  );
}
