import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../../components/data/OfflineBanner';
import { QueryState } from '../../components/data/QueryState';
import { Screen, StackHeader } from '../../components/navigation';
import { Notice, RowGroup, SectionTitle, SkeletonList } from '../../components/ui';
import { useUser } from '../../context/SessionContext';
import { usePushSettings } from '../../hooks/queries/notifications';

import { PushPermissionNotice } from './PushPermissionNotice';
import { PushSettingRow } from './PushSettingRow';
import { SETTING_OPTIONS_BY_ROLE } from './settingOptions';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const options = SETTING_OPTIONS_BY_ROLE[useUser().role];
  const settingsQuery = usePushSettings();

  return (
    <Screen
      header={<StackHeader title={t('notifications.settings.title')} />}
      banner={<OfflineBanner updatedAt={settingsQuery.dataUpdatedAt} />}
    >
      <PushPermissionNotice />
      <QueryState
        query={settingsQuery}
        skeleton={<SkeletonList variant="row" count={options.length} />}
      >
        {(settings) => (
          <>
            <SectionTitle title={t('notifications.settings.section')} />
            <RowGroup>
              {options.map((option) => (
                <PushSettingRow
                  key={option.category}
                  option={option}
                  isEnabled={settings[option.category]}
                />
              ))}
            </RowGroup>
            <Notice icon={ShieldCheck} message={t('notifications.settings.footnote')} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
