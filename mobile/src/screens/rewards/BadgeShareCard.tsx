import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { Text } from '../../components/ui';
import { useUser } from '../../context/SessionContext';
import type { Badge } from '../../hooks/queries/rewards';

import { ShareCard } from './ShareCard';
import { BadgeBurst } from './artwork/BadgeBurst';

const textProps = { allowFontScaling: false, tone: 'onPrimary', numberOfLines: 1 } as const;

type BadgeShareCardProps = { ref: Ref<View>; badge: Badge };

export function BadgeShareCard({ ref, badge }: BadgeShareCardProps): ReactElement {
  const { t } = useTranslation();
  const { firstName } = useUser();

  return (
    <ShareCard ref={ref}>
      <BadgeBurst badge={badge} size={236} />
      <Text {...textProps}>{t('rewards.share.badgeEarned', { name: firstName })}</Text>
      <Text {...textProps} variant="hero">
        {t(`rewards.badge.${badge.code}.title`)}
      </Text>
    </ShareCard>
  );
}
