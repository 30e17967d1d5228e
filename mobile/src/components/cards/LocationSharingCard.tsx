import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { useDialog } from '../../context/DialogContext';
import { useLocationConsent } from '../../hooks/useLocationConsent';
import { usePermission } from '../../hooks/usePermission';
import { RowGroup } from '../ui/RowGroup';
import { SwitchRow } from '../ui/SwitchRow';

/** The switch for background location, shown during a collected delivery. */
export function LocationSharingCard(): ReactElement {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const permission = usePermission(useDevice().backgroundLocation);
  const { consentedAt, giveConsent, withdrawConsent } = useLocationConsent();
  const isSharing = Boolean(consentedAt) && permission.state === 'granted';
  const isBlocked = permission.state === 'blocked';

  async function enableSharing(): Promise<void> {
    const isAccepted = await confirm({
      icon: LocateFixed,
      title: t('shell.locationSharing.disclosureTitle'),
      message: t('shell.locationSharing.disclosure'),
      confirmLabel: t(`shell.locationSharing.${isBlocked ? 'openSettings' : 'continue'}`),
      cancelLabel: t('shell.locationSharing.decline'),
    });
    if (!isAccepted) return;
    await permission.request();
    giveConsent();
  }

  function getSubtitle(): string {
    if (isSharing) return t('shell.locationSharing.on');
    return t(`shell.locationSharing.${consentedAt ? 'permissionMissing' : 'off'}`);
  }

  return (
    <RowGroup>
      <SwitchRow
        icon={LocateFixed}
        tone={isSharing ? 'success' : 'primary'}
        title={t('shell.locationSharing.title')}
        subtitle={getSubtitle()}
        value={isSharing}
        onChange={(isOn) => (isOn ? void enableSharing() : withdrawConsent())}
      />
    </RowGroup>
  );
}
