import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Save from 'lucide-react-native/icons/save';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListRow, RowGroup } from '../../../components/ui';
import { fetchImportTemplate } from '../../../hooks/queries/store';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useCsvExport } from '../useCsvExport';

const STEPS = [
  { name: 'fill', icon: Table, tone: 'primary' },
  { name: 'save', icon: Save, tone: 'accent' },
  { name: 'check', icon: ListChecks, tone: 'success' },
] as const;

export function ImportInstructions(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const template = useCsvExport(t('orderImport.templateFileName'), fetchImportTemplate);

  return (
    <>
      <EmptyState compact icon={FileSpreadsheet} title={t('orderImport.introduction')} />
      <Button
        variant="secondary"
        icon={Download}
        label={t('orderImport.getTemplate')}
        loading={template.isPending}
        disabled={isOffline}
        onPress={() => template.mutate()}
      />
      <RowGroup>
        {STEPS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`orderImport.steps.${name}.title`)}
            subtitle={t(`orderImport.steps.${name}.message`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
