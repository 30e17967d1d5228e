import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallbackScreen } from '../../components/data/QueryFallbackScreen';
import { useBadges } from '../../hooks/queries/rewards';
import type { ScreenProps } from '../../navigation/types';

import { BadgeCelebration } from './BadgeCelebration';

export function EarnedBadgeScreen({ route }: ScreenProps<'EarnedBadge'>): ReactElement {
  const { t } = useTranslation();
  const badges = useBadges();
  const badge = badges.data?.find(({ code }) => code === route.params.code);

  if (badge) return <BadgeCelebration badge={badge} />;
  return <QueryFallbackScreen title={t('rewards.badges.title')} query={badges} />;
}
