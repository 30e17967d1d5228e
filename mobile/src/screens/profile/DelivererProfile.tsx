import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { Screen } from '../../components/navigation';
import { ListRow, Notice } from '../../components/ui';
import { useUser } from '../../context/SessionContext';
import { ReferralCodeCard } from '../rewards/ReferralCodeCard';

import { AccountMenu } from './AccountMenu';
import { ActivitySummary } from './ActivitySummary';
import { ProfileHeader } from './ProfileHeader';

export function DelivererProfile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, suspensionReason } = useUser();
  return (
    <Screen
      header={
        <ProfileHeader>
          <ActivitySummary />
        </ProfileHeader>
      }
      banner={<OfflineBanner />}
    >
      {status === 'suspended' && (
        <Notice
          tone="warning"
          title={t('profile.suspended.title')}
          message={t('profile.suspended.message', { reason: suspensionReason })}
          action={{
            label: t('profile.suspended.action'),
            onPress: () => navigation.navigate('Chat'),
          }}
        />
      )}
      <ReferralCodeCard />
      <AccountMenu>
        <ListRow
          icon={ChartColumn}
          title={t('profile.menu.dashboard')}
          onPress={() => navigation.navigate('Dashboard')}
        />
        <ListRow
          icon={Award}
          tone="warning"
          title={t('profile.menu.badges')}
          onPress={() => navigation.navigate('Badges')}
        />
        <ListRow
          icon={Users}
          tone="accent"
          title={t('profile.menu.referrals')}
          onPress={() => navigation.navigate('Referrals')}
        />
      </AccountMenu>
    </Screen>
  );
}
