import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { useDataExport } from '../../hooks/queries/account';
import { getErrorMessage } from '../../services/apiError';
import { getToday } from '../../utils/timeZones';

export function ExportDataRow(): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const { showError } = useToast();
  const dataExport = useDataExport();

  async function shareExport(): Promise<void> {
    try {
      const data = await dataExport.mutateAsync();
      await sharing.shareFile({
        name: `cabas-${getToday()}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    } catch (error) {
      showError(getErrorMessage(error));
    }
  }

  return (
    <ListRow
      icon={Download}
      tone="neutral"
      title={t('profile.export.title')}
      subtitle={t(dataExport.isPending ? 'profile.export.preparing' : 'profile.export.subtitle')}
      disabled={dataExport.isPending}
      onPress={shareExport}
    />
  );
}
