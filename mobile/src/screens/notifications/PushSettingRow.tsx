import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useUpdatePushSettings } from '../../hooks/queries/notifications';
import { useIsOffline } from '../../hooks/useIsOffline';

import type { SettingOption } from './settingOptions';

type PushSettingRowProps = { option: SettingOption; isEnabled: boolean };

export function PushSettingRow({ option, isEnabled }: PushSettingRowProps): ReactElement {
  const { t } = useTranslation();
  const { showError } = useToast();
  const isOffline = useIsOffline();
  const update = useUpdatePushSettings();
  const { category, textKey, icon, tone } = option;
  const pendingValue = update.isPending ? update.variables?.[category] : undefined;

  return (
    <SwitchRow
      icon={icon}
      tone={tone}
      title={t(`notifications.settings.${textKey}.title`)}
      subtitle={t(`notifications.settings.${textKey}.description`)}
      value={pendingValue ?? isEnabled}
      disabled={isOffline}
      onChange={(value) =>
        update.mutate({ [category]: value }, { onError: (error) => showError(error.message) })
      }
    />
  );
}
