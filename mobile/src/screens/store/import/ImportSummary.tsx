import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../../components/ui';
import { spacing } from '../../../constants/theme';
import type { ImportPreview } from '../../../hooks/queries/store';
import { formatMoney } from '../../../utils/money';

const MAX_LISTED_REF_COUNT = 12;

function formatOrderRefs(orderRefs: string[]): string {
  const ellipsis = orderRefs.length > MAX_LISTED_REF_COUNT ? '…' : '';
  return orderRefs.slice(0, MAX_LISTED_REF_COUNT).join(', ') + ellipsis;
}

export function ImportSummary({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation();
  const { orders, rowErrors, errorCount, skippedOrderRefs, ignoredColumns } = preview;
  const totalTipCents = orders.reduce((total, order) => total + order.tipCents, 0);
  const hasErrors = errorCount > 0;

  return (
    <View style={styles.summary}>
      {hasErrors && (
        <Notice
          tone="error"
          title={t('orderImport.errors.title', { count: errorCount })}
          message={
            errorCount > rowErrors.length
              ? t('orderImport.errors.truncated', { shownCount: rowErrors.length })
              : t('orderImport.errors.message')
          }
        />
      )}
      {!hasErrors && orders.length > 0 && (
        <Notice
          tone="success"
          title={t('orderImport.ready.title', { count: orders.length })}
          message={t('orderImport.ready.message', { total: formatMoney(totalTipCents) })}
        />
      )}
      {!hasErrors && skippedOrderRefs.length > 0 && (
        <Notice
          title={t('orderImport.duplicates', { count: skippedOrderRefs.length })}
          message={formatOrderRefs(skippedOrderRefs)}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Notice
          tone="warning"
          message={t('orderImport.ignoredColumns', {
            count: ignoredColumns.length,
            columns: ignoredColumns.join(', '),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm, marginBottom: spacing.md } });
