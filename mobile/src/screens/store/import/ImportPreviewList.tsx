import { FlashList } from '@shopify/flash-list';
import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow, RowGroupItem } from '../../../components/ui';
import type { ListRowProps } from '../../../components/ui/ListRow';
import { spacing } from '../../../constants/theme';
import type { ImportPreview } from '../../../hooks/queries/store';
import { formatTown } from '../../../utils/addresses';
import { formatWindow } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';

import { ImportSummary } from './ImportSummary';

type RowError = ImportPreview['rowErrors'][number];
type PreviewOrder = ImportPreview['orders'][number];

function describeError(t: TFunction, { row, column, value, message }: RowError): ListRowProps {
  return {
    icon: CircleAlert,
    tone: 'error',
    title: [t('orderImport.row', { row }), column].filter(Boolean).join(' · '),
    subtitle: value ? `${t('orderImport.cellValue', { value })}\n${message}` : message,
  };
}

function describeOrder(t: TFunction, order: PreviewOrder, timeZone: string): ListRowProps {
  return {
    title: `${order.orderRef} · ${order.recipientName}`,
    subtitle: [
      formatWindow(order.windowStart, order.windowEnd, timeZone),
      `${formatTown(order)} · ${t('deliveries.bags', { count: order.bags })}`,
    ].join('\n'),
    value: formatMoney(order.tipCents),
  };
}

/** The file's errors if it has any, else its orders. */
export function ImportPreviewList({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const rows: (RowError | PreviewOrder)[] =
    preview.errorCount > 0 ? preview.rowErrors : preview.orders;

  return (
    <FlashList
      data={rows}
      ListHeaderComponent={<ImportSummary preview={preview} />}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <ListRow
            {...('message' in item
              ? describeError(t, item)
              : describeOrder(t, item, preview.timeZone))}
          />
        </RowGroupItem>
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
