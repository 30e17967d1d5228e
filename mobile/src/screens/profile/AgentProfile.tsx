import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { Screen } from '../../components/navigation';
import { Text } from '../../components/ui';

import { AccountMenu } from './AccountMenu';
import { ProfileHeader } from './ProfileHeader';

export function AgentProfile(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ProfileHeader>
          <Text variant="small" tone="onPrimary">
            {t('profile.agentRole')}
          </Text>
        </ProfileHeader>
      }
      banner={<OfflineBanner />}
    >
      <AccountMenu />
    </Screen>
  );
}
