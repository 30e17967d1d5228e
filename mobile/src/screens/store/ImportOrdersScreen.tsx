import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '../../adapters/types';
import { OfflineBanner } from '../../components/data/OfflineBanner';
import { Screen, StackHeader } from '../../components/navigation';
import { Button, Notice, SkeletonList } from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useImportPreview, useOrderImport } from '../../hooks/queries/store';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../services/apiError';

import { ImportInstructions } from './import/ImportInstructions';
import { ImportPreviewList } from './import/ImportPreviewList';

// Android's file providers give a CSV file any of these types.
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

export function ImportOrdersScreen({ navigation }: ScreenProps<'ImportOrders'>): ReactElement {
  const { t } = useTranslation();
  const { pickers } = useDevice();
  const dialog = useDialog();
  const toast = useToast();
  const isOffline = useIsOffline();
  const [file, setFile] = useState<PickedFile | null>(null);
  const preview = useImportPreview();
  const orderImport = useOrderImport();
  const newCount = preview.data?.errorCount === 0 ? preview.data.orders.length : 0;

  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = await pickers.pickDocument(CSV_MIME_TYPES);
      if (!pickedFile) return;
      setFile(pickedFile);
      orderImport.reset();
      preview.mutate(pickedFile.part);
    } catch (error) {
      toast.showError(getErrorMessage(error));
    }
  }

  function importFile({ part }: PickedFile): void {
    orderImport.mutate(part, {
      async onSuccess({ createdCount }) {
        await dialog.showResult({
          tone: 'success',
          title: t('orderImport.success.title', { count: createdCount }),
          message: t('orderImport.success.message'),
        });
        navigation.popTo('StoreTabs', { screen: 'Orders' });
      },
    });
  }

  return (
    <Screen
      scroll={!preview.data}
      header={<StackHeader title={t('orderImport.title')} subtitle={file?.name} />}
      banner={<OfflineBanner />}
      footer={
        <>
          {orderImport.error && <Notice tone="error" message={orderImport.error.message} />}
          {file && newCount > 0 && (
            <Button
              label={t('orderImport.publish', { count: newCount })}
              loading={orderImport.isPending}
              disabled={isOffline}
              onPress={() => importFile(file)}
            />
          )}
          <Button
            variant={newCount > 0 ? 'text' : 'primary'}
            icon={FileUp}
            label={file ? t('orderImport.chooseAnotherFile') : t('orderImport.chooseFile')}
            disabled={isOffline || preview.isPending || orderImport.isPending}
            onPress={() => void chooseFile()}
          />
        </>
      }
    >
      {preview.error && (
        <Notice
          tone="error"
          title={t('orderImport.unreadable')}
          message={preview.error.fieldErrors.file?.join(' ') ?? preview.error.message}
        />
      )}
      {(preview.isIdle || preview.isError) && <ImportInstructions />}
      {preview.isPending && <SkeletonList variant="row" count={5} />}
      {preview.data && <ImportPreviewList preview={preview.data} />}
    </Screen>
  );
}
